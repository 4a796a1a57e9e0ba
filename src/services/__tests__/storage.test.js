import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { NativeModules } from 'react-native';
import '../../../test/native/installNativeModules';
import { createSecureStorage as createSecureStandIn } from '../../../dev/services/createSecureStorage';
import { createStateStorage as createStateStandIn } from '../../../dev/services/createStateStorage';
import { createSecureStorage } from '../createSecureStorage';
import { createStateStorage } from '../createStateStorage';

const { RNKeychainManager } = NativeModules;

function createLocalStorage() {
  const items = new Map();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
  };
}

async function listStoredRows() {
  const database = createAsyncStorage('whorl');
  return Object.values(await database.getMany(await database.getAllKeys()));
}

describe.each([
  ['adapter', createStateStorage],
  ['stand-in', () => createStateStandIn({ storage: createLocalStorage() })],
])('StateStorage contract: %s', (_name, createStorage) => {
  test('reads null for an absent key', async () => {
    expect(await createStorage().getMany(['scans'])).toEqual({ scans: null });
  });

  test.each(['', '1', '{"note":"Haircut 💇 today"}'])(
    'replaces a longer value with %p',
    async value => {
      const storage = createStorage();
      await storage.setMany({ scans: 'x'.repeat(100) });

      await storage.setMany({ scans: value });

      expect(await storage.getMany(['scans'])).toEqual({ scans: value });
    },
  );

  test('keeps the keys that a write omits', async () => {
    const storage = createStorage();
    await storage.setMany({ scans: 'a', settings: 'b' });

    await storage.setMany({ settings: 'c' });

    expect(await storage.getMany(['scans', 'settings'])).toEqual({
      scans: 'a',
      settings: 'c',
    });
  });
});

test("stores 8 MB in rows below Android's 2 MB limit", async () => {
  await createStateStorage().setMany({ scans: 'x'.repeat(8_000_000) });

  const rows = await listStoredRows();
  expect(Math.max(...rows.map(row => row.length))).toBe(1_000_000);
});

test('does not split a surrogate pair between rows', async () => {
  await createStateStorage().setMany({ scans: 'a💇💇' });

  expect((await listStoredRows()).filter(Boolean)).toEqual(['a', '💇', '💇']);
});

describe.each([
  ['adapter', createSecureStorage],
  ['stand-in', () => createSecureStandIn({ storage: createLocalStorage() })],
])('SecureStorage contract: %s', (_name, createStorage) => {
  test('has no device ID at first', async () => {
    expect(await createStorage().getDeviceId()).toBeNull();
  });

  test('reads the latest device ID', async () => {
    const storage = createStorage();

    await storage.setDeviceId('first');
    await storage.setDeviceId('second');

    expect(await storage.getDeviceId()).toBe('second');
  });
});

test('binds the device ID to this phone without authentication', async () => {
  await createSecureStorage().setDeviceId('first');

  const [options] =
    RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('does not report an unreadable device ID as absent', async () => {
  RNKeychainManager.getGenericPasswordForOptions.mockRejectedValue(
    new Error('Locked'),
  );

  await expect(createSecureStorage().getDeviceId()).rejects.toThrow('Locked');
});

test('rejects when the keychain declines a write', async () => {
  RNKeychainManager.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(createSecureStorage().setDeviceId('first')).rejects.toThrow(
    'setGenericPassword failed',
  );
});
