import type { fortune as english } from '../en/fortune';

export const fortune: typeof english = {
  title: '사주·운세',
  entertainmentNotice:
    '운세는 재미와 참고로만 봐 주세요. 안전, 건강, 돈에 관한 일은 운세로 정하지 마세요.',
  tabs: { today: '오늘 운세', chart: '내 사주', reading: '일주 풀이' },
  consent: {
    title: '사주를 보려면 동의가 필요해요',
    points: {
      data: { title: '입력하는 정보', text: '생년월일, 성별, 태어난 시간(아는 경우)' },
      purpose: {
        title: '쓰는 곳',
        text: '이 휴대폰에서 사주를 계산할 때만 써요. 어디로도 보내지 않아요.',
      },
      retention: {
        title: '보관 기간',
        text: '직접 지우거나, 동의를 철회하거나, 탈퇴할 때까지예요.',
      },
      refusal: { title: '동의하지 않아도 돼요', text: '다른 기능은 모두 그대로 쓸 수 있어요.' },
    },
    privacyPolicy: '개인정보 처리방침',
    checkbox: '출생 정보 수집·이용에 동의해요',
    accept: '동의하고 계속하기',
    decline: '다음에 할게요',
  },
  form: {
    title: '출생 정보',
    calendar: '양력·음력',
    calendars: { solar: '양력', lunar: '음력' },
    birthDate: '생년월일',
    birthDateHint: '숫자 8자리 (예: 19850315)',
    leapMonth: '윤달에 태어났어요',
    birthTime: '태어난 시간',
    birthTimeHint: '숫자 4자리 (오후 2시 30분은 1430)',
    timeUnknown: '태어난 시간을 몰라요',
    gender: '성별',
    genderHint: '대운의 방향을 정하는 데 써요.',
    genders: { male: '남성', female: '여성' },
    privacyNote: '이 휴대폰에만 저장돼요.',
    submit: '내 사주 보기',
    keepProfile: '고치지 않고 돌아가기',
    errors: {
      dateFormat: '19850315처럼 숫자 8자리로 적어 주세요.',
      yearOutOfRange: '%{minYear}년부터 올해까지만 적을 수 있어요.',
      monthOutOfRange: '%{month}월은 없어요. 01부터 12까지 적어 주세요.',
      dayOutOfRange: '%{calendar} %{year}년 %{month}월은 1일부터 %{dayCount}일까지 있어요.',
      leapMonthMissing: '%{year}년에는 윤%{month}월이 없어요. 윤달이 맞는지 확인해 주세요.',
      futureDate: '아직 오지 않은 날짜예요.',
      time: '0000부터 2359까지 적거나 ‘태어난 시간을 몰라요’를 골라 주세요.',
      gender: '성별을 골라 주세요.',
    },
  },
  birthDate: {
    solar: '양력 %{year}년 %{month}월 %{day}일',
    lunar: '음력 %{year}년 %{month}월 %{day}일',
    lunarLeap: '음력 %{year}년 윤%{month}월 %{day}일',
  },
  birthTime: {
    am: '오전 %{hour}시 %{minute}분',
    pm: '오후 %{hour}시 %{minute}분',
    unknown: '시간 모름',
  },
  ambiguousBoundary: {
    month:
      '절기가 바뀌는 날에 태어나서, 태어난 시간에 따라 월주와 대운이 달라져요. 지금은 낮 12시로 계산했어요.',
    year: '입춘 날에 태어나서, 태어난 시간에 따라 연주, 월주, 대운이 달라져요. 지금은 낮 12시로 계산했어요.',
  },
  pillars: {
    title: '사주팔자와 십신',
    positions: { year: '연주', month: '월주', day: '일주', hour: '시주' },
    stem: '%{position} 천간 %{hanja} %{pronunciation}, %{element}',
    branch: '%{position} 지지 %{hanja} %{pronunciation}, %{element}',
    hint: '글자를 누르면 뜻을 볼 수 있어요.',
  },
  elements: {
    title: '오행',
    names: { wood: '나무', fire: '불', earth: '흙', metal: '쇠', water: '물' },
    dominant: {
      wood: '나무(木)가 많으면 시작하고 뻗어 가는 힘이 좋다고 봐요.',
      fire: '불(火)이 많으면 열정과 표현력이 좋다고 봐요.',
      earth: '흙(土)이 많으면 듬직하고 믿음직하다고 봐요.',
      metal: '쇠(金)가 많으면 결단과 마무리가 좋다고 봐요.',
      water: '물(水)이 많으면 지혜롭고 유연하다고 봐요.',
    },
  },
  tenGods: {
    dayMaster: {
      name: '일간(나)',
      meaning:
        '사주에서 나 자신을 뜻하는 글자예요. 나머지 글자가 이 글자와 맺는 열 가지 관계를 십신이라고 해요.',
    },
    companion: {
      name: '비견',
      meaning:
        '비견(比肩)은 나와 오행도 음양도 같은 글자예요. 자립심과 어깨를 나란히 하는 동료를 뜻해요.',
    },
    robWealth: {
      name: '겁재',
      meaning:
        '겁재(劫財)는 나와 오행이 같고 음양이 다른 글자예요. 승부욕과 내 것을 나누는 배포를 뜻해요.',
    },
    eatingGod: {
      name: '식신',
      meaning:
        '식신(食神)은 내가 낳는 오행 중 음양이 같은 글자예요. 손재주와 여유, 먹을 복을 뜻해요.',
    },
    hurtingOfficer: {
      name: '상관',
      meaning:
        '상관(傷官)은 내가 낳는 오행 중 음양이 다른 글자예요. 말솜씨와 재치, 낡은 틀을 바꾸는 힘을 뜻해요.',
    },
    indirectWealth: {
      name: '편재',
      meaning:
        '편재(偏財)는 내가 다스리는 오행 중 음양이 같은 글자예요. 활동력과 넓은 발, 돌고 도는 재물을 뜻해요.',
    },
    directWealth: {
      name: '정재',
      meaning:
        '정재(正財)는 내가 다스리는 오행 중 음양이 다른 글자예요. 땀 흘려 꾸준히 버는 돈과 알뜰함을 뜻해요.',
    },
    indirectOfficer: {
      name: '편관',
      meaning:
        '편관(偏官)은 나를 다스리는 오행 중 음양이 같은 글자예요. 어려운 책임과 그 속에서 길러지는 강단을 뜻해요.',
    },
    directOfficer: {
      name: '정관',
      meaning:
        '정관(正官)은 나를 다스리는 오행 중 음양이 다른 글자예요. 원칙과 책임감, 좋은 평판을 뜻해요.',
    },
    indirectResource: {
      name: '편인',
      meaning:
        '편인(偏印)은 나를 키우는 오행 중 음양이 같은 글자예요. 직감과 눈썰미, 남다른 기술을 뜻해요.',
    },
    directResource: {
      name: '정인',
      meaning:
        '정인(正印)은 나를 키우는 오행 중 음양이 다른 글자예요. 배움과 자격, 나를 돌봐 주는 사람을 뜻해요.',
    },
  },
  luck: {
    title: '대운',
    period: '%{pillar} 대운, %{startAge}~%{endAge}세',
    current: '지금은 %{period}',
    age: '%{age}세',
    now: '지금',
    forward: '10년마다 바뀌는 큰 흐름이에요. 순행이고, 만 나이 기준이에요.',
    backward: '10년마다 바뀌는 큰 흐름이에요. 역행이고, 만 나이 기준이에요.',
  },
  today: {
    caption: '%{date} · %{pillar}일',
    relation: '나에게는 %{tenGod}의 날',
    work: '일',
    people: '사람',
    money: '돈',
    safetyTip: '오늘도 안전',
  },
  reading: {
    caption: '%{pillar} 일주',
    element: '%{element}의 기운을 타고났어요',
    personality: '성격',
    strengths: '강점',
    wealth: '재물',
    career: '일과 직업',
  },
  convention: {
    title: '사주 계산 기준',
    introduction: '만세력마다 기준이 조금씩 달라서 몇 글자가 다르게 나올 수 있어요.',
    dayBoundary: {
      title: '하루는 밤 11시 30분에 바뀌어요',
      text: '우리나라의 해는 시계보다 30분쯤 늦어요. 그래서 23:30부터 다음 날 자시로 보고, 야자시와 조자시는 나누지 않아요. 태어난 지역은 따지지 않아요.',
    },
    solarTerms: {
      title: '해와 달은 절기로 나눠요',
      text: '연주는 입춘에, 월주는 그달의 절기가 드는 시각에 바뀌어요.',
    },
    clocks: {
      title: '한국에서 태어난 것으로 계산해요',
      text: '그때 시계에 나온 시간을 그대로 적으면 돼요. 서머타임과 1954~1961년의 표준시는 알아서 맞춰요. 음력은 한국 음력을 따라요.',
    },
    unknownTime: {
      title: '시간을 모르면 여섯 글자만 봐요',
      text: '낮 12시로 계산하고 시주는 빼요.',
    },
  },
  data: {
    edit: '출생 정보 고치기',
    delete: '내 출생 정보 삭제',
    deleteTitle: '출생 정보를 삭제할까요?',
    deleteMessage: '생년월일, 태어난 시간, 성별과 사주 결과가 이 휴대폰에서 지워져요.',
    withdraw: '동의 철회',
    withdrawTitle: '동의를 철회할까요?',
    withdrawMessage: '동의 기록과 출생 정보가 모두 이 휴대폰에서 지워져요.',
    withdrawConfirm: '철회',
    consentedAt: '%{time}에 동의했어요',
    changeFailed: '휴대폰에 저장된 정보를 바꾸지 못했어요. 다시 해 주세요.',
    unreadableTitle: '출생 정보를 읽지 못했어요',
    unreadableMessage:
      '지워진 것은 없어요. 다시 시도하거나, 동의를 철회해 지운 뒤 새로 입력해 주세요.',
  },
};
