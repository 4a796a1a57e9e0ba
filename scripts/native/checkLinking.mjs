import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { readText } from './projectFiles.mjs';

const CODEGEN_DIRECTORY = path.resolve('out/codegen');
const PLATFORMS = ['android', 'ios'];

const readPackageJson = directory =>
  JSON.parse(readText(`${directory}/package.json`));

function runReactNative(...args) {
  return execFileSync('node_modules/.bin/react-native', args, {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function listNativeLibraries() {
  return Object.keys(readPackageJson('.').dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(fileName =>
        fileName.endsWith('.podspec'),
      ),
  );
}

export function checkAutolinking() {
  const { dependencies, project } = JSON.parse(runReactNative('config'));
  const names = listNativeLibraries();
  for (const platform of PLATFORMS) {
    assert(project[platform], `The CLI finds no ${platform} project.`);
    for (const name of names) {
      assert(
        dependencies[name]?.platforms[platform],
        `${name} is not linked on ${platform}.`,
      );
    }
  }
  return `${names.length} libraries on both platforms`;
}

export function checkCodegen() {
  const specNames = listNativeLibraries()
    .map(name => readPackageJson(`node_modules/${name}`).codegenConfig?.name)
    .filter(Boolean);

  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  for (const platform of PLATFORMS) {
    const directory = `${CODEGEN_DIRECTORY}/${platform}`;
    runReactNative(
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${directory}`,
    );
    const outputPaths = readdirSync(directory, { recursive: true });
    for (const specName of specNames) {
      assert(
        outputPaths.some(outputPath => outputPath.includes(specName)),
        `Codegen wrote nothing for ${specName} on ${platform}.`,
      );
    }
  }
  return `${specNames.length} specs on both platforms`;
}
