import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { createNetworkError } from '../../../../tests/support/createTestDevice';
import { confirmDialog, pressButton, pressTestId } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

const TITLE = '약관 변경 안내';
const BODY = '3월 1일부터 이용약관이 바뀌어요.';

function renderWithAnnouncement({ ageInDays = 0, ...options }) {
  const createdAt = subDays(new Date(), ageInDays).toISOString();
  return renderApp({
    route: ['Tabs', { screen: 'More' }],
    prepare: ({ fakeApi }) =>
      fakeApi.data.settings.announcements.push({ id: '1', title: TITLE, body: BODY, createdAt }),
    ...options,
  });
}

async function fillForm(body = BODY) {
  const app = await renderApp({ account: 'moderator', route: ['Announcements'] });
  await pressButton('New announcement');
  fireEvent.changeText(screen.getByLabelText('Title'), TITLE);
  fireEvent.changeText(screen.getByLabelText('Text'), body);
  return app;
}

test('a visitor opens a 29-day-old announcement from the top of More', async () => {
  await renderWithAnnouncement({ account: 'visitor', ageInDays: 29 });

  await pressButton('Read announcement');

  expect(await screen.findByText(BODY)).toBeVisible();
});

test('a 30-day-old announcement is only in the list', async () => {
  const app = await renderWithAnnouncement({ ageInDays: 30 });

  await pressTestId('more-announcements');
  await screen.findByText(BODY);
  await app.goBack();

  expect(screen.queryByTestId('announcement-notice')).toBeNull();
});

test('a member can neither publish nor delete', async () => {
  await renderWithAnnouncement({ route: ['Announcements'] });

  await screen.findByText(BODY);

  expect(screen.queryByRole('button', { name: /New announcement|Delete/ })).toBeNull();
});

test('a published announcement appears in the list', async () => {
  await fillForm();

  await pressButton('Publish');

  expect(await screen.findByText(BODY)).toBeVisible();
});

test('a short text is refused at its field', async () => {
  await fillForm('짧아요');

  await pressButton('Publish');

  expect(await screen.findByText('Enter 10 to 5000 characters.')).toBeVisible();
});

test('a retry after a lost response repeats the idempotency key', async () => {
  const app = await fillForm();
  app.intercept = () => Promise.reject(createNetworkError());
  await pressButton('Publish');
  await screen.findByText(/Can't connect/);
  app.intercept = (_request, send) => send();

  await pressButton('Publish');

  await screen.findByText('Announcement published');
  const [first, second] = app.requests.filter(({ route }) => route === 'POST /announcements');
  expect(first.headers['Idempotency-Key']).toEqual(expect.any(String));
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
});

test('a moderator deletes an announcement', async () => {
  await renderWithAnnouncement({ account: 'moderator', route: ['Announcements'] });

  await pressButton(`Delete ${TITLE}`);
  await confirmDialog();

  expect(await screen.findByText('No announcements yet')).toBeVisible();
});
