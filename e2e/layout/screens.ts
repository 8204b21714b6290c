import { getKoreaDate } from '../../src/lib/korea-time';
import { createNickname } from '../../tests/support/serverClient';
import { CONSTRUCTION_SITE } from '../support/workEntries';
import { buildLongEntries } from './longContent';

const BACKUP_PATH = 'src/modules/work-log/__tests__/fixtures/backup-v1.json';

const getToday = () => getKoreaDate(Date.now());

const createTabScreen = (name, options) => ({
  route: 'Tabs',
  name,
  getParams: () => ({ screen: name }),
  ...options,
});

const newUserScreens = [
  {
    route: 'AgeGate',
    async visitStates({ page, texts, check }) {
      await page.getByTestId('age-gate-birth-year').fill(String(parseInt(getToday()) - 14));
      await page.getByText(texts.auth.age.birthdayQuestion).waitFor();
      await check('birthday');
    },
  },
  {
    route: 'SignIn',
    async visitStates({ press, check }) {
      await press('sign-in-submit');
      await check('errors');
    },
  },
  { route: 'TermsConsent', getParams: () => ({ birthYear: 1985 }) },
  {
    route: 'ChooseNickname',
    getParams: () => ({ birthYear: 1985 }),
    async visitStates({ page, press }) {
      await page.getByTestId('nickname-input').fill(createNickname());
      await press('nickname-submit');
      await page.getByTestId('recovery-code').waitFor();
    },
  },
  {
    route: 'SaveRecoveryCode',
    async visitStates({ press, check }) {
      await press('recovery-code-saved');
      await press('recovery-code-start');
      await press('tab-work-log');
      await check('empty-work-log');
      await press('tab-tickets');
      await check('empty-tickets');
    },
  },
];

const visitorScreens = [
  createTabScreen('Tickets'),
  createTabScreen('More', {
    async visitStates({ press, check }) {
      await press('more-inbox');
      await check('sign-in');
    },
  }),
];

const suspendedScreens = [
  createTabScreen('Community'),
  { route: 'PostDetail', getParams: ({ post }) => ({ postId: post.id }) },
];

const communityScreens = [
  createTabScreen('Community'),
  {
    route: 'PostDetail',
    getParams: ({ post }) => ({ postId: post.id }),
    async visitStates({ press, check }) {
      await press('post-actions');
      await check('menu');
      await press('content-actions-report');
      await check('report');
    },
  },
  {
    route: 'PostDetail',
    name: 'OwnPost',
    getParams: ({ ownPost }) => ({ postId: ownPost.id }),
    async visitStates({ press, check }) {
      await press('post-actions');
      await check('menu');
    },
  },
  { route: 'EditPost', getParams: ({ ownPost }) => ({ postId: ownPost.id }) },
  {
    route: 'PhotoViewer',
    getParams: ({ post }) => ({ imageUrls: post.imageUrls, initialIndex: 0, isPostHidden: false }),
  },
  { route: 'MyPosts' },
  {
    route: 'Search',
    async visitStates({ page, check }) {
      await page.getByTestId('search-input').fill('동탄');
      await page.getByTestId('post-card').filter({ visible: true }).first().waitFor();
      await check('results');
    },
  },
  { route: 'SiteList', getParams: () => ({ q: '샘플' }) },
  { route: 'SiteDetail', getParams: ({ site }) => ({ siteId: site.id }) },
  {
    route: 'Composer',
    getParams: () => ({ board: 'review' }),
    async visitStates({ press, check }) {
      await press('composer-submit');
      await check('errors');
    },
  },
];

/** A post with a phone number is queued offline, and fails when the connection returns. */
const queueScreens = [
  {
    route: 'Composer',
    name: 'TipOffComposer',
    getParams: () => ({ board: 'tip' }),
    async visitStates({ page, texts, press, check }) {
      await page.context().setOffline(true);
      await page.getByTestId('composer-title').fill('같이 일하실 분');
      await page.getByTestId('composer-body').fill('010-1234-5678로 연락 주세요.');
      await press('composer-submit');
      await page.getByTestId('queued-post').waitFor();
      await check('pending');
      await page.context().setOffline(false);
      await page.getByText(texts.common.queue.failed).first().waitFor();
    },
  },
  { route: 'UnsentItems' },
  {
    route: 'EditFailedPost',
    open: ({ texts, pressButton }) => pressButton(texts.common.edit),
  },
];

const jobScreens = [
  createTabScreen('Jobs', {
    async visitStates({ page, press, check, closeSheet }) {
      for (const filter of ['region', 'near-me']) {
        await press(`jobs-${filter}`);
        await check(filter);
        await closeSheet();
      }
      await page.context().setOffline(true);
      await check('offline');
      await page.context().setOffline(false);
    },
  }),
  { route: 'JobDetail', getParams: ({ job }) => ({ jobId: job.id }) },
  { route: 'IncentiveNotices' },
];

