import type { Job } from '@/lib/api';
import type { ScreenRegistry } from '@/lib/navigation';
import type { QueryState } from '@/lib/server-data';

import { DataCreditsScreen } from './screens/DataCreditsScreen';
import { JobDetailScreen } from './screens/JobDetailScreen';
import { JobSourcesScreen } from './screens/JobSourcesScreen';

export type JobsRoutes = {
  /** `listedCopy` is shown until the server answers, and therefore also offline. */
  JobDetail: { jobId: string; listedCopy?: Pick<QueryState<Job>, 'data' | 'savedAt'> };
  JobSources: undefined;
  DataCredits: undefined;
};

export const jobsScreens: ScreenRegistry<JobsRoutes> = {
  JobDetail: () => JobDetailScreen,
  JobSources: () => JobSourcesScreen,
  DataCredits: () => DataCreditsScreen,
};
