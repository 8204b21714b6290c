// Phones hold these values, so never edit them: a new format adds its own and migrates these.
// The work log and the write queue have the same kind of test beside their code.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { readLanguagePreference } from '@/lib/i18n';
import { readSession } from '@/lib/session/sessionStorage';
import { createDraftStorage } from '@/modules/community/services/draftStorage';
import { storedConsent, storedProfile } from '@/modules/fortune/services/fortuneStorage';

import { createFakeSecureStorage } from '../../dev/services/createFakeDeviceServices';
import { renderApp } from '../../tests/support/renderApp';

function storeVersion1(key, data, storage = AsyncStorage) {
  return storage.setItem(key, JSON.stringify({ version: 1, data }));
}

describe('device storage version 1', () => {
  test('the session opens', async () => {
    const secureStorage = createFakeSecureStorage();
    const session = {
      accessToken: 'access-token',
      recoveryCode: '7K2M-9QXD-4TBW-H6RC',
      accountKey: 'account-key',
      member: { nickname: '새벽첫차', role: 'member', status: 'active', suspendedUntil: null },
    };
    await storeVersion1('session', session, secureStorage);

    expect(await readSession(secureStorage)).toMatchObject(session);
  });

  test('a post draft opens', async () => {
    const draft = {
      board: 'review',
      title: '야간 후기',
      body: '쉬는 시간은 지켜요.',
      siteName: '동탄1센터',
      industry: 'logistics',
      rating: 4,
      paidOnTime: true,
      breaksKept: true,
      safetyGearProvided: false,
      mealProvided: null,
      shuttleProvided: null,
      payWon: '15만',
      images: [],
      photoNames: ['photo.jpg'],
    };
    await storeVersion1('postDraft:account-key', draft);

    expect(await createDraftStorage('account-key').read()).toMatchObject(draft);
  });

  test('the fortune consent opens', async () => {
    const consent = { consentAt: '2027-01-05T00:30:00.000Z' };
    await storeVersion1('fortune-consent', consent);

    expect(await storedConsent.read()).toMatchObject(consent);
  });

  test('the fortune profile opens', async () => {
    const profile = {
      birthDate: '1988-12-18',
      birthTime: '05:30',
      calendar: 'lunar',
      isLeapMonth: false,
      gender: 'female',
    };
    await storeVersion1('fortune-profile', profile);

    expect(await storedProfile.read()).toMatchObject(profile);
  });

  test('the language opens', async () => {
    await storeVersion1('language', 'ko');

    expect(await readLanguagePreference()).toBe('ko');
  });

  test('the job filters open', async () => {
    await storeVersion1('jobFilters', {
      keyword: '상하차',
      industry: 'logistics',
      regionCode: null,
      coordinates: null,
      isDailyPayOnly: true,
    });

    await renderApp({ route: ['Tabs', { screen: 'Jobs' }] });

    expect(await screen.findByDisplayValue('상하차')).toBeOnTheScreen();
  });
});
