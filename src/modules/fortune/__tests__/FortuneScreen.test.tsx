import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { setClock } from '../../../../tests/support/deviceTime';
import { pressButton, selectRadio } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';
import { storedConsent, storedProfile } from '../services/fortuneStorage';
import { giveConsent, pressAndConfirm, storeFortuneProfile, submitBirthData } from './fortuneSteps';

const openFortune = (options) => renderApp({ route: ['Fortune'], ...options });

async function openForm() {
  const app = await openFortune();
  await giveConsent();
  await screen.findByLabelText('Birth date');
  return app;
}

async function openTab(name, profileOverrides) {
  const app = await openFortune({ prepare: () => storeFortuneProfile(profileOverrides) });
  await selectRadio(name);
  return app;
}

test('the whole flow makes no network request', async () => {
  const app = await renderApp({ route: ['Language'] });
  await screen.findByText('Same as my phone');
  const startupRequestCount = app.requests.length;
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await app.navigate('Fortune');
  await giveConsent();
  await submitBirthData('19831028', '2329');
  await selectRadio('Today');
  await selectRadio('Reading');
  await pressAndConfirm('Delete my birth data');
  await screen.findByLabelText('Birth date');
  await pressAndConfirm('Withdraw consent');
  await screen.findByText('Your chart needs your birth data');

  expect(app.requests.slice(startupRequestCount)).toEqual([]);
  expect(fetchSpy).not.toHaveBeenCalled();
});

describe('consent', () => {
  test('cannot be given until the checkbox is checked', async () => {
    await openFortune();

    expect(await screen.findByRole('button', { name: 'Agree and continue' })).toBeDisabled();
  });

  test('is stored with its time before any profile exists', async () => {
    const startTime = Date.now();

    await openForm();

    expect(Date.parse((await storedConsent.read()).consentAt)).toBeGreaterThanOrEqual(startTime);
    expect(await storedProfile.read()).toBeNull();
  });

  test('can be withdrawn, which erases the profile too', async () => {
    await openTab('Chart');

    await pressAndConfirm('Withdraw consent');

    expect(await screen.findByRole('checkbox', { name: /I agree/ })).not.toBeChecked();
    expect([await storedConsent.read(), await storedProfile.read()]).toEqual([null, null]);
  });
});

