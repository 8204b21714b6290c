import type { Job } from '@/lib/api';

export type JobProvider = Job['provider'];

export const JOB_PROVIDERS: readonly JobProvider[] = ['work24', 'saramin', 'jobaba'];

// The terms of Work24 and Saramin prescribe their wording, so nothing here is translated.

export const WORK24_BUTTON_LABEL = '채용정보 제공사이트로 이동';

export const ATTRIBUTIONS: Record<JobProvider, { notice: string; url: string }> = {
  work24: {
    notice:
      '본 자료는 고용노동부 고용24(www.work24.go.kr)에서 제공된 정보이며, 무단복제 및 배포를 금지합니다.',
    url: 'https://www.work24.go.kr',
  },
  saramin: { notice: 'Powered by 취업 사람인', url: 'https://www.saramin.co.kr' },
  jobaba: { notice: '출처: 경기데이터드림 잡아바 채용정보', url: 'https://data.gg.go.kr' },
};
