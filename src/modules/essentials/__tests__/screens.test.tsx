import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { FakeApiError } from '../../../../dev/fake-api/responses';
import { createNetworkError } from '../../../../tests/support/createTestDevice';
import {
  confirmDialog,
  getRequestBodies,
  pressButton,
} from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

const COMMISSION_NOTICE = 'Harupum receives a commission when you buy through these links.';
const BOOTS = '가벼운 4인치 안전화';
const INSOLES = '충격 흡수 쿠션 깔창';

describe('for a member', () => {
  test('the category grid and the item list both disclose the commission', async () => {
    await renderApp({ route: ['Essentials'] });
    expect(screen.getByText(COMMISSION_NOTICE)).toBeVisible();

    await pressButton('Safety shoes');

    await screen.findByText(BOOTS);
    expect(screen.getByText(COMMISSION_NOTICE)).toBeVisible();
  });

  test('an item opens its affiliate link', async () => {
    await renderApp({ route: ['EssentialItems', { category: 'shoes' }] });

    await pressButton(`${BOOTS}, Opens external store`);

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/shoes/1');
  });

  test('a browser failure shows a message', async () => {
    openBrowserAsync.mockRejectedValueOnce(new Error('No matching activity'));
    await renderApp({ route: ['EssentialItems', { category: 'shoes' }] });

    await pressButton(`${BOOTS}, Opens external store`);

    expect(await screen.findByText(/Couldn't open the page/)).toBeOnTheScreen();
  });

  test('a category without items shows the empty state', async () => {
    await renderApp({ route: ['EssentialItems', { category: 'summer' }] });

    expect(await screen.findByText('No items here yet')).toBeVisible();
  });
});

test('a visitor is asked to sign in', async () => {
  await renderApp({ account: 'visitor', route: ['Essentials'] });

  expect(await screen.findByTestId('sign-in-prompt')).toBeVisible();
});

describe('for a moderator', () => {
  const renderList = () => renderApp({ account: 'moderator', route: ['ManageEssentials'] });

  async function fillNewItem(link = 'https://example.com/new') {
    await pressButton('Add item');
    await pressButton('Choose photo');
    await screen.findByText('Change photo');
    fireEvent.changeText(screen.getByLabelText('Name'), '방수 안전화');
    fireEvent.changeText(screen.getByLabelText('Affiliate link'), link);
  }

  test('a new item is listed and its local photo is deleted', async () => {
    const app = await renderList();
    await fillNewItem();

    await pressButton('Save');

    expect(await screen.findByText('방수 안전화')).toBeVisible();
    expect(app.services.photos.storedNames.size).toBe(0);
  });

  test('an empty form shows an error at each field', async () => {
    await renderList();
    await pressButton('Add item');

    await pressButton('Save');

    expect(await screen.findByText('Choose a photo of the item.')).toBeVisible();
    expect(screen.getByText('Enter 2 to 60 characters.')).toBeVisible();
    expect(screen.getByText('Enter the https:// link and nothing else.')).toBeVisible();
  });

  test('an http link is refused', async () => {
    await renderList();
    await fillNewItem('http://example.com/new');

    await pressButton('Save');

    expect(await screen.findByText('Enter the https:// link and nothing else.')).toBeVisible();
  });

  test('a refusal by the server keeps the input', async () => {
    const app = await renderList();
    app.fakeApi.routes['POST /essentials'] = () => {
      throw new FakeApiError(422, 'contact_details_detected', {
        name: ['Remove contact details.'],
      });
    };
    await fillNewItem();

    await pressButton('Save');

    expect(await screen.findByText('Remove contact details.')).toBeVisible();
    expect(screen.getByDisplayValue('방수 안전화')).toBeVisible();
  });

  test('a retry repeats the idempotency key', async () => {
    const app = await renderList();
    await fillNewItem();
    app.intercept = ({ route }, send) =>
      route === 'POST /essentials' ? Promise.reject(createNetworkError()) : send();
    await pressButton('Save');
    await screen.findByText(/Can't connect/);
    app.intercept = (_request, send) => send();

    await pressButton('Save');

    await screen.findByText('방수 안전화');
    const [first, second] = app.requests.filter(({ route }) => route === 'POST /essentials');
    expect(first.headers['Idempotency-Key']).toEqual(expect.any(String));
    expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
  });

  test('an edit without a new photo uploads nothing', async () => {
    const app = await renderList();
    await pressButton(`Edit ${BOOTS}`);
    fireEvent.changeText(screen.getByLabelText('Name'), '새 이름');

    await pressButton('Save');

    expect(await screen.findByText('새 이름')).toBeVisible();
    expect(getRequestBodies(app, 'POST /images')).toEqual([]);
  });

  test('leaving a changed form asks first', async () => {
    await renderList();
    await fillNewItem();

    await pressButton('Back');

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('moving the first item down makes the second one first', async () => {
    await renderList();

    await pressButton(`Move ${BOOTS} down`);

    await waitFor(() => expect(screen.getByLabelText(`Move ${INSOLES} up`)).toBeDisabled());
  });

  test('an item is deleted after confirmation', async () => {
    await renderList();

    await pressButton(`Delete ${BOOTS}`);
    await confirmDialog();

    await waitFor(() => expect(screen.queryByText(BOOTS)).not.toBeOnTheScreen());
  });
});
