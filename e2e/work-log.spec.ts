import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { workLog as english } from '../src/lib/i18n/translations/en/work-log';
import { workLog as korean } from '../src/lib/i18n/translations/ko/work-log';
import { getKoreaDate } from '../src/lib/korea-time';
import { buildEntry } from '../src/modules/work-log/__tests__/buildEntry';
import { addMonths, getMonthOfDate } from '../src/modules/work-log/services/months';
import { expect, test } from './support/fixtures';

const TODAY = getKoreaDate(Date.now());
const CURRENT_MONTH = getMonthOfDate(TODAY);

async function openWorkLog(openApp, workEntries, options = {}) {
  const page = await openApp({ workEntries, ...options });
  await page.getByTestId('tab-work-log').click();
  return page;
}

async function swipeLeft(locator, distance) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();
  const startX = x + width * 0.75;
  await mouse.move(startX, y + height / 2);
  await mouse.down();
  await mouse.move(startX - distance, y + height / 2, { steps: 20 });
  await mouse.up();
}

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('acceptance check 7: a swipe deletes an entry and Undo returns it', async ({ openApp }) => {
  const page = await openWorkLog(openApp, [buildEntry({ date: TODAY })]);
  const row = page.getByTestId(`work-log-entry-${TODAY}`);

  await swipeLeft(row, 200);
  await expect(row).toHaveCount(0);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toBeVisible();
  await expect(page.getByTestId('work-log-total-gross')).toContainText('120,000 won');
});

test('a short swipe neither deletes nor opens an entry', async ({ openApp }) => {
  const page = await openWorkLog(openApp, [buildEntry({ date: TODAY })]);
  const row = page.getByTestId(`work-log-entry-${TODAY}`);
  const { x } = await row.boundingBox();

  await swipeLeft(row, 50);

  await expect.poll(async () => (await row.boundingBox()).x).toBeCloseTo(x);
  await expect(page.getByTestId('work-log-form')).toHaveCount(0);
});

test('swiping the calendar shows the next month', async ({ openApp }) => {
  const page = await openWorkLog(openApp, []);

  await swipeLeft(page.getByTestId('work-log-calendar'), 200);

  await expect(page.getByTestId(`work-log-day-${addMonths(CURRENT_MONTH, 1)}-01`)).toBeVisible();
});

test('a day typed key by key in Korean survives a reload', async ({ openApp }) => {
  const page = await openWorkLog(openApp, [], { language: 'ko' });
  const getField = (name) => page.getByRole('textbox', { name, exact: true });

  await clickButton(page, korean.addEntry);
  await getField(korean.form.site).pressSequentially('평택 현장');
  await getField(korean.form.hours).pressSequentially('１２시간 반');
  await page.getByRole('radio', { name: korean.form.payModes.manDays }).click();
  await getField(korean.form.dayRate).pressSequentially('15만5천');
  await getField(korean.form.manDays).clear();
  await getField(korean.form.manDays).pressSequentially('1,5');
  await clickButton(page, '저장');
  await expect(page.getByText(korean.entry.saved)).toBeVisible();
  await page.reload();
  await page.getByTestId('tab-work-log').click();

  await expect(page.getByTestId(`work-log-entry-${TODAY}`)).toContainText(
    '평택 현장232,500원12시간 30분 · 1.5공수',
  );
});

test('a backup saved with a byte order mark and CRLF restores on another phone', async ({
  openApp,
}) => {
  const oldPhone = await openWorkLog(openApp, [buildEntry({ date: TODAY })]);
  await oldPhone.getByTestId('work-log-open-backup').click();
  const download = oldPhone.waitForEvent('download');
  await clickButton(oldPhone, english.backup.exportAction);
  const backupText = readFileSync(await (await download).path(), 'utf8');

  const newPhone = await openWorkLog(openApp, []);
  await newPhone.getByTestId('work-log-open-backup').click();
  const fileChooser = newPhone.waitForEvent('filechooser');
  await clickButton(newPhone, english.backup.pickFile);
  await (
    await fileChooser
  ).setFiles({
    name: 'backup.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(`\uFEFF${backupText}\r\n`),
  });
  await clickButton(newPhone, 'Add 1 entry');
  await clickButton(newPhone, 'Back');

  await expect(newPhone.getByTestId(`work-log-entry-${TODAY}`)).toContainText(
    '예시물류 동탄1센터120,000 won',
  );
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Asia/Seoul', 'Pacific/Kiritimati']) {
  test(`an edited entry keeps its date in ${timezoneId}`, async ({ openApp }) => {
    const date = `${CURRENT_MONTH}-01`;
    const page = await openWorkLog(openApp, [buildEntry({ date })], { timezoneId });
    const row = page.getByTestId(`work-log-entry-${date}`);

    await row.click();
    await page.getByLabel('Hours worked').fill('9');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(row).toContainText(/^\w+, \w+ 1\D.*9 h/);
    await expect(page.getByTestId(`work-log-day-${date}`)).toContainText('120k');
  });
}
