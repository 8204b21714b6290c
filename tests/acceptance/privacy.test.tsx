import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { readSession } from '@/lib/session/sessionStorage';
import { giveConsent, submitBirthData } from '@/modules/fortune/__tests__/fortuneSteps';
import { addEntry } from '@/modules/work-log/__tests__/workLogActions';

import { fillReview, sendComment, submitPost } from '../support/community';
import { pressButton, pressTestId } from '../support/interactions';
import { waitForJobQuery } from '../support/jobs';
import { finishSignUp, reachNicknameStep, submitNickname } from '../support/onboarding';
import { renderApp } from '../support/renderApp';
import { setUpPrivateDeployment } from '../support/setUpPrivateDeployment';

const server = setUpPrivateDeployment();

const NICKNAME = 'DawnWorker';
const IP_ADDRESS = '203.0.113.77';
const COORDINATES = { latitude: 35.18432, longitude: 129.07341 };
const KEYWORD = 'unpaidwages';
const WORK_ENTRY = { site: 'Private Depot', pay: '1,873,400' };
const WORK_ENTRY_PATTERN = /private\W*depot|\b1,?873,?400\b/i;
const BIRTH_DATE = '19831028';
const BIRTH_DATE_PATTERN = /\b1983\W?10\W?28\b/;

function addForwardedAddress(device) {
  device.intercept = ({ headers }, send) => {
    headers.set('X-Forwarded-For', IP_ADDRESS);
    return send();
  };
}

function findSearchRequests(app) {
  return app.requests.filter(({ params }) => params?.q === KEYWORD);
}

async function signUp() {
  await reachNicknameStep();
  await submitNickname(NICKNAME);
  await finishSignUp();
}

async function postReviewWithPhoto(app) {
  await pressButton('Write a post');
  await fillReview();
  await pressButton('Add photos');
  await submitPost();
  await screen.findByTestId('post-article');
  await sendComment('Bring gloves');
  await screen.findByText('1 comment');
  await app.goBack();
}

async function searchForKeyword(app, expectedRoute) {
  await fireEventAsync.changeText(await screen.findByRole('searchbox'), KEYWORD);
  await waitFor(() => {
    expect(findSearchRequests(app).map(({ route }) => route)).toContain(expectedRoute);
  });
}

async function searchPosts(app) {
  await app.navigate('Search');
  await searchForKeyword(app, 'GET /posts');
  await app.goBack();
}

async function searchNearbyJobs(app) {
  app.services.location.coordinates = COORDINATES;
  await pressTestId('tab-jobs');
  await pressButton('Near me');
  await pressButton('Continue');
  await waitForJobQuery(app, expect.objectContaining({ lat: expect.any(Number) }));
  await searchForKeyword(app, 'GET /jobs');
}

async function logWork() {
  await pressTestId('tab-work-log');
  await addEntry(WORK_ENTRY);
}

async function createBirthChart() {
  await pressTestId('tab-more');
  await pressTestId('more-fortune');
  await giveConsent();
  await submitBirthData(BIRTH_DATE, '2329');
  await screen.findByTestId('fortune-pillars');
}

/** Successful requests log nothing, so the searches are repeated while their SQL fails. */
async function repeatSearchesWithServerErrors(app) {
  for (const table of ['posts', 'sites', 'job_listings']) {
    await server.runSql(`ALTER TABLE ${table} RENAME TO renamed_${table}`);
  }
  for (const { route, params, headers } of findSearchRequests(app)) {
    await server.http.get(route.replace('GET ', ''), { params, headers, validateStatus: null });
  }
}

/** The lookbehind keeps a latitude from matching the seconds of a timestamp. */
function toLiteralPattern(value) {
  return new RegExp(`(?<!\\d:?)${String(value).replaceAll('.', '\\.')}`, 'i');
}

function findMatchingLines(text, patterns) {
  return text.split('\n').filter((line) => patterns.some((pattern) => pattern.test(line)));
}

test('a full run leaves no private value in the database, Redis or any log', async () => {
  const app = await renderApp({ server, account: 'newUser', prepare: addForwardedAddress });

  await signUp();
  await postReviewWithPhoto(app);
  await logWork();
  await createBirthChart();
  await app.restart();
  await searchPosts(app);
  await searchNearbyJobs(app);
  await screen.unmountAsync();
  await repeatSearchesWithServerErrors(app);

  const { accessToken, recoveryCode } = await readSession(app.services.secureStorage);
  const { lat, lng } = findSearchRequests(app).at(-1).params;
  const privatePatterns = [
    ...[IP_ADDRESS, KEYWORD, accessToken, recoveryCode, lat, lng].map(toLiteralPattern),
    WORK_ENTRY_PATTERN,
    BIRTH_DATE_PATTERN,
  ];
  const [dump, redisCommands, logs] = [
    await server.dumpDatabase(),
    server.getRedisCommands(),
    server.readLogs(),
  ];
  expect(dump).toContain(NICKNAME);
  expect(redisCommands).toContain('register_member');
  expect(logs).toMatch(/Exception on \/posts.*Exception on \/jobs/s);
  expect(findMatchingLines([dump, redisCommands, logs].join('\n'), privatePatterns)).toEqual([]);
});