test('a failed deletion is reported and the chart stays', async () => {
  await openTab('Chart');
  jest.spyOn(storedProfile, 'remove').mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await pressAndConfirm('Delete my birth data');

  expect(await screen.findByText(/Couldn't change the data/)).toBeOnTheScreen();
  expect(screen.getByTestId('fortune-pillars')).toBeOnTheScreen();
});

describe('without a session', () => {
  test('a phone with no profile asks for sign-in', async () => {
    await openFortune({ account: 'visitor' });

    expect(await screen.findByTestId('sign-in-prompt')).toBeOnTheScreen();
  });

  test('an existing profile is not locked', async () => {
    await openFortune({ account: 'visitor', prepare: () => storeFortuneProfile() });

    expect(await screen.findByTestId('fortune-today')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('names the cause of a missing lunar date and keeps the input', async () => {
    await openForm();
    await selectRadio('Lunar');

    await submitBirthData('20250530', '0900');

    expect(await screen.findByText('Lunar month 5 of 2025 has days 1 to 29.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Birth date')).toHaveDisplayValue('20250530');
  });

  test('clears the error of 02-30 when the calendar changes to lunar', async () => {
    await openForm();
    await submitBirthData('20230230', '0900');
    await screen.findByText('Solar month 2 of 2023 has days 1 to 28.');

    await selectRadio('Lunar');

    expect(screen.queryByText(/has days/)).toBeNull();
  });

  test('converts a date in a leap month', async () => {
    await openForm();
    await selectRadio('Lunar');
    await userEvent.press(screen.getByRole('switch', { name: 'Born in a leap month' }));

    await submitBirthData('20230201', '0900');

    expect(await screen.findByText(/Solar 2023\/3\/22/)).toBeOnTheScreen();
  });

  test('asks before typed input is discarded', async () => {
    const app = await openForm();
    await fireEventAsync.changeText(screen.getByLabelText('Birth date'), '1983');

    await app.goBack();

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('reports a failed write and keeps the input', async () => {
    await openForm();
    jest.spyOn(storedProfile, 'write').mockRejectedValueOnce(new Error('Disk full'));

    await submitBirthData('19831028', '2329');

    expect(await screen.findByText(/Couldn't change the data/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Birth date')).toHaveDisplayValue('19831028');
  });

  test('recomputes the chart after an edit', async () => {
    await openTab('Chart');
    await pressButton('Edit my birth data');

    await fireEventAsync.changeText(screen.getByLabelText('Birth time'), '2330');
    await pressButton('Show my chart');

    expect(await screen.findByRole('button', { name: /Day stem 庚/ })).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  test('explains a ten god on tap', async () => {
    await openTab('Chart');

    await pressButton('Month stem 壬 Im, Water, Direct Wealth');

    expect(await screen.findByText(/steady wages/)).toBeOnTheScreen();
  });

  test('counts the five elements', async () => {
    await openTab('Chart');

    expect(screen.getByTestId('fortune-elements')).toHaveTextContent(
      /Wood1Fire0Earth3Metal0Water4Plenty of Water/,
    );
  });

  test('has six characters and a warning for an unknown time on Ipchun', async () => {
    await openTab('Chart', { birthDate: '2000-02-04', birthTime: null });

    expect(screen.getAllByRole('button', { name: / (stem|branch) / })).toHaveLength(6);
    expect(screen.getByText(/year pillar, month pillar and luck periods depend/)).toBeOnTheScreen();
  });

  test('explains the day boundary', async () => {
    await openTab('Chart');

    await pressButton('How the chart is calculated');

    expect(await screen.findByText('The day changes at 23:30')).toBeOnTheScreen();
  });
});

test("the day pillar's reading comes with the entertainment notice", async () => {
  await openTab('Reading');

  expect(screen.getByText('A winter paddy waiting for spring')).toBeOnTheScreen();
  expect(screen.getByText(/entertainment and reference only/)).toBeOnTheScreen();
});

describe('on 2026-11-09 in Korea', () => {
  beforeEach(() => setClock('2026-11-09T00:00:00+09:00'));

  test("today's fortune is the same after the chart's 23:30 day boundary", async () => {
    setClock('2026-11-09T23:45:00+09:00');

    await openTab('Today');

    expect(screen.getByText('A day for a sharp eye')).toBeOnTheScreen();
  });

  test("today's fortune changes when the app resumes after midnight", async () => {
    AppState.addEventListener.mockClear();
    await openTab('Today');
    expect(screen.getByText('A day for a sharp eye')).toBeOnTheScreen();

    setClock('2026-11-10T00:00:00+09:00');
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));

    expect(await screen.findByText('A day to keep your own pace')).toBeOnTheScreen();
  });

  test('the timeline marks the current luck period', async () => {
    await openTab('Chart');

    expect(screen.getByLabelText('Mu-O (戊午), ages 37–46')).toBeSelected();
  });
});

describe('an unreadable profile', () => {
  const UNREADABLE_TEXT = '{"version":2,"data":{}}';
  const prepare = () => AsyncStorage.setItem('fortune-profile', UNREADABLE_TEXT);

  test('shows an error and is not overwritten', async () => {
    await openFortune({ prepare });

    await pressButton('Retry');

    expect(screen.getByText("Couldn't read your birth data")).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('fortune-profile')).toBe(UNREADABLE_TEXT);
  });

  test('can be erased by withdrawing consent', async () => {
    await openFortune({ prepare });

    await pressAndConfirm('Withdraw consent');

    expect(await screen.findByText('Your chart needs your birth data')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('fortune-profile')).toBeNull();
  });
});

test('a stored date that does not exist is reported as unreadable', async () => {
  await openFortune({ prepare: () => storeFortuneProfile({ birthDate: '1983-02-30' }) });

  expect(await screen.findByText("Couldn't read your birth data")).toBeOnTheScreen();
});
