import type { Job, JobSourceStatus, Region } from '@/lib/api';
import { getKoreaDate } from '@/lib/korea-time';

import { getItemById, paginateItems } from './responses';
import type { FakeModule, FakeRequest } from './types';

interface FakeJobsData {
  jobs: Job[];
  sources: JobSourceStatus[];
}

function createRegion(code: string, name: string, nameEn: string, province?: Region): Region {
  return {
    code,
    parentCode: province?.code ?? null,
    name,
    nameEn,
    fullName: province ? `${province.name} ${name}` : name,
    fullNameEn: province ? `${nameEn}, ${province.nameEn}` : nameEn,
  };
}

const SEOUL = createRegion('11000', '서울', 'Seoul');
const SONGPA = createRegion('11710', '송파구', 'Songpa-gu', SEOUL);
const GYEONGGI = createRegion('41000', '경기', 'Gyeonggi');
const SUWON = createRegion('41110', '수원시', 'Suwon-si', GYEONGGI);
const ICHEON = createRegion('41500', '이천시', 'Icheon-si', GYEONGGI);

export const FAKE_REGIONS = [SEOUL, GYEONGGI, SONGPA, SUWON, ICHEON];

export function createFakeJob(id: string, overrides: Partial<Job> = {}): Job {
  const regions = overrides.regions ?? [SUWON];
  return {
    id,
    source: 'publicService',
    provider: 'work24',
    sourceId: id,
    title: '물류센터 야간 상하차',
    company: '샘플 한결물류',
    industry: 'logistics',
    region: regions.map(({ fullName }) => fullName).join(', '),
    regions,
    lat: null,
    lng: null,
    distanceKm: null,
    payText: '일급 130000원',
    payPeriod: 'day',
    payMinWon: 130_000,
    payMaxWon: null,
    employmentType: '계약직',
    workSchedule: '주5일근무',
    career: '경력무관',
    education: null,
    postedAt: getKoreaDate(Date.now()),
    closesAt: null,
    url: `https://example.com/sample-jobs/${id}`,
    ...overrides,
  };
}

function createSampleJobs(): Job[] {
  return [
    createFakeJob('job-1'),
    createFakeJob('job-2', {
      source: 'other',
      provider: 'jobaba',
      title: '아파트 현장 보통인부',
      company: '샘플 가온건설',
      industry: 'construction',
      regions: [ICHEON],
    }),
    createFakeJob('job-3', {
      source: 'other',
      provider: 'saramin',
      title: '빌딩 미화원',
      company: '샘플 푸른환경',
      industry: 'cleaning',
      regions: [SONGPA],
      payText: '면접후 결정',
      payPeriod: null,
      payMinWon: null,
    }),
  ];
}

function createSampleSources(): JobSourceStatus[] {
  const startedAt = new Date().toISOString();
  const successfulRun = {
    startedAt,
    error: null,
    lastSuccessAt: startedAt,
    consecutiveFailureCount: 0,
    storedCount: 1_240,
    droppedCount: 5_310,
    malformedCount: 2,
  };
  return [
    { provider: 'work24', isEnabled: true, lastRun: successfulRun },
    { provider: 'saramin', isEnabled: true },
    { provider: 'jobaba', isEnabled: false },
  ];
}

function matchesFilters(
  job: Job,
  { industry, payPeriod, region, q }: FakeRequest['params'],
): boolean {
  return (
    (!industry || job.industry === industry) &&
    (!payPeriod || job.payPeriod === payPeriod) &&
    (!region || job.regions.some(({ code, parentCode }) => [code, parentCode].includes(region))) &&
    `${job.company} ${job.title}`.includes(q ?? '')
  );
}

export function createFakeJobs(): FakeModule<FakeJobsData> {
  const data = { jobs: createSampleJobs(), sources: createSampleSources() };
  return {
    data,
    routes: {
      'GET /regions': () => ({ items: FAKE_REGIONS, nextCursor: null }),
      'GET /jobs': (request) =>
        paginateItems(
          data.jobs.filter((job) => matchesFilters(job, request.params)),
          request,
        ),
      'GET /jobs/{jobId}': ({ params }) => getItemById(data.jobs, params.jobId),
      'GET /job-sources': () => ({ items: data.sources, nextCursor: null }),
    },
  };
}
