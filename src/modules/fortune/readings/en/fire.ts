import type { DayPillarReadings } from '../types';

export const fireReadings: DayPillarReadings = {
  丙子: {
    title: 'The sun on a winter lake',
    personality:
      'You are cheerful without overstepping. Inside you are careful, always checking what is proper.',
    strengths: 'You are fair to everyone, so nobody grumbles when you share out turns.',
    wealth:
      'You rest easy when the agreed sum comes on the agreed day. Getting promises in writing suits you.',
    career:
      'Gate duty and goods checking need both your warmth and your principles. Share your worries with the crew.',
  },
  丙寅: {
    title: 'The morning sun over a forest',
    personality:
      'Your eyes light up at a fresh start. You are unaffected, and a night’s sleep clears a bad day.',
    strengths: 'One greeting from you wakes up a sleepy dawn briefing.',
    wealth:
      'You trust that you can always earn again. Wearing a tool in can be as pleasing as buying a new one.',
    career:
      'New sites and shop openings fit you. Try many things, then learn one to the end and make it your trade.',
  },
  丙辰: {
    title: 'Sunshine warming a spring paddy',
    personality:
      'You are relaxed and open-handed. Your first question to a workmate is whether they have eaten.',
    strengths: 'You never rush a beginner; you wait until they can pull their weight.',
    wealth:
      'Tradition says this pillar keeps a full table. A craft you enjoyed learning supports your household.',
    career:
      'Work that feeds or grows suits you: canteens, food production, landscaping. You also shine at training newcomers.',
  },
  丙午: {
    title: 'The midsummer sun at noon',
    personality:
      'Your likes and dislikes are plain and you hold no grudges. You stand out anywhere and hate to lose.',
    strengths: 'You speak up clearly for a workmate who has been treated unfairly.',
    wealth:
      'You earn and spend with a free hand. A promise made in high spirits can wait until morning.',
    career:
      'Stage crews and loading teams, moving in rhythm, fit you. A good leader is the first to call a break.',
  },
  丙申: {
    title: 'The evening sun glinting on steel',
    personality:
      'You are busy, curious and seldom still. You strike up a conversation with anyone.',
    strengths: 'You read routes well and save everyone wasted trips.',
    wealth:
      'You hear early where the work is. A distant job shows its worth once you count the fare and the hours.',
    career:
      'Deliveries and appliance installation, skilled work on the move, suit you. Leave room between jobs to keep enjoying it.',
  },
  丙戌: {
    title: 'Sunset coloring a mountain ridge',
    personality:
      'You are warm-hearted and love a story. If you flare up, you are the first to say sorry.',
    strengths: 'You work on the very last section as if your name were on it.',
    wealth:
      'A long-polished skill is your storehouse. Give only what you will not miss if it never comes back.',
    career:
      'Plastering, welding and baking, trades of earth and fire, fit you. More people seek you out as the years pass.',
  },
  丁丑: {
    title: 'An ember in a winter brazier',
    personality:
      'You are quiet, with a passion that never goes out. You show your heart by what you do.',
    strengths: 'However hectic it gets, you attend calmly to the work in your hands.',
    wealth:
      'You have a gift for putting things by without fuss. You see your progress best when you stop comparing.',
    career:
      'Bench work suits you, such as tool repair or metalworking. Tell people what you have done, or they may not know.',
  },
  丁卯: {
    title: 'A lantern in the tall grass',
    personality:
      'You are sensitive and quick to notice. You remember a small kindness and quietly return it.',
    strengths: 'You can pick out the knack of a job just by watching someone’s hands.',
    wealth:
      'You prefer peace of mind to a bigger sum. Remember that handiwork you do as a favor has a price too.',
    career:
      'Sewing, grouting and gift packing fit your fine touch. You do your best in a small, calm crew.',
  },
  丁巳: {
    title: 'The strong fire of a forge',
    personality:
      'You are easygoing until work starts, and then all focus. “Good enough” is your least favorite phrase.',
    strengths: 'You practice a stubborn technique until it is finally yours.',
    wealth:
      'With a goal in sight you save fiercely. Compare yourself with last year’s you, not with another’s day rate.',
    career:
      'Welding and electrical work, where licenses and skill count, suit you. Keep your days off; a banked fire burns longer.',
  },
  丁未: {
    title: 'A hearth that stays warm',
    personality:
      'You are unfussy and like looking after people. You usually give way, but are quietly set in your methods.',
    strengths: 'You leave a workstation ready for whoever comes next.',
    wealth:
      'You never grudge money spent on feeding others. Do not forget that the extras you do are labor too.',
    career:
      'Kitchens, housekeeping and floor heating, work that makes others comfortable, fit you. Air a grievance before it piles up.',
  },
  丁酉: {
    title: 'A lamp shining on a jewel',
    personality:
      'You are tidy and pleasant, and make a good first impression. You relax when your things are in order.',
    strengths: 'You tell good material from poor at a glance.',
    wealth:
      'You know value, so what you buy lasts. Tradition says helpful people follow this pillar.',
    career:
      'Lighting, polishing and product checks, work that brings out a shine, suit you. A clean finish is your business card.',
  },
  丁亥: {
    title: 'A lighthouse on the night sea',
    personality:
      'You are gentle and care about doing right. You do not push forward, but you are always where you should be.',
    strengths: 'Your handovers leave nothing out, so the next shift starts at ease.',
    wealth:
      'Only honestly earned money sits well with you. Your good name tends to bring steady work.',
    career:
      'Facility care, security and dispatch, where you watch and inform, fit you. You may politely refuse an unreasonable request.',
  },
};
