import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { selectPickerOption } from './picker';
import { renderApp } from './renderApp';

const JOBS_ROUTE = ['Tabs', { screen: 'Jobs' }];

export function renderJobsTab(options) {
  return renderApp({ account: 'visitor', route: JOBS_ROUTE, ...options });
}

export async function restartOnJobsTab(app) {
  await app.restart();
  await app.navigate(...JOBS_ROUTE);
}

export async function selectJobRegion(province, city) {
  await userEvent.press(await screen.findByTestId('jobs-region'));
  await selectPickerOption('Province', province);
  if (city) await selectPickerOption('City', city);
  await userEvent.press(screen.getByRole('button', { name: 'Show jobs' }));
}

export function listJobQueries(app) {
  return app.requests.filter(({ route }) => route === 'GET /jobs').map(({ params }) => params);
}

export function waitForJobQuery(app, expectedQuery) {
  return waitFor(() => expect(listJobQueries(app).at(-1)).toEqual(expectedQuery));
}
