import { screen, userEvent } from '@testing-library/react-native';

import {
  giveConsent,
  pressAndConfirm,
  readAllStorage,
  submitBirthData,
} from '@/modules/fortune/__tests__/fortuneSteps';

import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const BIRTH_DATA_PATTERN = /1983-?10-?28|birthDate|birthTime|gender|stemIndex|己丑/;

async function openMore() {
  const app = await renderApp({ server });
  await userEvent.press(await screen.findByTestId('tab-more'));
  return app;
}

async function createChart() {
  await userEvent.press(await screen.findByTestId('more-fortune'));
  await giveConsent();
  await submitBirthData('19831028', '2329');
  await screen.findByTestId('fortune-pillars');
}

test('acceptance check 10: consent comes first, then the chart, and deletion returns to the input screen', async () => {
  await openMore();

  await userEvent.press(await screen.findByTestId('more-fortune'));
  expect(await screen.findByText('Your chart needs your birth data')).toBeOnTheScreen();

  await giveConsent();
  await submitBirthData('19831028', '2329');
  expect(await screen.findByTestId('fortune-pillars')).toHaveTextContent(
    /乙.*己.*壬.*癸.*亥.*丑.*戌.*亥/,
  );

  await pressAndConfirm('Delete my birth data');
  expect(await screen.findByLabelText('Birth date')).toHaveDisplayValue('');
});

test('after deletion no storage key holds birth data', async () => {
  await openMore();
  await createChart();
  expect(JSON.stringify(await readAllStorage())).toMatch(BIRTH_DATA_PATTERN);

  await pressAndConfirm('Delete my birth data');
  await screen.findByLabelText('Birth date');

  expect(JSON.stringify(await readAllStorage())).not.toMatch(BIRTH_DATA_PATTERN);
});

test("after a restart the section opens on today's fortune", async () => {
  const app = await openMore();
  await createChart();

  await app.restart();
  await app.navigate('Fortune');

  expect(await screen.findByTestId('fortune-today')).toBeOnTheScreen();
});
