import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  more: {
    visitorTitle: '가입 없이 둘러보고 있어요',
    memberSubtitle: '내 닉네임',
    sections: { tools: '일과 생활', activity: '내 활동', settings: '설정', about: '안내' },
    unread: '새 알림 %{count}',
  },
  language: {
    title: '언어 (Language)',
    device: '휴대폰 설정대로',
    ko: '한국어',
    en: 'English',
    hint: '글과 일자리 공고는 원래 쓰인 언어로 보여요.',
  },
  nickname: {
    title: '닉네임 바꾸기',
    explanation: '예전에 쓴 글과 댓글도 새 닉네임으로 보여요. 로그인할 때도 새 닉네임을 써요.',
    changedTitle: '닉네임을 바꿨어요',
    changedMessage:
      '이제 새 닉네임으로 로그인해요. 복구 코드는 그대로예요. 적어 둔 메모도 고쳐 주세요.',
    done: '완료',
  },
  effectiveDate: '%{date}부터 시행',
  operator: {
    title: '운영자에게 문의',
    name: '운영자',
    contact: '이메일',
    filingNumber: '직업정보제공사업 신고번호',
    copyContact: '이메일 주소 복사',
    contactHint: '메일을 보내면 내 메일 주소가 운영자에게 보여요. 복구 코드는 절대 보내지 마세요.',
    noContact:
      '운영자 연락처가 아직 등록되지 않았어요. 글이나 댓글은 그 메뉴에서 신고할 수 있어요.',
  },
  privacy: {
    title: '내 정보와 문의',
    summaryTitle: '누구인지 묻지 않아요',
    summary: '실명, 전화번호, IP 주소, 위치, 검색어는 서버에 저장하지 않아요.',
    device: {
      title: '이 휴대폰에만 있는 것',
      workLog: '근무 기록',
      birthData: '사주 출생 정보',
      unsent: '아직 못 보낸 내용',
      itemCount: { one: '%{count}건', other: '%{count}건' },
      saved: '저장됨',
      none: '없음',
      loading: '확인 중',
      unreadable: '읽을 수 없음',
      explanation: '근무 기록과 출생 정보는 서버로 보내지 않아요. 앱을 지우면 함께 사라져요.',
    },
    server: {
      title: '가입하면 서버에 있는 것',
      account: '닉네임, 태어난 해, 알아볼 수 없게 바꾼 복구 코드 (탈퇴할 때까지)',
      content: '글, 댓글, 사진, 좋아요 (지울 때까지)',
      moderation: '차단과 신고 내역 (다른 회원에게는 안 보여요)',
      tickets: '행운권, 출석한 날짜, 당첨 내역 (탈퇴할 때까지)',
      notifications: '알림 설정, 무작위 설치 번호, 최근 30일의 알림',
    },
  },
  deletion: {
    title: '회원 탈퇴',
    erased: {
      title: '모두 지워지고 되살릴 수 없어요',
      account: '닉네임, 태어난 해, 복구 코드',
      activity: '행운권, 내 경품 목록, 좋아요, 차단 목록, 알림함과 알림 설정',
      fortune: '이 휴대폰의 사주 출생 정보',
    },
    unclaimedPrize: '아직 받지 않은 경품이 있어요. 탈퇴하면 받을 수 없어요.',
    openTickets: '경품 보러 가기',
    unsent: {
      one: '아직 못 보낸 내용이 %{count}건 있어요. 탈퇴하면 사라져요.',
      other: '아직 못 보낸 내용이 %{count}건 있어요. 탈퇴하면 사라져요.',
    },
    posts: {
      label: '내가 쓴 글과 댓글',
      keep: '남겨 두기',
      delete: '함께 삭제',
      keepHint: '글과 댓글은 ‘(탈퇴한 회원)’의 글로 남고, 나중에 고치거나 지울 수 없어요.',
      deleteHint: '내가 올린 글, 사진, 댓글이 모두 삭제돼요.',
    },
    workLog: {
      label: '이 휴대폰의 근무 기록',
      keep: '그대로 두기',
      delete: '모두 지우기',
      keepHint: '탈퇴한 뒤에도 계속 쓸 수 있어요.',
      deleteHint: '못 받은 일당 기록까지 근무 기록이 모두 지워져요.',
      backUp: '먼저 백업하기',
    },
    submit: '탈퇴하기',
    confirmTitle: '정말 탈퇴할까요?',
    confirm: '탈퇴',
    done: '탈퇴했어요. 그동안 고마웠어요.',
    workLogNotErased: '탈퇴는 됐지만 근무 기록을 지우지 못했어요.',
    unconfirmed:
      '서버의 답을 받지 못한 채 로그아웃됐어요. 탈퇴는 처리된 것으로 보여요. 근무 기록과 출생 정보는 이 휴대폰에 남아 있어요.',
  },
};
