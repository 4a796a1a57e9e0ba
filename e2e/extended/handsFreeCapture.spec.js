import { createScan, createState } from '../../test/factories';
import { createCapturingScan, LAST_WEEK } from '../../test/scanFactories';
import { expect, test } from '../support/fixtures';
import { getButton, pressButtons } from '../support/interactions';
import { captureZones, getZoneResult } from '../support/scanSteps';

async function listSpokenTexts(phone) {
  const { calls } = await phone.getActivity();
  return calls
    .filter(call => call.name === 'speech.speak')
    .map(call => call.text);
}

test.describe('hands-free capture', { tag: '@extended' }, () => {
  test.beforeEach(async ({ page, phone }) => {
    const scans = [
      createScan({ localDate: '2026-12-25' }),
      createScan({ localDate: LAST_WEEK }),
      createCapturingScan(),
    ];
    await phone.openApp({ state: createState({ hasPlus: true, scans }) });
    await pressButtons(
      page,
      'Start scan',
      'Timer: off',
      'Flip to the back camera',
      'Overlay: Last photo',
    );
  });

  test('a tap anywhere photographs the crown after a spoken countdown', async ({
    page,
    phone,
  }) => {
    await expect(getButton(page, 'Take photo')).toBeEnabled();

    await page.mouse.click(100, 250);

    await expect
      .poll(() => listSpokenTexts(phone))
      .toEqual(['3', '2', '1', 'Photo taken']);
    await expect(page.getByText('Does it line up?')).toBeVisible();
    await pressButtons(page, 'Use photo');
    await captureZones(page, ['temples']);
    await expect(getZoneResult(page, 'crown')).toContainText('+4 Improving');
  });

  test('the timer, lens and overlay are remembered after a restart', async ({
    page,
    phone,
  }) => {
    await expect
      .poll(() => phone.callService('stateStorage.getMany', ['settings']))
      .toEqual({ settings: expect.stringContaining('baseline') });

    await phone.restartApp();
    await pressButtons(page, 'Continue scan');

    await expect(getButton(page, 'Timer: 3 seconds')).toBeVisible();
    await expect(getButton(page, 'Flip to the front camera')).toBeVisible();
    await expect(getButton(page, 'Overlay: Baseline')).toBeVisible();
  });
});
