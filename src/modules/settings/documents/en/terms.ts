import type { DocumentSection } from '../types';

export const takedownProcedure: DocumentSection = {
  heading: 'Takedown requests',
  paragraphs: [
    'If a post or comment invades your privacy, defames you or infringes another right, you can ask the operator to remove it or to publish your rebuttal (Network Act, Article 44-2). You do not need an account.',
    'Send the operator the post’s title, its author’s nickname, its date, and an explanation of how it infringes your rights.',
    'The operator acts without delay and tells both you and the author. A hidden post shows a notice instead of its content, and a hidden comment is no longer shown.',
    'If the infringement is unclear or disputed, the item is hidden for at most 30 days. The author can object to the operator during that time. The operator then restores it or keeps it hidden.',
    'A takedown request never reveals who the author is.',
  ],
};

export const terms: DocumentSection[] = [
  {
    heading: 'About Harupum',
    paragraphs: [
      'Harupum is a free service where people in daily and short-term work share information. These terms apply between you and the operator named at the end.',
    ],
  },
  {
    heading: 'Your account',
    paragraphs: [
      'You must be at least 14, in international age.',
      'You take part under a nickname. It cannot contain contact details or pose as the operator.',
      'Your nickname and recovery code are the only way to sign in on another phone, and anyone who has both can use your account. The operator does not know who you are and cannot replace a lost code.',
      'You can delete your account at any time in More. Your posts and comments then show “(deleted user)”, unless you choose to delete them too.',
    ],
  },
  {
    heading: 'What you post',
    paragraphs: [
      'Write what you experienced yourself, truthfully. You are responsible for what you post.',
      'Do not post phone numbers or other people’s personal information, abuse, hate, sexual content, false claims, advertising, spam, unlawful offers, or work that is not yours to share.',
      'You keep the rights to your posts. You allow the operator to store and show them in the service, and to count reviews in site summaries, until you delete them. People without an account can read them.',
    ],
  },
  {
    heading: 'Reports and suspension',
    paragraphs: [
      'You can report a post or comment, and block its author. An item reported by five members is hidden until the operator reviews it.',
      'The operator can hide content that breaks these terms and suspend its author for 1, 7 or 30 days, or indefinitely. You are told in your inbox, and can object by contacting the operator.',
      'While suspended you can still read, block, delete your own content or account, and use the work log and fortune.',
    ],
  },
  takedownProcedure,
  {
    heading: 'Jobs and hiring',
    paragraphs: [
      'Harupum is only an information-sharing platform. It is not an employer or an employment agency. Responsibility for hiring, pay and working conditions lies between the parties.',
      'Job listings come from the public employment service and other sources. Listings and incentive notices can change or end, so confirm the terms with the source or the employer before you go.',
      'Reviews and ratings are their authors’ opinions. The operator does not verify them.',
    ],
  },
  {
    heading: 'Tickets and the weekly draw',
    paragraphs: [
      'The draw is free. Tickets cannot be bought, sold or transferred, and have no cash value. Prizes are not cash.',
      'Checking in gives 1 ticket a day. A post gives 2, up to 5 a day, and a comment gives 1, up to 10 a day. Deleting a post or comment within 24 hours removes its tickets. Days follow Korea time.',
      'Entries close on Saturday at 18:00. A ticket counts only for the week in which the server issued it.',
      'At closing, the week’s tickets are ordered by their random ids and numbered from 0. The winning number is the sum of that Saturday’s six national lottery numbers, times the bonus number, modulo the ticket count. With several prizes, the following numbers win too, wrapping around to 0.',
      'No ticket wins twice, but a member can hold several winning tickets. A ticket removed after closing keeps its number; if it wins, that prize is not awarded.',
      'If the lottery result is late, the draw waits for it. A week without tickets has no winner.',
      'Winners’ nicknames are published with the result. Winners collect a voucher code in Tickets. Deleting your account forfeits any prize that you have not collected. Using several accounts or posting spam to earn tickets can lead to suspension.',
      'The operator runs the draw. Apple, Google and the national lottery are not sponsors and are not involved.',
    ],
  },
  {
    heading: 'Work log, guides and fortune',
    paragraphs: [
      'The work log is stored only on your phone. Reinstalling the app or losing the phone loses it, and the operator cannot restore it, so save a backup.',
      'Pay estimates and the rights guide are general information, not legal or tax advice. Fortunes are for entertainment and reference only.',
    ],
  },
  {
    heading: 'Affiliate links',
    paragraphs: [
      'Links in Essentials open external stores, and the operator receives a commission on purchases. The store is responsible for the sale, delivery and refunds.',
    ],
  },
  {
    heading: 'Changes and disputes',
    paragraphs: [
      'Maintenance or faults can interrupt the service. Nothing in these terms limits the operator’s liability for intent or gross negligence.',
      'Changes to these terms are published in More, under Announcements, 7 days ahead, or 30 days ahead if they disadvantage you or the service is ending.',
      'The law of the Republic of Korea applies, and disputes go to the court set by the Civil Procedure Act. If the Korean and English texts differ, the Korean text prevails.',
    ],
  },
];
