import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { renderJobsTab, restartOnJobsTab, selectJobRegion } from '../support/jobs';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

beforeAll(() =>
  server.runPython('-m', 'flask', '--app', 'dev.app:create_development_app', 'jobs', 'sync'),
);

async function fetchAllJobs(cursor) {
  const { data: page } = await server.http.get('/jobs', { params: { cursor, limit: 50 } });
  return page.nextCursor ? [...page.items, ...(await fetchAllJobs(page.nextCursor))] : page.items;
}

async function expectListedJobs(expectedJobs) {
  await waitFor(() => expect(screen.getAllByTestId('job-card')).toHaveLength(expectedJobs.length));
  screen.getAllByTestId('job-card').forEach((card, index) => {
    expect(within(card).getByText(expectedJobs[index].title)).toBeVisible();
    expect(within(card).getByText('Logistics')).toBeVisible();
    expect(within(card).getByText(/^Icheon-si, Gyeonggi/)).toBeVisible();
  });
}

test('acceptance check 8: Logistics and a city list only those jobs, also in airplane mode', async () => {
  const expectedJobs = (await fetchAllJobs()).filter(
    (job) => job.industry === 'logistics' && job.region.includes('경기 이천시'),
  );
  const app = await renderJobsTab({ server });

  await userEvent.press(await screen.findByRole('radio', { name: 'Logistics' }));
  await selectJobRegion('Gyeonggi', 'Icheon-si');

  await expectListedJobs(expectedJobs);
  expect(screen.queryByText(/^Saved at/)).toBeNull();

  await app.setOnline(false);
  await restartOnJobsTab(app);

  await expectListedJobs(expectedJobs);
  expect(screen.getByText(/^Saved at \w{3} \d{1,2}, \d{2}:\d{2}$/)).toBeVisible();
});

test('near me starts with the jobs in the nearest city', async () => {
  await renderJobsTab({ server });

  await pressButton('Near me');
  await pressButton('Continue');

  await screen.findByText('Within 30 km, nearest first');
  const [firstCard] = await screen.findAllByTestId('job-card');
  expect(within(firstCard).getByText(/^Suwon-si, Gyeonggi.* about 2 km$/)).toBeVisible();
});
