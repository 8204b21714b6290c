import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../tests/support/interactions';
import {
  listJobQueries,
  renderJobsTab,
  restartOnJobsTab,
  selectJobRegion,
  waitForJobQuery,
} from '../../../../tests/support/jobs';

const ROUNDED_POSITION = { lat: 37.27, lng: 127 };
const BUSAN = { latitude: 35.11504, longitude: 129.04141 };

async function renderAndPressNearMe(locationState) {
  const app = await renderJobsTab({
    prepare: ({ services }) => Object.assign(services.location, locationState),
  });
  await pressButton('Near me');
  return app;
}

test('the explanation precedes the permission prompt and can be skipped', async () => {
  const app = await renderAndPressNearMe();

  await pressButton('Not now');

  expect(app.services.location.permission).toBe('undetermined');
  expect(screen.getByTestId('jobs-near-me')).not.toBeSelected();
});

test('coordinates are rounded to two decimals before they are sent', async () => {
  const app = await renderAndPressNearMe();

  await pressButton('Continue');

  await waitForJobQuery(app, ROUNDED_POSITION);
});

test('denying the permission hides near me, also after a restart', async () => {
  const app = await renderAndPressNearMe({ shouldGrantPermission: false });

  await pressButton('Continue');

  expect(await screen.findByText('Location is off. Choose a region instead.')).toBeOnTheScreen();
  expect(screen.queryByTestId('jobs-near-me')).toBeNull();
  await restartOnJobsTab(app);
  await screen.findAllByTestId('job-card');
  expect(screen.queryByTestId('jobs-near-me')).toBeNull();
});

test('an unavailable position is reported and changes no filter', async () => {
  const app = await renderAndPressNearMe({ permission: 'granted', coordinates: null });

  expect(await screen.findByText(/Couldn't find your location/)).toBeOnTheScreen();
  expect(listJobQueries(app)).toEqual([{}]);
});

describe('with near me on', () => {
  let app;

  beforeEach(async () => {
    app = await renderAndPressNearMe({ permission: 'granted' });
    await waitForJobQuery(app, ROUNDED_POSITION);
    await screen.findAllByTestId('job-card');
  });

  test('choosing a region replaces the position', async () => {
    await selectJobRegion('Seoul');

    await waitForJobQuery(app, { region: '11000' });
  });

  test('a restart uses the new position', async () => {
    app.services.location.coordinates = BUSAN;

    await restartOnJobsTab(app);

    await waitForJobQuery(app, { lat: 35.12, lng: 129.04 });
  });

  test('returning from a job does not read the position again', async () => {
    const getPermission = jest.spyOn(app.services.location, 'getPermission');
    const getCoordinates = jest.spyOn(app.services.location, 'getCoordinates');
    await userEvent.press(screen.getAllByTestId('job-card')[0]);

    await pressButton('Back');

    await waitFor(() => expect(getPermission).toHaveBeenCalled());
    expect(getCoordinates).not.toHaveBeenCalled();
  });

  test.each([
    ['without a position', null],
    ['at another position', BUSAN],
  ])('a restart offline %s shows the cached list', async (_name, coordinates) => {
    app.services.location.coordinates = coordinates;
    await app.setOnline(false);

    await restartOnJobsTab(app);

    expect(await screen.findByText('Within 30 km, nearest first')).toBeVisible();
  });

  test('withdrawing the permission forgets the position', async () => {
    app.services.location.permission = 'denied';
    app.requests.length = 0;

    await restartOnJobsTab(app);

    await waitFor(() => expect(listJobQueries(app)).toEqual([{}]));
    expect(await AsyncStorage.getItem('jobFilters')).not.toContain('37.27');
  });
});
