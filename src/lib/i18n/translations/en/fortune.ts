export const fortune = {
  title: 'Fortune',
  entertainmentNotice:
    'Fortunes are for entertainment and reference only. Do not base decisions about safety, health or money on them.',
  tabs: { today: 'Today', chart: 'Chart', reading: 'Reading' },
  consent: {
    title: 'Your chart needs your birth data',
    points: {
      data: {
        title: 'What you enter',
        text: 'Birth date, gender and, if you know it, birth time.',
      },
      purpose: {
        title: 'What it is for',
        text: 'Only to work out your chart on this phone. It is never sent anywhere.',
      },
      retention: {
        title: 'How long it stays',
        text: 'Until you delete it, withdraw consent or delete your account.',
      },
      refusal: { title: 'You can say no', text: 'Everything else in the app still works.' },
    },
    privacyPolicy: 'Privacy policy',
    checkbox: 'I agree to this use of my birth data',
    accept: 'Agree and continue',
    decline: 'Not now',
  },
  form: {
    title: 'Birth data',
    calendar: 'Calendar',
    calendars: { solar: 'Solar', lunar: 'Lunar' },
    birthDate: 'Birth date',
    birthDateHint: 'Year, month and day, such as 19850315',
    leapMonth: 'Born in a leap month',
    birthTime: 'Birth time',
    birthTimeHint: '24-hour clock: 2:30 PM is 1430',
    timeUnknown: 'Birth time unknown',
    gender: 'Gender',
    genderHint: 'Sets the direction of your luck periods.',
    genders: { male: 'Male', female: 'Female' },
    privacyNote: 'This stays on your phone.',
    submit: 'Show my chart',
    keepProfile: 'Keep my saved birth data',
    errors: {
      dateFormat: 'Enter 8 digits, such as 19850315.',
      yearOutOfRange: 'Enter a year from %{minYear} to this year.',
      monthOutOfRange: 'There is no month %{month}. Enter 01 to 12.',
      dayOutOfRange: '%{calendar} month %{month} of %{year} has days 1 to %{dayCount}.',
      leapMonthMissing: '%{year} has no leap month %{month}. Check the leap month switch.',
      futureDate: 'This date is in the future.',
      time: 'Enter a time from 0000 to 2359, or choose “Birth time unknown”.',
      gender: 'Choose a gender.',
    },
  },
  birthDate: {
    solar: 'Solar %{year}/%{month}/%{day}',
    lunar: 'Lunar %{year}/%{month}/%{day}',
    lunarLeap: 'Lunar %{year}/%{month}/%{day} (leap month)',
  },
  birthTime: { am: '%{hour}:%{minute} AM', pm: '%{hour}:%{minute} PM', unknown: 'Time unknown' },
  ambiguousBoundary: {
    month:
      'A solar term began on your birth date, so your month pillar and luck periods depend on the birth time. This chart assumes noon.',
    year: 'You were born on Ipchun, the start of spring, so your year pillar, month pillar and luck periods depend on the birth time. This chart assumes noon.',
  },
  pillars: {
    title: 'Pillars and ten gods',
    positions: { year: 'Year', month: 'Month', day: 'Day', hour: 'Hour' },
    stem: '%{position} stem %{hanja} %{pronunciation}, %{element}',
    branch: '%{position} branch %{hanja} %{pronunciation}, %{element}',
    hint: 'Tap a character to see what it means.',
  },
  elements: {
    title: 'Five elements',
    names: { wood: 'Wood', fire: 'Fire', earth: 'Earth', metal: 'Metal', water: 'Water' },
    dominant: {
      wood: 'Plenty of Wood stands for growth and new starts.',
      fire: 'Plenty of Fire stands for warmth and expression.',
      earth: 'Plenty of Earth stands for steadiness and trust.',
      metal: 'Plenty of Metal stands for resolve and a clean finish.',
      water: 'Plenty of Water stands for wisdom and flexibility.',
    },
  },
  tenGods: {
    dayMaster: {
      name: 'Day Master',
      meaning:
        'This character stands for you. Each of the others is named for how it relates to this one; those ten relations are the ten gods.',
    },
    companion: {
      name: 'Friend',
      meaning:
        'Your own element, with the same polarity (比肩). It stands for self-reliance and for workmates who stand shoulder to shoulder with you.',
    },
    robWealth: {
      name: 'Rob Wealth',
      meaning:
        'Your own element, with the opposite polarity (劫財). Despite the name, it stands for competitive spirit and for sharing what you have.',
    },
    eatingGod: {
      name: 'Eating God',
      meaning:
        'The element that you produce, with the same polarity (食神). It stands for craft, ease and having enough on the table.',
    },
    hurtingOfficer: {
      name: 'Hurting Officer',
      meaning:
        'The element that you produce, with the opposite polarity (傷官). It has nothing to do with injury: it stands for wit and for questioning old ways.',
    },
    indirectWealth: {
      name: 'Indirect Wealth',
      meaning:
        'The element that you control, with the same polarity (偏財). It stands for enterprise, a wide circle and money that comes and goes.',
    },
    directWealth: {
      name: 'Direct Wealth',
      meaning:
        'The element that you control, with the opposite polarity (正財). It stands for steady wages, thrift and care with details.',
    },
    indirectOfficer: {
      name: 'Indirect Officer',
      meaning:
        'The element that controls you, with the same polarity (偏官). It stands for demanding duties and the firmness that they build.',
    },
    directOfficer: {
      name: 'Direct Officer',
      meaning:
        'The element that controls you, with the opposite polarity (正官). It stands for rules, responsibility and a good name.',
    },
    indirectResource: {
      name: 'Indirect Seal',
      meaning:
        'The element that nourishes you, with the same polarity (偏印). It stands for intuition and unusual skills learned by watching.',
    },
    directResource: {
      name: 'Direct Seal',
      meaning:
        'The element that nourishes you, with the opposite polarity (正印). It stands for learning, qualifications and people who look after you.',
    },
  },
  luck: {
    title: 'Luck periods',
    period: '%{pillar}, ages %{startAge}–%{endAge}',
    current: 'Now: %{period}',
    age: 'Age %{age}',
    now: 'Now',
    forward: 'Each lasts ten years, in international age. Yours run forward through the cycle.',
    backward: 'Each lasts ten years, in international age. Yours run backward through the cycle.',
  },
  today: {
    caption: '%{date} · %{pillar} day',
    relation: 'Today’s ten god: %{tenGod}',
    work: 'Work',
    people: 'People',
    money: 'Money',
    safetyTip: 'Safety, whatever your luck',
  },
  reading: {
    caption: '%{pillar} day pillar',
    element: 'Your element: %{element}',
    personality: 'Personality',
    strengths: 'Strengths',
    wealth: 'Wealth',
    career: 'Career',
  },
  convention: {
    title: 'How the chart is calculated',
    introduction: 'Services use different rules, so another chart may differ by a few characters.',
    dayBoundary: {
      title: 'The day changes at 23:30',
      text: 'The sun over Korea runs about 30 minutes behind the clock. A birth from 23:30 counts as the next day, and the hour pillar changes every two hours from then.',
    },
    solarTerms: {
      title: 'Years and months follow the solar terms',
      text: 'The year changes at Ipchun, around February 4, and each month at the minute its solar term begins.',
    },
    clocks: {
      title: 'It assumes a birth in Korea',
      text: 'Enter the time that the clock showed. Past daylight saving and the 1954–1961 standard time are corrected for you. Lunar dates follow the Korean calendar.',
    },
    unknownTime: {
      title: 'No birth time means six characters',
      text: 'Without a birth time, the chart is calculated for noon and has no hour pillar.',
    },
  },
  data: {
    edit: 'Edit my birth data',
    delete: 'Delete my birth data',
    deleteTitle: 'Delete your birth data?',
    deleteMessage: 'Your birth date, birth time, gender and chart will be erased from this phone.',
    withdraw: 'Withdraw consent',
    withdrawTitle: 'Withdraw your consent?',
    withdrawMessage: 'Your consent and any birth data will be erased from this phone.',
    withdrawConfirm: 'Withdraw',
    consentedAt: 'You agreed on %{time}',
    changeFailed: "Couldn't change the data on this phone. Please try again.",
    unreadableTitle: "Couldn't read your birth data",
    unreadableMessage: 'Nothing was erased. Retry, or withdraw consent to erase it and start over.',
  },
};
