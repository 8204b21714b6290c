import type { DayPillarReadings } from '../types';

export const metalReadings: DayPillarReadings = {
  庚子: {
    title: 'Steel quenched in cold water',
    personality:
      'Your head is clear and your words exact. You question what makes no sense, even to a boss.',
    strengths: 'When something breaks or fails, you trace the cause to the end.',
    wealth:
      'You are quick with sums and never miss a wrong pay slip. A gentle tone gets you your due more easily.',
    career:
      'Equipment checks and leak detection, finding causes, suit you. You are valued in a crew where skill does the talking.',
  },
  庚寅: {
    title: 'An axe clearing a forest path',
    personality:
      'You are bold and quick to decide. You breathe easier out in the open than staying in one place.',
    strengths: 'Faced with a daunting pile of work, you know at once where to start.',
    wealth:
      'You find work by getting out and about. The bigger the sum offered, the more closely you should read the terms.',
    career:
      'Moving, freight and forestry, work that opens a way, fit you. One more check before you set off makes your drive count.',
  },
  庚辰: {
    title: 'Iron matured in the earth',
    personality:
      'You have grit and a strong sense of justice. You watch in silence and speak when it matters.',
    strengths: 'You remember what happened on past sites and stop the same mistake recurring.',
    wealth:
      'Your household takes time to build, and then stands firm. Years spent in one trade become your worth.',
    career:
      'Rebar and plant construction, large and long-running, suit you. Sharing what you know secures your standing.',
  },
  庚午: {
    title: 'A bell cast in fire',
    personality:
      'You are proper and candid. You look stern, yet one word of praise makes your whole day.',
    strengths: 'You wear the gear and follow the steps, setting an example without a word.',
    wealth:
      'You do well where pay goes by the book. What you need outlasts what merely looks good.',
    career:
      'Well-organized plants fit you, such as auto parts or heat treatment. Be forgiving of your own small slips.',
  },
  庚申: {
    title: 'A column of solid steel',
    personality:
      'You are decisive and put loyalty first. You cannot flatter, which is why people trust you.',
    strengths: 'You say plainly what can and cannot be done, so the crew never flounders.',
    wealth:
      'You are the self-made type, rising by your own skill. Agree shares first when working with friends.',
    career:
      'Steelwork, shipbuilding and machine installation suit you. A true master trusts equipment and signals over strength.',
  },
  庚戌: {
    title: 'The iron bar of a fortress gate',
    personality:
      'You are principled and deep. You cannot stand by while someone weaker is mistreated.',
    strengths: 'When everyone says it is done, you walk round once more and find what was missed.',
    wealth:
      'You think ahead to rainy days. Your wallet need not carry other people’s loads as well.',
    career:
      'Fire watch, fire systems and fitting doors and windows fit your guarding nature. Put the tension down when you clock out.',
  },
  辛丑: {
    title: 'Silver in frozen earth',
    personality:
      'You speak little and mull things over. Your standards are high, though you do not show them.',
    strengths: 'Your habit of noting measurements and tips makes you more exact every year.',
    wealth:
      'You buy only what you need and mend what you have. Just do not quote your skill too low.',
    career:
      'Molds, grinding and survey assistance, where tolerances are small, suit you. A question can solve what brooding cannot.',
  },
  辛卯: {
    title: 'Shears trimming a flowering branch',
    personality: 'You are delicate and witty. You can speak curtly, then fret about it afterwards.',
    strengths: 'You measure and cut so accurately that little goes to waste.',
    wealth:
      'You turn even small jobs into earnings. Keep what you are owed from here and there in one list.',
    career:
      'Cutting, pruning and trim work, all about clean lines, fit you. You are at your best doing one thing at a time.',
  },
  辛巳: {
    title: 'A jewel under lamplight',
    personality:
      'You carry yourself with dignity. Even your work clothes must be neat for you to feel right.',
    strengths: 'You explain things calmly and clearly, even to a difficult customer or manager.',
    wealth: 'You tend to spend and save as planned. Your reputation often leads to better terms.',
    career:
      'Clean rooms and home installation, where rules and manners matter, suit you. Do not let others’ opinions decide your day.',
  },
  辛未: {
    title: 'Gold dust panned from sand',
    personality:
      'You look unruffled, with pride and persistence underneath. You believe what you have checked yourself.',
    strengths: 'When a sound or a texture is off, you notice at once and report it.',
    wealth:
      'Like panning for gold, you gather small things into something valuable. Just put off shopping on a bad day.',
    career:
      'Recycling and returns inspection, picking out what is still good, fit you. Those who see your worth arrive in time.',
  },
  辛酉: {
    title: 'A finely honed chisel',
    personality:
      'You are clean-cut and proud. You choose friends carefully and keep them for good.',
    strengths: 'You will not leave a millimeter out of line, so your work never needs redoing.',
    wealth:
      'What you owe and are owed is always exact. A finish that others cannot copy protects your rate.',
    career:
      'Tile, glass and precision machining, where lines and angles are everything, suit you. Go a little easier on others’ pace.',
  },
  辛亥: {
    title: 'A pearl rinsed in clear water',
    personality:
      'You are bright and clear in your feelings. You dislike being tied down and describe things amusingly.',
    strengths: 'You turn site jargon into words that stick.',
    wealth:
      'Skill plus a way with words wins you regulars. Spending that follows your mood shows up once you write it down.',
    career:
      'Car washing, window cleaning and laundry, with a striking before and after, fit you. You thrive where you are trusted.',
  },
};
