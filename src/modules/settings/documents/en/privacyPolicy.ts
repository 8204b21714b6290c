import type { DocumentSection } from '../types';

export const privacyPolicy: DocumentSection[] = [
  {
    heading: 'What we never ask for',
    paragraphs: [
      'Harupum does not collect your real name, phone number, email address or resident registration number. It has no analytics, advertising identifiers or cookies.',
    ],
  },
  {
    heading: 'What the server keeps, and why',
    paragraphs: [
      'To run your account and check your age: your nickname, birth year, sign-up time, role, any suspension, and a one-way hash of your recovery code. Without these you can browse, but not join.',
      'To run the boards: your posts, reviews, photos, comments and likes, with the time of writing. Photos lose their location and camera data on upload.',
      'To keep the boards safe: your blocks and reports, and a record of what the operator did.',
      'To run the draw: your tickets, including the dates you checked in, and your prizes.',
      'To notify you: your inbox, your alert settings with the regions you chose, and a random id for this installation.',
    ],
  },
  {
    heading: 'What others can see',
    paragraphs: [
      'Anyone can read your posts, photos and comments, with your current nickname. A face, a date or a detail of your shift can still identify you, so check before you post.',
      'The pay you enter in a review is shown to others only as part of a rounded median of at least five members. At a site with few reviews, someone with several accounts could still estimate it, so you can leave it blank.',
      'A member who blocks you keeps the nickname you had then in their list, until they unblock you or either account is deleted.',
      'If you win a draw, your nickname appears with the result.',
      'Other members never see your birth year, blocks or reports. The operator’s screens do not show who made a report.',
    ],
  },
  {
    heading: 'What stays on your phone',
    paragraphs: [
      'Your work log is never sent to the server. It leaves the phone only when you share an export or a backup yourself.',
      'Birth date, birth time and gender for the fortune are stored after separate consent, and never leave the phone. You can delete them or withdraw consent there at any time.',
      'The phone also holds your sign-in and recovery code in secure storage, drafts, unsent items, copies of lists for offline use, and your recent job searches, with a position rounded to about 1 km if you used “near me”.',
    ],
  },
  {
    heading: 'What is used but not kept',
    paragraphs: [
      'Your approximate location is sent only when you choose “near me”, to find jobs. Neither it nor your search words are stored or logged on the server.',
      'Your IP address is not stored or logged. To limit abuse, sign-ups, sign-ins and downloads of draw lists are counted for up to an hour under a keyed hash of the address.',
    ],
  },
  {
    heading: 'How long we keep it',
    paragraphs: [
      'Nickname, birth year, recovery code hash, suspension, blocks, likes, tickets, alert settings and the installation id: until you delete your account, when they are erased at once.',
      'Posts, comments and photos: until you delete them. Their text and photo files are then erased; what remains is the fact that your account wrote something, and when. A photo that was never attached to a post is erased after 24 hours.',
      'Notifications: 30 days.',
      'Receipts that stop a resent item from being posted twice: 365 days, or until you delete your account. A receipt holds the item and your nickname as first sent, until you edit or delete the item.',
      'A copy of reported text: until the operator decides on the report, even if its author deletes it first.',
      'Site names, draw results, report outcomes and the record of the operator’s actions: for as long as the service runs. Deleting your account unlinks you from your prizes and from the reports you made.',
      'After account deletion, an empty account record remains, with random ids and the sign-up time. Your posts and comments, or the record that they existed, stay attached to it. Those you chose to leave show “(deleted user)”.',
    ],
  },
  {
    heading: 'Who else receives it',
    paragraphs: [
      'We do not sell your data or give it to employers or advertisers. We disclose it only when the law requires, such as under a court warrant, and can disclose only what is listed here.',
      'Job pages and stores that you open from the app are other companies’ sites, with their own privacy policies.',
    ],
  },
  {
    heading: 'How we protect it',
    paragraphs: [
      'Connections are encrypted. Signing in on a new phone ends your earlier sessions. Operator functions need a moderator account, and every use that changes something is recorded.',
    ],
  },
  {
    heading: 'Your rights',
    paragraphs: [
      'In the app you can view, edit and delete your posts, change your nickname and delete your account. To see, correct or erase anything else, or to stop its processing, contact the operator below, who is the privacy officer.',
      'Harupum is closed to anyone under 14.',
      'You can also turn to the Personal Information Infringement Report Center (118, privacy.kisa.or.kr) or the Personal Information Dispute Mediation Committee (1833-6972, kopico.go.kr).',
      'Changes to this policy are published in More, under Announcements, at least 7 days ahead.',
    ],
  },
];
