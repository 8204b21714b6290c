import type { laborRights as english } from '../en/labor-rights';

export const laborRights: typeof english = {
  title: '일하는 사람의 권리',
  minimumWage: {
    title: '%{year}년 최저임금',
    amount: '시급 %{amount}',
    body: '8시간 일하면 세전 %{dayAmount} 이상 받아야 해요.',
  },
  unpaidWages: {
    title: '돈을 못 받았을 때',
    body: '임금은 일을 그만둔 날부터 14일 안에 받아야 해요. 못 받은 임금은 3년 동안 청구할 수 있어요.',
    source: '근로기준법 제36조, 제48조, 제49조',
    steps: {
      collectEvidence: {
        title: '증거를 모아요',
        body: '근무 기록, 문자, 구인 공고, 입금 내역을 챙겨 두세요.',
      },
      askInWriting: {
        title: '문자로 요구해요',
        body: '일한 날짜와 받을 금액을 적어 보내세요. 임금명세서도 달라고 하세요. 사업주가 꼭 줘야 해요.',
      },
      callHotline: {
        title: '1350에 전화해요',
        body: '무엇을 어디에 청구할 수 있는지 상담받을 수 있어요.',
      },
      fileComplaint: {
        title: '노동청에 진정을 넣어요',
        body: '모은 증거를 가지고 일한 곳을 맡는 노동청에 신고하세요.',
      },
    },
  },
  topicsTitle: '더 알아 둘 것',
  topics: {
    premiums: {
      title: '연장·야간·휴일 수당',
      body: '연장 근무, 야간 근무(22:00~06:00), 휴일 근무는 각각 50%를 더 받아요. 휴일에 8시간을 넘긴 시간은 100%를 더 받아요.',
      note: '5인 미만 사업장은 이 수당을 줄 의무가 없어요.',
      source: '근로기준법 제56조, 제11조',
    },
    breaks: {
      title: '휴게 시간',
      body: '4시간 일하면 30분, 8시간 일하면 1시간 이상 쉴 수 있어요.',
      note: '쉬지 못했다면 그날 근무 기록에 메모해 두세요.',
      source: '근로기준법 제54조',
    },
    fees: {
      title: '인력사무소 수수료',
      body: '인력사무소가 일하는 사람에게 받을 수 있는 소개비는 임금의 1%까지예요.',
      note: '건설 일은 동의서에 서명했다면 업체가 낼 소개비(10%까지)를 일하는 사람을 거쳐 받을 수 있어요. 10%를 뗐다고 모두 불법은 아니니, 서명한 서류를 확인해 보세요.',
      source: '고용노동부 고시 제2017-22호',
    },
    retirementFund: {
      title: '건설근로자 퇴직공제',
      body: '252일 이상 적립됐다면 건설 일을 그만두거나 60세가 될 때 받을 수 있어요.',
      note: '1666-1122에 전화해서 적립 일수를 내 근무 기록과 맞춰 보세요.',
      source: '건설근로자법 제14조',
    },
  },
  hotlines: {
    title: '전화로 상담하기',
    labor: '고용노동 상담',
    foreignWorkers: '외국인 근로자 상담',
    retirementFund: '퇴직공제 상담',
    callFailed: '전화를 걸지 못했어요. %{phoneNumber}번으로 직접 걸어 주세요.',
  },
  figuresDate: '2027년 1월 8일 기준이에요.',
  disclaimer: '일반적인 안내이고 법률 자문은 아니에요.',
};
