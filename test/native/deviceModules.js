function createKeychainModule() {
  const credentialsByService = new Map();

  return {
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => credentialsByService.get(service) ?? false,
    ),
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, username, password) => {
        credentialsByService.set(service, { username, password });
        return { service, storage: 'keychain' };
      },
    ),
  };
}

/** The modules with little or no state. */
export function createDeviceModules() {
  return {
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    RNBootSplash: { hide: jest.fn().mockResolvedValue() },
    RNCNetInfo: {
      configure() {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
    RNHapticFeedback: { trigger: jest.fn() },
    RNKeychainManager: createKeychainModule(),
    RNSpeech: {
      getConstants: () => ({}),
      speakWithOptions: jest.fn().mockResolvedValue('utterance-1'),
      stop: jest.fn().mockResolvedValue(),
    },
    SourceCode: {
      getConstants: () => ({
        scriptURL: 'http://metro.test:8081/index.bundle?platform=ios',
      }),
    },
  };
}
