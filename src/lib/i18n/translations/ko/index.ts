import type { en } from '../en';
import { auth } from './auth';
import { common } from './common';
import { community } from './community';
import { essentials } from './essentials';
import { fortune } from './fortune';
import { jobs } from './jobs';
import { laborRights } from './labor-rights';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { settings } from './settings';
import { sites } from './sites';
import { tickets } from './tickets';
import { workLog } from './work-log';

export const ko: typeof en = {
  auth,
  common,
  community,
  essentials,
  fortune,
  jobs,
  laborRights,
  moderation,
  notifications,
  settings,
  sites,
  tickets,
  workLog,
};
