import type { ScreenRegistry } from '@/lib/navigation';

import { UnpaidWagesScreen } from './screens/UnpaidWagesScreen';
import { WorkEntryFormScreen } from './screens/WorkEntryFormScreen';
import { WorkLogBackupScreen } from './screens/WorkLogBackupScreen';
import { WorkStatementScreen } from './screens/WorkStatementScreen';
import { WorkStatisticsScreen } from './screens/WorkStatisticsScreen';
import type { WorkEntry } from './services/workEntry';

export type WorkLogRoutes = {
  /** Edits `entry`, or adds an entry on `date`. With neither, the form infers the date. */
  WorkEntryForm: { date?: string; entry?: WorkEntry };
  UnpaidWages: undefined;
  WorkStatistics: undefined;
  WorkStatement: undefined;
  WorkLogBackup: undefined;
};

export const workLogScreens: ScreenRegistry<WorkLogRoutes> = {
  WorkEntryForm: () => WorkEntryFormScreen,
  UnpaidWages: () => UnpaidWagesScreen,
  WorkStatistics: () => WorkStatisticsScreen,
  WorkStatement: () => WorkStatementScreen,
  WorkLogBackup: () => WorkLogBackupScreen,
};
