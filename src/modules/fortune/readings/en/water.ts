import type { DayPillarReadings } from '../types';

export const waterReadings: DayPillarReadings = {
  壬子: {
    title: 'The open sea at midnight',
    personality:
      'You are deep and generous. You take most things in stride but seldom show your thoughts.',
    strengths: 'When volume surges, you stay calm and read the whole flow.',
    wealth:
      'Your money tends to ebb and flow widely. Look at a whole month and you will see your own tides.',
    career:
      'Logistics hubs and fish markets, places that run at scale, suit you. Say your plan aloud so the crew can follow.',
  },
  壬寅: {
    title: 'A river watering a spring forest',
    personality: 'You are optimistic and open. New roads, new people and new food all delight you.',
    strengths: 'You bring good methods from other sites and share them freely.',
    wealth:
      'Tradition says this pillar never goes hungry as long as it keeps moving. Your generosity often returns as a job referral.',
    career:
      'Food delivery and tree planting, out in the fresh air, fit you. Make only as many promises as you can keep.',
  },
  壬辰: {
    title: 'A great lake where a dragon rests',
    personality:
      'You are ambitious and know how to wait. Usually still, you fill the room when it counts.',
    strengths: 'You keep a second plan ready in case the first goes wrong.',
    wealth:
      'You save toward a purpose, like filling a reservoir. Talking it over with someone close lightens the load.',
    career:
      'Waterworks and bridges, where many trades interlock, suit you. Leading a small crew shows what you are capable of.',
  },
  壬午: {
    title: 'A summer river in sunlight',
    personality:
      'You are amiable and funny. Affectionate as you are, you never lose sight of practical sums.',
    strengths: 'You ease a tense mood with one remark and can discuss terms with a smile.',
    wealth:
      'You earn diligently and spend in proportion. In a month full of gatherings, keep a few evenings for yourself.',
    career:
      'Parcel delivery, promotions and event guiding, face to face with people, fit you. You need not please everyone.',
  },
  壬申: {
    title: 'A river springing from rock',
    personality:
      'You know a lot and think flexibly. You cannot sleep until you have looked up what puzzled you.',
    strengths: 'You read the manual for a new scanner or machine first, then show the others.',
    wealth: 'When one way is blocked, you find another. Your learning pays when you put it to use.',
    career:
      'Telecom installation and automated warehouses, where technology keeps changing, suit you. One signature skill takes you further.',
  },
  壬戌: {
    title: 'A reservoir ringed by mountains',
    personality:
      'You are responsible and a good judge of people. Behind a hearty laugh you are thinking of what comes next.',
    strengths: 'Like opening a sluice in time, you raise a problem before it overflows.',
    wealth:
      'You know how to keep something back for when it is needed. Do not carry the family’s money worries alone.',
    career:
      'Pump systems, traffic control and outbound scheduling, governing a flow, fit you. One workmate to confide in is a great help.',
  },
  癸丑: {
    title: 'Rain soaking into winter ground',
    personality:
      'You are quiet and remarkably persistent. You show little, but finish what you resolve even if it takes years.',
    strengths: 'You work through the awkward jobs that others have put off, one by one.',
    wealth:
      'You know how to get through lean times. Congratulate yourself on each small goal you reach.',
    career:
      'Dawn street cleaning and pipe repair, holding up what nobody sees, suit you. Speaking up often beats putting up.',
  },
  癸卯: {
    title: 'Morning dew on a new leaf',
    personality: 'You are clear and gentle, and easy to approach. You find joy in small things.',
    strengths: 'You handle fragile goods and nervous newcomers with the same care.',
    wealth:
      'Tradition gives this pillar enough food and good friends. Check now and then for pay you felt too awkward to ask for.',
    career:
      'Bakery packing, greenhouses and school kitchens, where care shows, fit you. People will still like you if you say no.',
  },
  癸巳: {
    title: 'A sun shower',
    personality:
      'You are perceptive and know what is fitting. There is a sound plan behind your soft speech.',
    strengths: 'When orders pile up, you quickly see which comes first.',
    wealth:
      'You keep careful track of paydays and due dates. Allow yourself a small unplanned pleasure sometimes.',
    career:
      'Shipping labels and shop work, using hands and sums together, suit you. A one-day contact often leads to a longer job.',
  },
  癸未: {
    title: 'Welcome rain on a dry field',
    personality:
      'You feel others’ troubles as your own. You are cautious, yet always there when needed.',
    strengths: 'You are first to see where hands are short, and you fill the gap.',
    wealth:
      'Your money soaks quickly into what needs it. Note where it went and you will see how much you have done.',
    career:
      'Harvest help and care assistance, where you hear thank you, fit you. Clouds must refill, so keep your days off.',
  },
  癸酉: {
    title: 'Clear spring water from a rock',
    personality:
      'You are neat and reflective. You prefer being absorbed in something alone to a noisy crowd.',
    strengths: 'You never skip a mixing ratio or a hygiene rule.',
    wealth:
      'You live simply, choosing few things but good ones. One skill learned in depth gives you a steady income.',
    career:
      'Cosmetics production, water treatment and instrument washing, where cleanliness is everything, suit you. Join the lunch table sometimes.',
  },
  癸亥: {
    title: 'Rainwater gathering in the sea',
    personality:
      'You look mild, but a strong current of will runs inside. You read even unspoken feelings.',
    strengths: 'You are a natural bridge between people of different ages and languages.',
    wealth:
      'You make a living from several streams. Add them up once a month instead of letting them drift.',
    career:
      'Fish farms, dock work and crews from many countries fit you. Choose a direction and your experience flows together.',
  },
};
