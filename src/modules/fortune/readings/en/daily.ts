import type { DailyReadings } from '../types';

export const dailyReadings: DailyReadings = {
  themes: {
    companion: {
      headline: 'A day for working in step',
      work: 'The day shares your own energy. A job you have struggled with alone feels lighter with a partner.',
    },
    robWealth: {
      headline: 'A day to keep your own pace',
      work: 'You may feel like racing. Forget the next person’s count; your own rhythm carries you to the end.',
    },
    eatingGod: {
      headline: 'A day to enjoy your craft',
      work: 'Familiar work feels rewarding. Finish each piece with care, and sit down for a proper meal.',
    },
    hurtingOfficer: {
      headline: 'A day of good ideas',
      work: 'You can see a better way to do things. Talk it over with the foreman before changing anything.',
    },
    indirectWealth: {
      headline: 'A day to listen for news',
      work: 'Your view widens. If someone mentions a site or a trade that is new to you, ask about the terms.',
    },
    directWealth: {
      headline: 'A day when effort adds up',
      work: 'What you do shows. Get the count right and tidy up, and you will go home with a clear head.',
    },
    indirectOfficer: {
      headline: 'A day when calm is strength',
      work: 'Jobs may seem to arrive all at once. Put them in order, and say so if one is too much.',
    },
    directOfficer: {
      headline: 'A day when basics shine',
      work: 'People notice who is on time and follows the steps. Doing it properly, as usual, is enough.',
    },
    indirectResource: {
      headline: 'A day for a sharp eye',
      work: 'You spot what others walk past. Watch how the skilled hands work and note your questions.',
    },
    directResource: {
      headline: 'A day to learn one thing',
      work: 'Explanations sink in easily. If something never quite made sense, ask about it today.',
    },
  },
  details: {
    companion: {
      people: 'Talk comes easily with someone in the same boat. Say hello first.',
      money: 'Splitting lunch and fares on the day keeps things easy for everyone.',
    },
    robWealth: {
      people: 'Smile off a small quarrel over whose turn it is and you gain an ally.',
      money: 'You may feel like treating everyone. A cup of coffee says it just as well.',
    },
    eatingGod: {
      people: 'A shared snack breaks the ice with someone you barely know.',
      money: 'A warm meal after a day’s work is nothing to regret.',
    },
    hurtingOfficer: {
      people: 'A fair point can come out too sharp. Soften the ending and it lands.',
      money: 'Sums that do not add up catch your eye. Read your pay slip slowly.',
    },
    indirectWealth: {
      people: 'If an old workmate comes to mind, ask how they are doing.',
      money: 'Small costs creep in on the way to and from work. Look back over them tonight.',
    },
    directWealth: {
      people: 'A small promise kept comes back as trust.',
      money: 'A good day to compare what you were paid with what you are owed.',
    },
    indirectOfficer: {
      people: 'If someone is gruff, you need not take it home with you.',
      money: 'Asking about the day rate is awkward, but settling it first eases your mind.',
    },
    directOfficer: {
      people: 'A quick word to say the job is done leaves a good impression.',
      money: 'A good day to gather your contracts and attendance records in one place.',
    },
    indirectResource: {
      people: 'You may want a quiet break by yourself. It is fine not to join in.',
      money: 'The thing you meant to buy may already be in your bag. Look there first.',
    },
    directResource: {
      people: 'A word from an old hand lifts you. Be generous with your thanks.',
      money: 'Someone close may share a handy tip for running the household.',
    },
  },
  safetyTips: [
    'In a dark passage, turn on a light and check your footing.',
    'Lift heavy loads in pairs or use a trolley.',
    'Before you start, check today’s work order and its hazards.',
    'Check that your gloves suit the job and are not worn through.',
    'At height, clip on first, even for a moment’s work.',
    'Look over the cord and the guard before using a tool.',
    'Take your breaks, however busy it gets.',
    'Clear materials and straps from walkways when you see them.',
    'Stay well clear of forklift and heavy equipment routes.',
    'Switch off and lock out a machine before working on it.',
    'Find out where the exits and fire extinguishers are.',
    'Walk slowly on wet floors and stairs.',
  ],
};
