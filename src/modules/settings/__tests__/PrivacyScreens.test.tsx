import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { storeFortuneProfile } from '@/modules/fortune/__tests__/fortuneSteps';
import { buildEntry } from '@/modules/work-log/__tests__/buildEntry';
import { storeEntries } from '@/modules/work-log/__tests__/storeEntries';

import { createNetworkError } from '../../../../tests/support/createTestDevice';
import { renderApp } from '../../../../tests/support/renderApp';
import { LEGAL_DOCUMENTS } from '../documents';

const OPERATOR_CONTACT = 'operator@harupum.example';

describe('the privacy screen', () => {
  test('counts what is stored on this phone', async () => {
    await renderApp({
      route: ['Privacy'],
      prepare: () =>
        Promise.all([storeEntries([buildEntry(), buildEntry()]), storeFortuneProfile()]),
    });

    await waitFor(() =>
      expect(screen.getByTestId('privacy-work-log')).toHaveTextContent(/2 items/),
    );
    expect(screen.getByTestId('privacy-birth-data')).toHaveTextContent(/Saved/);
    expect(screen.getByTestId('privacy-unsent')).toHaveTextContent(/None/);
  });

  test("shows a visitor the operator's contact and the takedown procedure", async () => {
    await renderApp({ account: 'visitor', route: ['Privacy'] });

    expect(await screen.findByText(OPERATOR_CONTACT)).toBeOnTheScreen();
    expect(screen.getByText(/hidden for at most 30 days/)).toBeOnTheScreen();
  });

  test('says so if the operator has published no contact', async () => {
    await renderApp({
      route: ['Privacy'],
      prepare: (app) => Object.assign(app.fakeApi.data.settings.operator, { contact: null }),
    });

    expect(await screen.findByText(/has not published a contact/)).toBeOnTheScreen();
  });
});

describe('the legal documents', () => {
  test.each(['terms', 'privacy'])('%s has the same structure in both languages', (document) => {
    const countParagraphs = (sections) => sections.map(({ paragraphs }) => paragraphs.length);
    const { en, ko } = LEGAL_DOCUMENTS[document];

    expect(countParagraphs(ko)).toEqual(countParagraphs(en));
  });

  test.each([
    ['en', [/lies between the parties/, /at most 30 days/, /Apple, Google.* are not sponsors/]],
    ['ko', [/책임은 당사자 사이에/, /최대 30일/, /Apple, Google.*후원사가 아니/]],
  ])(
    'the %s terms cover hiring, takedowns and the draw before sign-up',
    async (language, clauses) => {
      await renderApp({
        account: 'newUser',
        language,
        route: ['LegalDocument', { document: 'terms' }],
      });
      await screen.findByText(OPERATOR_CONTACT);

      clauses.forEach((clause) => expect(screen.getByText(clause)).toBeOnTheScreen());
    },
  );

  test('the policy is readable without the server, and Retry loads the contact', async () => {
    const app = await renderApp();
    app.intercept = () => Promise.reject(createNetworkError());
    await app.navigate('LegalDocument', { document: 'privacy' });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByText(/How long we keep it/)).toBeOnTheScreen();

    app.intercept = (_request, send) => send();
    await userEvent.press(retryButton);

    expect(await screen.findByText(OPERATOR_CONTACT)).toBeOnTheScreen();
  });
});
