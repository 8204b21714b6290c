import { combineReducers } from '@reduxjs/toolkit';

import { api } from '@/lib/api';
import { readCacheSlice } from '@/lib/server-data';
import { sessionSlice } from '@/lib/session';
import { writeQueueSlice } from '@/lib/write-queue';
import { communityReducers } from '@/modules/community';
import { jobsReducers } from '@/modules/jobs';
import { workLogReducers } from '@/modules/work-log';

export const rootReducer = combineReducers({
  api: api.reducer,
  readCache: readCacheSlice.reducer,
  session: sessionSlice.reducer,
  writeQueue: writeQueueSlice.reducer,
  ...communityReducers,
  ...jobsReducers,
  ...workLogReducers,
});
