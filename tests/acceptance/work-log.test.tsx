import { screen } from '@testing-library/react-native';

import { buildEntry } from '@/modules/work-log/__tests__/buildEntry';
import {
  addEntry,
  deleteRow,
  expectTotals,
  openWorkLog,
  pressText,
  TODAY,
} from '@/modules/work-log/__tests__/workLogActions';

import { pressTestId } from '../support/interactions';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

test('acceptance check 6: two April entries total 2 days, 17 h and 255,000 won', async () => {
  await openWorkLog({ server });

  await addEntry({ date: '2027-04-05', hours: '8', pay: '120,000' });
  await addEntry({ date: '2027-04-06', hours: '9', pay: '135,000' });

  expect(screen.getByTestId('work-log-month')).toHaveTextContent('April 2027');
  await expectTotals({ days: '2 days', hours: '17 h', gross: '255,000 won' });
});

// e2e/work-log.spec.ts repeats this check with the swipe gesture.
test('acceptance check 7: Undo returns a deleted entry', async () => {
  const app = await openWorkLog({ server, entries: [buildEntry({ date: TODAY })] });

  await deleteRow(TODAY);
  await screen.findByText('No work logged this month');
  await pressText('Undo');

  expect(await screen.findByTestId(`work-log-entry-${TODAY}`)).toBeOnTheScreen();
  await app.restart();
  await pressTestId('tab-work-log');
  await expectTotals({ days: '1 day', hours: '8 h', gross: '120,000 won' });
});
