import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../../tests/support/renderApp';
import { storeFortuneProfile } from './fortuneSteps';

const mockLoadedModules = [];

function mockRecordLoad(moduleName) {
  mockLoadedModules.push(moduleName);
  return jest.requireActual(moduleName);
}

jest.mock('manseryeok', () => mockRecordLoad('manseryeok'));
jest.mock('../readings/en', () => mockRecordLoad('../readings/en'));
jest.mock('../readings/ko', () => mockRecordLoad('../readings/ko'));

test('the library and the readings are evaluated only when the section opens', async () => {
  const app = await renderApp({ prepare: () => storeFortuneProfile(), route: ['Privacy'] });
  await screen.findByText('Saved');
  await app.goBack();
  await userEvent.press(screen.getByTestId('tab-more'));
  expect(mockLoadedModules).toEqual([]);

  await userEvent.press(await screen.findByTestId('more-fortune'));

  expect(await screen.findByTestId('fortune-today')).toBeOnTheScreen();
  expect(mockLoadedModules.sort()).toEqual(['../readings/en', '../readings/ko', 'manseryeok']);
});
