import { captureScreen } from '../support/captureScreen';
import { createDemoOptions } from '../support/demoHistory';
import { expect, test } from '../support/fixtures';
import { createPlusState, openProgress } from '../support/historyStates';

const REPORT_BUTTON_NAME = /^Report for your doctor/;
const OUTCOMES = [
  {
    name: 'progress',
    text: 'Putting it together',
    controls: { stalledCalls: ['pdf.savePdf'] },
  },
  { name: 'success', text: 'Your report is ready' },
  {
    name: 'creation-failed',
    text: 'The report couldn’t be created',
    controls: { failingCalls: ['pdf.savePdf'] },
  },
  {
    name: 'sharing-failed',
    text: 'The report couldn’t be shared',
    controls: { failingCalls: ['sharing.shareFile'] },
  },
];

test('report: choosing', async ({ page, phone }) => {
  await openProgress({ page, phone }, createDemoOptions(), REPORT_BUTTON_NAME);

  await expect(page.getByText('Hair progress report')).toBeVisible();
  await captureScreen(page, 'report-choosing');
});

test('report: nothing to report', async ({ page, phone }) => {
  await openProgress(
    { page, phone },
    { state: createPlusState() },
    REPORT_BUTTON_NAME,
  );

  await expect(
    page.getByText('Nothing to report in this period'),
  ).toBeVisible();
  await captureScreen(page, 'report-empty');
});

for (const { name, text, controls } of OUTCOMES) {
  test(`report: ${name}`, async ({ page, phone }) => {
    await openProgress(
      { page, phone },
      { ...createDemoOptions(), ...controls },
      REPORT_BUTTON_NAME,
    );

    await page.getByRole('button', { name: 'Create report' }).click();

    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `report-${name}`);
  });
}
