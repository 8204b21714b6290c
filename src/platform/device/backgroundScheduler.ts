import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';

import type { BackgroundScheduler } from '../notifications';

/** The operating system stores this name, so it must stay the same across releases. */
export const BACKGROUND_TASK_NAME = 'fetch-notifications';

/** The shortest interval that Android allows. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundScheduler: BackgroundScheduler = {
  scheduleTask: () =>
    registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  cancelTask: () => unregisterTaskAsync(BACKGROUND_TASK_NAME),
};
