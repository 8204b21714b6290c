const english = require('../../assets/locales/en.json');
const korean = require('../../assets/locales/ko.json');
const { runExpo } = require('./runExpo');

let manifest;
let gradleProperties;
let infoPlist;

const getUsageKeys = (values) =>
  Object.keys(values)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

beforeAll(async () => {
  const { modResults } = JSON.parse(
    await runExpo(['config', '--type', 'introspect', '--json']),
  )._internal;
  manifest = modResults.android.manifest.manifest;
  gradleProperties = modResults.android.gradleProperties;
  infoPlist = modResults.ios.infoPlist;
});

test('Android requests only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
});

test('Android backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("Android's storage limit is raised for the work log", () => {
  expect(gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '64' }),
  );
});

test.each([
  ['English', english],
  ['Korean', korean],
])('every iOS permission has a reason in %s', (_language, locale) => {
  // expo-dev-client adds this key and removes it again in a release build.
  const { NSLocalNetworkUsageDescription, ...releaseInfoPlist } = infoPlist;

  expect(getUsageKeys(locale.ios)).toEqual(getUsageKeys(releaseInfoPlist));
});
