import { createState } from '../../test/factories';
import { createSecondWeekState } from '../../test/scanFactories';
import { expect, test } from '../support/fixtures';
import { dragAcross } from '../support/gestures';
import { getButton, getHeading, pressButtons } from '../support/interactions';
import { captureZones, getZoneResult, readScores } from '../support/scanSteps';

test.describe('scans', { tag: '@acceptance' }, () => {
  test('a first scan is a baseline with three scores and no deltas', async ({
    page,
    phone,
  }) => {
    await phone.openApp({ state: createState() });

    await pressButtons(page, 'Start scan', 'Open camera');
    await captureZones(page);

    expect(await readScores(page)).toEqual([62, 54, 58]);
    await expect(getHeading(page, 'Your baseline is set')).toBeVisible();
    await expect(
      page.getByText(/Improving|Holding steady|Losing ground/),
    ).toHaveCount(0);
  });

  test('after a crown score of 50, 54 is improving and 48 is steady', async ({
    page,
    phone,
    standInServer,
  }) => {
    for (const [crown, expectedLabel] of [
      [54, '+4 Improving'],
      [48, '−2 Holding steady'],
    ]) {
      await standInServer.setSwitches({ scores: { crown } });
      await phone.openApp({ state: createSecondWeekState() });

      await pressButtons(page, 'Start scan');
      await captureZones(page);

      await expect(getZoneResult(page, 'crown')).toContainText(expectedLabel);
    }
  });

  test('the previous hairline photo overlays the camera and follows its slider', async ({
    page,
    phone,
  }) => {
    await phone.openApp({ state: createSecondWeekState() });
    await pressButtons(page, 'Start scan');
    const overlay = page.getByRole('img', { name: 'Earlier hairline photo' });
    await expect(overlay).toBeVisible();
    await expect(overlay).toHaveCSS('opacity', '0.35');

    await dragAcross(
      page.getByRole('slider', { name: 'Overlay opacity' }),
      0.35,
      1.05,
    );

    await expect(overlay).toHaveCSS('opacity', '1');
  });

  test('a scan taken offline is pending, then completes on reconnection', async ({
    page,
    phone,
  }) => {
    await phone.openApp({ state: createState(), isOffline: true });
    await pressButtons(page, 'Start scan', 'Open camera');
    await captureZones(page);
    await expect(getHeading(page, 'Saved and waiting to send')).toBeVisible();

    await phone.setControls({ isOffline: false });

    await expect(page.getByText('your scores are ready')).toBeVisible();
    expect(await readScores(page)).toEqual([62, 54, 58]);
  });

  test('malformed output offers Retry, then Delete after 3 attempts', async ({
    page,
    phone,
    standInServer,
  }) => {
    await standInServer.setSwitches({ isMalformed: true });
    await phone.openApp({ state: createSecondWeekState() });
    await pressButtons(page, 'Start scan');
    await captureZones(page);

    for (const attempt of [1, 2]) {
      await expect(page.getByText(`Attempt ${attempt} of 3`)).toBeVisible();
      await pressButtons(page, 'Retry');
    }

    await expect(getButton(page, 'Delete scan')).toBeVisible();
    await expect(getButton(page, 'Retry')).toBeHidden();
  });

  test('a denied camera shows the explanation and a settings button', async ({
    page,
    phone,
  }) => {
    await phone.openApp({ state: createState(), cameraPermission: 'denied' });

    await pressButtons(page, 'Start scan', 'Open settings');

    await expect(getHeading(page, 'Camera access is off')).toBeVisible();
    const { calls } = await phone.getActivity();
    expect(calls.map(call => call.name)).toContain('systemSettings.open');
  });
});
