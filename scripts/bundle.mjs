// Builds the release bundles into out/bundle/ and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'out/bundle';
// RFC 2606 reserves this domain, so the bundle can reach no server.
const EXAMPLE_API_URL = 'https://api.whorl.example';
const DEVELOPMENT_SOURCE = /^(dev|test|e2e)\/|^src\/(.+\/)?__tests__\//;
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function buildBundle(platform, apiUrl) {
  const directory = `${OUTPUT_DIRECTORY}/${platform}`;
  const bundlePath = `${directory}/index.bundle`;
  mkdirSync(directory, { recursive: true });
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in Gradle and Xcode builds, where Hermes does the optimising.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${directory}`,
      ...process.argv.slice(2),
    ],
    { stdio: 'inherit', env: { ...process.env, WHORL_API_URL: apiUrl } },
  );
  return bundlePath;
}

function checkBundle(bundlePath, apiUrl) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}.`);
  }
  if (!readFileSync(bundlePath, 'utf8').includes(apiUrl)) {
    throw new Error(`${bundlePath} does not contain the address ${apiUrl}.`);
  }
}

function compileBundle(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    HERMESC,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`Compiled ${bytecodePath} (${megabytes} MB).`);
}

const releaseApiUrl = process.env.WHORL_API_URL || EXAMPLE_API_URL;
if (releaseApiUrl === EXAMPLE_API_URL) {
  console.log(
    `WHORL_API_URL is not set. Using ${EXAMPLE_API_URL}, so these bundles are for checking only.`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle(platform, releaseApiUrl);
  checkBundle(bundlePath, releaseApiUrl);
  compileBundle(bundlePath);
}