const workLogScreens = [
  createTabScreen('WorkLog', {
    async visitStates({ texts, press, pressButton, check, closeSheet }) {
      await press('work-log-total-net');
      await check('net-pay');
      await closeSheet();
      await press(`work-log-day-${getToday()}`);
      await check('day');
      await closeSheet();
      await pressButton(texts.workLog.month.showList);
      await check('list');
    },
  }),
  {
    route: 'WorkEntryForm',
    getParams: () => ({ date: getToday() }),
    async visitStates({ texts, press, pressButton, pressRadio, check }) {
      await pressRadio(CONSTRUCTION_SITE);
      await check('filled');
      await pressButton(texts.common.back);
      await check('discard');
      await press('confirm-dialog-confirm');
    },
  },
  { route: 'UnpaidWages' },
  { route: 'WorkStatistics' },
  { route: 'WorkStatement' },
  {
    route: 'WorkLogBackup',
    async visitStates({ page, texts, pressButton, check }) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton(texts.workLog.backup.pickFile);
      await (await fileChooser).setFiles(BACKUP_PATH);
      await page.getByTestId('work-log-restore-preview').waitFor();
      await check('restore');
    },
  },
  { route: 'LaborRights' },
  {
    route: 'Fortune',
    async visitStates({ page, texts: { fortune }, pressButton, pressRadio, check, closeSheet }) {
      await page.getByRole('checkbox', { name: fortune.consent.checkbox }).click();
      await pressButton(fortune.consent.accept);
      await pressRadio(fortune.form.calendars.lunar);
      await page.getByRole('textbox', { name: fortune.form.birthDate }).fill('19881218');
      await page.getByRole('textbox', { name: fortune.form.birthTime }).fill('1430');
      await pressRadio(fortune.form.genders.male);
      await check('form');
      await pressButton(fortune.form.submit);
      for (const tab of ['today', 'reading', 'chart']) {
        await pressRadio(fortune.tabs[tab]);
        await check(tab);
      }
      await page.getByTestId('fortune-pillars').getByRole('button').first().click();
      await check('ten-god');
      await closeSheet();
      await pressButton(fortune.convention.title);
      await check('convention');
    },
  },
];

const ticketScreens = [
  createTabScreen('Tickets', {
    async visitStates({ press, check, closeSheet }) {
      await press('tickets-rules');
      await check('rules');
      await closeSheet();
    },
  }),
  { route: 'DrawDetail', getParams: ({ draw }) => ({ weekId: draw.weekId }) },
  { route: 'DrawEntries', getParams: ({ draw }) => ({ weekId: draw.weekId, winningIndices: [1] }) },
  { route: 'MyPrizes' },
];

const moreScreens = [
  createTabScreen('More'),
  { route: 'Inbox' },
  { route: 'Announcements' },
  {
    route: 'NotificationSettings',
    async visitStates({ page, texts: { notifications }, pressButton, check, closeSheet }) {
      for (const filter of ['minAmount', 'addRegion']) {
        await page.getByText(notifications.settings[filter]).click();
        await check(filter);
        await closeSheet();
      }
      await pressButton(notifications.permission.turnOn);
      await check('permission');
    },
  },
  { route: 'Essentials' },
  { route: 'EssentialItems', getParams: () => ({ category: 'shoes' }) },
  { route: 'BlockedUsers' },
  { route: 'ChangeNickname' },
  { route: 'Language' },
  { route: 'RecoveryCode' },
  { route: 'Privacy' },
  { route: 'LegalDocument', getParams: () => ({ document: 'privacy' }) },
  { route: 'DataCredits' },
  {
    route: 'DeleteAccount',
    async visitStates({ press, check }) {
      await press('delete-account-submit');
      await check('confirmation');
      await press('confirm-dialog-cancel');
    },
  },
];

const operatorScreens = [
  { route: 'OperatorHome' },
  {
    route: 'ReportQueue',
    async visitStates({ texts, pressButton, check, closeSheet }) {
      for (const decision of ['hide', 'suspend']) {
        await pressButton(texts.moderation[decision].action);
        await check(decision);
        await closeSheet();
      }
    },
  },
  {
    route: 'PostDetail',
    getParams: ({ post }) => ({ postId: post.id }),
    async visitStates({ press, check }) {
      await press('post-actions');
      await check('menu');
    },
  },
  { route: 'Suspensions' },
  { route: 'AuditLog' },
  { route: 'MergeSite', getParams: ({ site }) => ({ siteId: site.id, siteName: site.name }) },
  { route: 'ManageDraws' },
  { route: 'EditDrawPrize', getParams: ({ draw }) => draw },
  { route: 'EnterDrawResult', getParams: ({ draw }) => draw },
  { route: 'AddVouchers', getParams: ({ draw }) => draw },
  { route: 'ManageIncentives' },
  { route: 'PublishIncentive' },
  { route: 'ManageEssentials' },
  { route: 'EssentialForm', getParams: () => ({ category: 'shoes' }) },
  { route: 'JobSources' },
  { route: 'AnnouncementForm' },
];

/**
 * Every route of the app, in the order of the visit. `getParams` receives seeded server data,
 * `open` replaces direct navigation, and `visitStates` opens the sheets and states of the screen.
 */
export const SCREEN_GROUPS = {
  onboarding: { account: 'newUser', screens: newUserScreens },
  visitor: { account: 'visitor', screens: visitorScreens },
  suspended: { account: 'suspended', screens: suspendedScreens },
  community: { account: 'member', screens: [...communityScreens, ...queueScreens] },
  work: { account: 'member', screens: [...jobScreens, ...workLogScreens] },
  account: { account: 'member', screens: [...ticketScreens, ...moreScreens] },
  operator: { account: 'moderator', screens: operatorScreens },
};

/** The screens that show a nickname, a site name or an amount that the member chose. */
export const LONG_CONTENT_SCREENS = [
  createTabScreen('Community'),
  { route: 'PostDetail', getParams: ({ ownPost }) => ({ postId: ownPost.id }) },
  { route: 'SiteDetail', getParams: ({ ownPost }) => ({ siteId: ownPost.siteId }) },
  createTabScreen('More'),
  createTabScreen('WorkLog', {
    async visitStates({ texts, pressButton, check }) {
      await pressButton(texts.workLog.month.showList);
      await check('list');
    },
  }),
  { route: 'WorkEntryForm', getParams: () => ({ entry: buildLongEntries()[0] }) },
  { route: 'UnpaidWages' },
  { route: 'WorkStatistics' },
];
