import type { DayPillarReadings } from '../types';

export const woodReadings: DayPillarReadings = {
  甲子: {
    title: 'A tall tree by a clear spring',
    personality:
      'You are upright, gentle and eager to learn. Behind a composed face you think a lot and care deeply.',
    strengths:
      'You grasp the reason behind an instruction, so you can explain it simply to a newcomer.',
    wealth:
      'You put self-respect before money. Naming your rate clearly, however shy you feel, steadies your household.',
    career:
      'Work that deepens with study suits you, such as reading drawings or formwork. You grow fast under a good mentor.',
  },
  甲寅: {
    title: 'A pine towering in the forest',
    personality: 'You stand on your own feet. Once you judge a path to be right, you rarely bend.',
    strengths:
      'When everyone hesitates, you share out the jobs and make a start, which gives the crew a center.',
    wealth:
      'You prize money earned with your own hands. Just watch the habit of reaching for the bill out of pride.',
    career:
      'Framing, carpentry or charge of a whole section fits you. The more you listen, the more people follow.',
  },
  甲辰: {
    title: 'A zelkova rooted in rich soil',
    personality:
      'You are big-hearted and dream big. Even in the middle of a shift you picture yourself years ahead.',
    strengths: 'You quickly see the whole job: how much material and how many hands it needs.',
    wealth:
      'You enjoy building up a household. More stays with you when you finish one plan before the next.',
    career:
      'Landscaping and civil works, where a whole plot changes, suit you. Seeing a long project through teaches you most.',
  },
  甲午: {
    title: 'A tree giving shade at noon',
    personality:
      'You are frank and cannot hide what you think. When you are in good spirits, everyone brightens.',
    strengths: 'You do not put up with a clumsy method; you speak up with a better one.',
    wealth:
      'You earn by talent and give gladly. Remember your own share while looking after others.',
    career:
      'Event setup and interior work, with results you can see at once, fit you. Save some opening energy for the finish.',
  },
  甲申: {
    title: 'A pine holding on to a cliff',
    personality:
      'Hard places make you firmer. You are strict with yourself and finish what you take on without excuses.',
    strengths: 'On a new site you learn the rules quickly and keep to them.',
    wealth:
      'Ups and downs teach you the value of money. You can keep busy and slow months in view together.',
    career:
      'Equipment installation or signaling, with clear procedures, suits you. Asking for help is a skill too.',
  },
  甲戌: {
    title: 'A tree guarding an autumn hill',
    personality:
      'You say little and stay loyal. You like time alone, yet drop everything for your own people.',
    strengths: 'You lock up and clear up just as well when nobody is watching.',
    wealth:
      'Earning for your family gives you strength. Caring for people does not mean taking on every request.',
    career:
      'Posts of trust fit you, such as a materials store or an out-of-town site. Old contacts bring the next job.',
  },
  乙丑: {
    title: 'A barley shoot in frozen ground',
    personality:
      'You look delicate but are tougher than most. You prepare quietly until your season comes.',
    strengths: 'After hundreds of repeats, your last piece is as good as your first.',
    wealth:
      'You are thrifty and respect small sums. It is fine to spend a little on yourself now and then.',
    career:
      'Packing, assembly and produce sorting show off your steadiness. Recognition may come late, but it lasts.',
  },
  乙卯: {
    title: 'Grass across a spring field',
    personality:
      'You smile softly but know your own mind. The wind may flatten you, and you are soon up again.',
    strengths: 'Half a day is all you need to work in step with a stranger.',
    wealth:
      'You have a knack for earning steadily from several places. Clear sums keep close friendships easy.',
    career:
      'Fine work done in pairs fits you, such as wallpapering or nursery work. A good partner is your best tool.',
  },
  乙巳: {
    title: 'A flower open to the early summer sun',
    personality:
      'You are expressive and good with words. Boredom is hard on you, so you keep finding something new.',
    strengths: 'Your eye for color and shape makes an ordinary finish look better.',
    wealth:
      'Word of your skill turns into earnings. It helps to know that pretty things are your weak spot.',
    career:
      'Visible finishes suit you: painting, film wrapping, shop displays. You bloom in a crew that gives praise.',
  },
  乙未: {
    title: 'Ivy covering a dry wall',
    personality:
      'You are mild but very practical. In poor conditions you look for a way through before you complain.',
    strengths: 'You make good use of leftover material and spare minutes.',
    wealth:
      'You always carry a picture of money in and money out. Write it down and you can put the worry down too.',
    career:
      'Move-in cleaning and packing for movers, different in every home, fit you. Regulars won one by one sustain you.',
  },
  乙酉: {
    title: 'An orchid in a crack of the rock',
    personality:
      'You are neat and courteous. You read a room keenly, so harsh words stay with you.',
    strengths: 'You find a small scratch or a missing part before anyone else.',
    wealth:
      'You dislike owing anyone, so your accounts are clean. Be just as firm about what is owed to you.',
    career:
      'Inspection and precision assembly, with clear standards, suit you. You stay long where people show respect.',
  },
  乙亥: {
    title: 'A lotus leaf on the river',
    personality:
      'You are generous and sense what others are going through. You settle into new places like water.',
    strengths: 'You listen well to a tired workmate, so people gather around you.',
    wealth:
      'You want little and are often helped by others. Easygoing as you are, keep a record of the days you work.',
    career:
      'Delivery or care assistance, meeting people in many places, fits you. One regular workplace gives you an anchor.',
  },
};
