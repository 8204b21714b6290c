import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry } from './buildEntry';
import { openWorkLog, pressLabel, pressText } from './workLogActions';

const entries = [
  buildEntry({ site: '평택 현장', date: '2026-12-30', payWon: 170_000 }),
  buildEntry({ site: '평택 현장', date: '2027-01-04', payWon: 180_000 }),
  buildEntry({ site: '동탄 센터', date: '2027-01-05', payWon: 110_000 }),
  buildEntry({ site: '동탄 센터', date: '2027-01-06', payWon: 120_000, isPaid: true }),
];

async function openTool(label) {
  const app = await openWorkLog({ entries, month: '2027-01' });
  await pressText(label);
  return app;
}

function expectUnpaidTotal(amount) {
  return waitFor(() =>
    expect(screen.getByTestId('work-log-unpaid-total')).toHaveTextContent(
      `Still owed, before deductions${amount}`,
    ),
  );
}

describe('unpaid wages', () => {
  it('sums a site across months', async () => {
    await openTool('Unpaid');

    expect(await screen.findByTestId('work-log-unpaid-site-평택 현장')).toHaveTextContent(
      /^평택 현장350,000 won/,
    );
    await expectUnpaidTotal('460,000 won');
  });

  it('marks a whole site as paid, with Undo', async () => {
    await openTool('Unpaid');

    await pressText('Mark all as paid');
    await expectUnpaidTotal('110,000 won');
    await pressText('Undo');

    await expectUnpaidTotal('460,000 won');
  });

  it('marks one month as paid', async () => {
    await openTool('Unpaid');

    await pressLabel('Got paid for December 2026');

    await expectUnpaidTotal('290,000 won');
  });

  it('marks one day as paid', async () => {
    await openTool('Unpaid');

    await pressText('December 2026');
    await pressLabel('Got paid for Wed, Dec 30');

    await expectUnpaidTotal('290,000 won');
  });

  it('names an unreadable month that the total leaves out', async () => {
    await AsyncStorage.setItem('work-log:2026-05', '{');

    await openTool('Unpaid');

    expect(await screen.findByText(/Could not read May 2026/)).toBeOnTheScreen();
  });

  it('links to the rights guide', async () => {
    const app = await openTool('Unpaid');

    await pressText('What to do when you are not paid');

    expect(app.getCurrentRoute().name).toBe('LaborRights');
  });
});

describe('statistics', () => {
  it('charts the twelve months that end with the selected one', async () => {
    await openTool('Stats');

    expect(await screen.findByTestId('work-log-income-chart')).toHaveAccessibleName(
      /^February 2026 0 won, .*December 2026 170,000 won, January 2027 410,000 won$/,
    );
  });

  it.each([
    ['January 2027', /동탄 센터230,000 won.*평택 현장180,000 won/],
    ['12 months', /평택 현장350,000 won.*동탄 센터230,000 won/],
  ])('ranks sites by income over %s', async (period, expected) => {
    await openTool('Stats');

    await pressLabel(period);

    expect(screen.getByTestId('work-log-site-totals')).toHaveTextContent(expected);
  });
});

describe('the statement', () => {
  it("shares one site's text without the other sites", async () => {
    const { services } = await openTool('Share');

    await pressText('평택 현장');
    await pressText('Share as text');

    expect(services.files.sharedTexts).toEqual([expect.stringContaining('Gross pay: 180,000 won')]);
    expect(services.files.sharedTexts[0]).not.toContain('동탄');
  });

  it("shares the month's CSV file", async () => {
    const { services } = await openTool('Share');

    await pressText('Share as CSV');

    const [{ fileName, content }] = services.files.sharedFiles;
    expect(fileName).toBe('work-2027-01.csv');
    expect(content.match(/\d{4}-\d\d-\d\d/g)).toEqual(['2027-01-04', '2027-01-05', '2027-01-06']);
  });
});
