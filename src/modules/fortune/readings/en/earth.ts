import type { DayPillarReadings } from '../types';

export const earthReadings: DayPillarReadings = {
  戊子: {
    title: 'A mountain with a hidden spring',
    personality:
      'You seem gruff but are attentive underneath. You weigh everything before you speak.',
    strengths: 'You remember counts and dates so well that the books rarely disagree.',
    wealth:
      'You choose substance over show. Income that runs small and steady, like a spring, suits you.',
    career:
      'Stocktaking and materials control, where numbers must match, suit you. Open up a little and workmates come closer.',
  },
  戊寅: {
    title: 'A great mountain where tigers live',
    personality:
      'You are dependable and value your honor. You find it hard to admit strain, and often carry things alone.',
    strengths: 'When a job goes wrong, you call a halt and sort it out step by step.',
    wealth:
      'Your earnings tend to grow with responsibility. When your duties grow, bring up your rate as well.',
    career:
      'Roles that protect people fit you, such as crew leader or safety watch. Delegating is part of being responsible.',
  },
  戊辰: {
    title: 'A mountain range wrapped in cloud',
    personality: 'You are broad-minded and hard to shake. You decide slowly, then go all the way.',
    strengths: 'When two crews clash, you are the steady weight in the middle.',
    wealth:
      'You look at the whole year, not one day’s pay. Glance now and then at the small change you overlook.',
    career:
      'Foundations and heavy equipment, work that prepares the ground, suit you. Give a junior’s new method a hearing.',
  },
  戊午: {
    title: 'A mountain with fire inside',
    personality: 'You are solid outside and ardent within. You repay trust several times over.',
    strengths: 'In the afternoon slump, your even manner holds up the crew’s spirits.',
    wealth:
      'Your income settles where you are valued. Checking terms first, even with friends, makes loyalty last.',
    career:
      'Paving and foundry work, with big equipment and a full crew, fit you. When angry, take a breath before you speak.',
  },
  戊申: {
    title: 'A mountain with veins of ore',
    personality:
      'You are down-to-earth and like to figure things out. Any machine makes you wonder what is inside.',
    strengths: 'You pick the right tool for each job and keep it in good order.',
    wealth: 'The deeper you dig, the more talent you find. Each new skill means fewer idle days.',
    career:
      'Maintenance, plumbing and home repair, bringing things back to life, suit you. Finish your own job before helping with another.',
  },
  戊戌: {
    title: 'An old mountain fortress',
    personality:
      'You are staunch and keep every promise. You take long to open up, and then you never change.',
    strengths: 'No amount of hurrying makes you lower a standard that matters.',
    wealth:
      'You guard what you have and are not easily sweet-talked. Planning with your family makes you surer still.',
    career:
      'Bricklaying, masonry and warehouse keeping, building and guarding, fit you. One joke from you opens the gate.',
  },
  己丑: {
    title: 'A winter paddy waiting for spring',
    personality:
      'You are quiet and patient. Like an ox, you go at your own pace and never seek credit.',
    strengths: 'You turn up when you said you would, so the foreman thinks of you first.',
    wealth:
      'Nobody beats you at saving coin by coin. Late wages are one thing you need not bear in silence.',
    career:
      'Cold-store sorting and production lines, with an even flow, suit you. Saying when a day is hard helps you last.',
  },
  己卯: {
    title: 'A garden plot in first leaf',
    personality:
      'You are kind and prone to small worries. You cannot walk past someone who looks uncomfortable.',
    strengths: 'You pack the night before and check for trouble ahead of time.',
    wealth:
      'Your wallet opens first for family and workmates. Water your own plot too, so there is something to share.',
    career:
      'Seedling care, sanitation and building cleaning, which need frequent checks, fit you. Clear instructions put you at ease.',
  },
  己巳: {
    title: 'A field in full sun',
    personality:
      'You seem calm, but are proud and hungry to learn. A thing must make sense before you act.',
    strengths: 'You turn a complicated job into steps that anyone can follow.',
    wealth:
      'What you learn tends to return as pay. A full record of your experience makes it easier to name your rate.',
    career:
      'Forklift work and quality records, mixing licenses and paperwork, suit you. Do not wait to feel perfect before you apply.',
  },
  己未: {
    title: 'A red clay field in midsummer',
    personality:
      'You are plain-spoken with a firm core. You would sooner make another trip than ask a favor.',
    strengths: 'You do the unseen preparation so well that every later step is easier.',
    wealth:
      'You can manage on whatever there is. Accepting help that you are entitled to is good housekeeping too.',
    career:
      'Surface preparation, paving blocks and field work fit you. Always do a two-person job with two people.',
  },
  己酉: {
    title: 'A plain after the harvest',
    personality:
      'You are affable and capable. Your hands go straight to any mess, and you leave no loose ends.',
    strengths: 'You sort a jumble so that anyone can find what they need.',
    wealth: 'You reap honestly what you sow. A little spent on good food is one of your joys.',
    career:
      'Picking, portioning and home organizing, all sorting work, suit you. Add a compliment when you point out a fault.',
  },
  己亥: {
    title: 'Rich land beside a river',
    personality:
      'You are easygoing and sociable. You compare so many options that decisions take a while.',
    strengths: 'You hear both sides and find an answer that each can accept.',
    wealth:
      'You run a household well and notice where money leaks. Regular pay gives you confidence.',
    career:
      'Wholesale markets and port logistics, busy with goods and people, fit you. Set your own rules for choosing jobs.',
  },
};
