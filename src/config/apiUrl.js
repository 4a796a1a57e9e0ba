import { TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

/**
 * `WHORL_API_URL`, which Babel inlines and requires of a release bundle. Without
 * it, a debug build uses the machine that served its bundle.
 */
export function getApiUrl() {
  return (
    process.env.WHORL_API_URL ||
    `http://${getMetroHostname()}:${DEVELOPMENT_API_PORT}`
  );
}

function getMetroHostname() {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  // An iPhone that cannot reach Metro runs an embedded bundle, which has no host.
  return new URL(scriptURL).hostname || 'localhost';
}
