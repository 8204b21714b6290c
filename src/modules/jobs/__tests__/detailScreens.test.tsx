import { screen, userEvent, within } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { pressButton } from '../../../../tests/support/interactions';
import { renderJobsTab } from '../../../../tests/support/jobs';
import { renderApp } from '../../../../tests/support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const renderJob = (jobId) => renderApp({ account: 'visitor', route: ['JobDetail', { jobId }] });

describe('job detail', () => {
  test('shows the stated fields and the disclaimer', async () => {
    await renderJob('job-1');

    expect(await screen.findByText('130,000 won/day')).toBeVisible();
    expect(screen.getByText('주5일근무')).toBeVisible();
    expect(screen.getByText('When filled')).toBeVisible();
    expect(screen.getByText(/Responsibility for hiring matters/)).toBeVisible();
    expect(screen.queryByText('Education')).toBeNull();
  });

  test.each([
    ['job-1', /^본 자료는 고용노동부 고용24/, '채용정보 제공사이트로 이동'],
    ['job-2', /경기데이터드림/, 'Open the source page'],
    ['job-3', 'Powered by 취업 사람인', 'Open the source page'],
  ])('credits the source of %s and opens its page', async (jobId, notice, buttonLabel) => {
    await renderJob(jobId);

    await pressButton(buttonLabel);

    expect(openBrowserAsync).toHaveBeenLastCalledWith(`https://example.com/sample-jobs/${jobId}`);
    expect(screen.getByRole('link', { name: notice })).toBeVisible();
  });

  test("shows the ratings of the company's sites", async () => {
    await renderJob('job-1');

    expect(await screen.findByText('샘플 한결물류 이천허브')).toBeVisible();
  });

  test('reports a browser that fails to open', async () => {
    openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity'));
    await renderJob('job-1');

    await userEvent.press(await screen.findByTestId('job-open-source'));

    expect(await screen.findByText(/Couldn't open the page/)).toBeOnTheScreen();
  });

  test('opens offline from the list, with the time at which the list was saved', async () => {
    const app = await renderJobsTab();
    const [firstCard] = await screen.findAllByTestId('job-card');
    await app.setOnline(false);

    await userEvent.press(firstCard);

    expect(await screen.findByText('주5일근무')).toBeVisible();
    expect(screen.getByText(/^Saved at/)).toBeVisible();
  });

  test('says that a listed job has closed since', async () => {
    const app = await renderJobsTab();
    const [firstCard] = await screen.findAllByTestId('job-card');
    app.fakeApi.data.jobs.jobs = [];

    await userEvent.press(firstCard);

    expect(await screen.findByText('This job has closed')).toBeVisible();
  });
});

describe('job sources', () => {
  const findCard = async (provider) => within(await screen.findByTestId(`job-source-${provider}`));

  test.each([
    ['work24', 'Working'],
    ['saramin', 'Not run yet'],
    ['jobaba', 'Off'],
  ])('shows %s as "%s"', async (provider, expectedStatus) => {
    await renderApp({ account: 'moderator', route: ['JobSources'] });

    expect((await findCard(provider)).getByText(expectedStatus)).toBeVisible();
  });

  test('shows the time and the error of a failed run', async () => {
    await renderApp({
      account: 'moderator',
      route: ['JobSources'],
      prepare: ({ fakeApi }) =>
        Object.assign(fakeApi.data.jobs.sources[0].lastRun, {
          startedAt: '2027-01-08T03:01:00Z',
          error: 'API error 002',
          consecutiveFailureCount: 2,
        }),
    });

    const card = await findCard('work24');

    expect(card.getByText('Jan 8, 12:01')).toBeVisible();
    expect(card.getByText('The last 2 runs failed')).toBeVisible();
    expect(card.getByText('API error 002')).toBeVisible();
  });
});

test('the data credits name both origins of the region data and their licenses', async () => {
  await renderApp({ account: 'visitor', route: ['DataCredits'] });

  expect(screen.getByRole('button', { name: /Statistics Korea SGIS/ })).toHaveTextContent(
    /KOGL type 1/,
  );
  expect(screen.getByRole('button', { name: /vuski\/admdongkor/ })).toHaveTextContent(/CC BY 4\.0/);
  expect(screen.getByText(/We reduced the boundaries to center points/)).toBeVisible();
});
