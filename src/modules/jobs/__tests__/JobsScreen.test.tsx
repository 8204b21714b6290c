import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { createFakeJob } from '../../../../dev/fake-api/jobs';
import { createNetworkError } from '../../../../tests/support/createTestDevice';
import { pressButton } from '../../../../tests/support/interactions';
import {
  listJobQueries,
  renderJobsTab,
  restartOnJobsTab,
  selectJobRegion,
  waitForJobQuery,
} from '../../../../tests/support/jobs';
import * as formatJob from '../services/formatJob';

afterEach(() => jest.restoreAllMocks());

test('a card shows the title, company, pay, region, source and date', async () => {
  await renderJobsTab({
    prepare({ fakeApi }) {
      fakeApi.data.jobs.jobs = [createFakeJob('id', { postedAt: '2027-01-07' })];
    },
  });

  const card = within(await screen.findByTestId('job-card'));

  expect(card.getByText('물류센터 야간 상하차')).toBeVisible();
  expect(card.getByText('샘플 한결물류')).toBeVisible();
  expect(card.getByText('130,000 won/day')).toBeVisible();
  expect(card.getByText('Suwon-si, Gyeonggi')).toBeVisible();
  expect(card.getByText('Work24 · Jan 7')).toBeVisible();
});

test('one keystroke in the keyword box re-renders no row', async () => {
  // Each render of a row calls formatJobPay once.
  const rowRenderSpy = jest.spyOn(formatJob, 'formatJobPay');
  await renderJobsTab();
  await screen.findAllByTestId('job-card');
  expect(rowRenderSpy).toHaveBeenCalled();
  rowRenderSpy.mockClear();

  fireEvent.changeText(screen.getByRole('searchbox'), '물');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('물');
  expect(rowRenderSpy).not.toHaveBeenCalled();
});

test('typing sends one request, for the trimmed keyword', async () => {
  const app = await renderJobsTab();
  await screen.findAllByTestId('job-card');

  for (const text of ['미', '미화', '미화 '])
    fireEvent.changeText(screen.getByRole('searchbox'), text);

  await waitFor(() => expect(screen.getAllByTestId('job-card')).toHaveLength(1));
  expect(listJobQueries(app)).toEqual([{}, { q: '미화' }]);
  expect(screen.getByRole('searchbox').props.value).toBe('미화 ');
});

test('a province without a city filters by the province', async () => {
  const app = await renderJobsTab();

  await selectJobRegion('Gyeonggi');

  await waitForJobQuery(app, { region: '41000' });
  expect(screen.getByRole('button', { name: 'Region: Gyeonggi' })).toBeSelected();
});

test('the first request after a restart uses the last filters', async () => {
  const expectedQuery = { industry: 'logistics', region: '41110', payPeriod: 'day', q: '야간' };
  const app = await renderJobsTab();
  await selectJobRegion('Gyeonggi', 'Suwon-si');
  await userEvent.press(screen.getByRole('radio', { name: 'Logistics' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Paid by the day' }));
  fireEvent.changeText(screen.getByRole('searchbox'), '야간');
  await waitForJobQuery(app, expectedQuery);
  app.requests.length = 0;

  await restartOnJobsTab(app);

  expect(await screen.findByRole('searchbox')).toHaveDisplayValue('야간');
  expect(await screen.findByText('Logistics · Paid by the day · Newest first')).toBeVisible();
  await waitFor(() => expect(listJobQueries(app)).toEqual([expectedQuery]));
});

test('unreadable stored filters are replaced by the defaults', async () => {
  await renderJobsTab({ prepare: () => AsyncStorage.setItem('jobFilters', '{') });

  expect(await screen.findAllByTestId('job-card')).toHaveLength(3);
});

test('an empty result offers to clear the filters, the keyword included', async () => {
  await renderJobsTab();
  fireEvent.changeText(await screen.findByRole('searchbox'), '용접');

  await pressButton('Clear filters');

  expect(await screen.findAllByTestId('job-card')).toHaveLength(3);
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('a server without listings shows the empty state', async () => {
  await renderJobsTab({ prepare: ({ fakeApi }) => fakeApi.data.jobs.jobs.splice(0) });

  expect(await screen.findByText('No jobs right now')).toBeVisible();
});

test('a failed first load can be retried', async () => {
  const app = await renderJobsTab({
    prepare(device) {
      device.intercept = () => Promise.reject(createNetworkError());
    },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  app.intercept = (_request, send) => send();

  await userEvent.press(retryButton);

  expect(await screen.findAllByTestId('job-card')).toHaveLength(3);
});

test.each([
  ['J1200020270001', 1],
  [null, 0],
])('a filing number of %s is shown %i times', async (filingNumber, expectedCount) => {
  const getOperatorInfo = jest.fn(() => ({ name: null, contact: null, filingNumber }));

  await renderJobsTab({
    prepare({ fakeApi }) {
      fakeApi.routes['GET /operator-info'] = getOperatorInfo;
    },
  });

  await waitFor(() => expect(getOperatorInfo).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryAllByText(/filing no\./)).toHaveLength(expectedCount));
});

test('the header opens the incentive notices', async () => {
  const app = await renderJobsTab({ account: 'member' });

  await pressButton('Incentives');

  expect(app.getCurrentRoute().name).toBe('IncentiveNotices');
});
