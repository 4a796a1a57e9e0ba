import { createScan, createState } from '../../test/factories';
import { startErase } from '../support/dataSteps';
import { expect, test } from '../support/fixtures';

test(
  'erases the photos on the server, replaces the device ID and returns to onboarding',
  { tag: '@acceptance' },
  async ({ page, phone, standInServer, deviceId }) => {
    await phone.openApp({
      state: createState({ scans: [createScan({ status: 'pending' })] }),
    });
    await expect.poll(() => standInServer.listObjects()).toHaveLength(3);

    await startErase(page);

    await expect(
      page.getByRole('button', { name: 'Get started' }),
    ).toBeVisible();
    expect(await standInServer.listObjects()).toEqual([]);
    expect(await phone.callService('files.listPaths', 'photos')).toEqual([]);
    expect([null, deviceId]).not.toContain(
      await phone.callService('secureStorage.getDeviceId'),
    );
  },
);
