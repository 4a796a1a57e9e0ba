import { version as getUuidVersion } from 'uuid';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createDeviceIdentity } from '../deviceIdentity';

function setUpIdentity() {
  const { secureStorage } = createFakeServices();
  return { secureStorage, identity: createDeviceIdentity(secureStorage) };
}

test('stores a version 4 UUID when there is no device ID', async () => {
  const { identity, secureStorage } = setUpIdentity();

  await identity.getDeviceId();

  expect(getUuidVersion(await secureStorage.getDeviceId())).toBe(4);
});

test('gives concurrent first requests the same ID', async () => {
  const { identity } = setUpIdentity();

  const [firstId, secondId] = await Promise.all([
    identity.getDeviceId(),
    identity.getDeviceId(),
  ]);

  expect(secondId).toBe(firstId);
});

test('keeps the stored ID after a failed read', async () => {
  const { identity, secureStorage } = setUpIdentity();
  await secureStorage.setDeviceId('stored-id');
  secureStorage.getDeviceId.mockRejectedValueOnce(new Error('Keychain locked'));

  await expect(identity.getDeviceId()).rejects.toThrow('Keychain locked');

  expect(await identity.getDeviceId()).toBe('stored-id');
});
