import assert from 'node:assert/strict';
import path from 'node:path';
import xcode from 'xcode';
import { parseXml } from './checkSyntax.mjs';
import { listMatches, listProjectFiles, readText } from './projectFiles.mjs';

const XCODE_PROJECT_PATH = 'ios/Whorl.xcodeproj/project.pbxproj';
const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

const BILLING_MODULES = [
  {
    adapterPath: 'src/services/billing/createAppStoreBilling.js',
    modulePath: 'ios/Whorl/AppStoreBilling.swift',
    methodPattern: /@objc\((\w+):/g,
  },
  {
    adapterPath: 'src/services/billing/createAppStoreBilling.js',
    modulePath: 'ios/Whorl/AppStoreBillingModule.m',
    methodPattern: /RCT_EXTERN_METHOD\((\w+):/g,
  },
  {
    adapterPath: 'src/services/billing/createPlayBilling.js',
    modulePath: `${ANDROID_SOURCE_DIRECTORY}/java/app/whorl/tracker/billing/PlayBillingModule.kt`,
    methodPattern: /@ReactMethod\s+fun (\w+)\(.*Promise\)/g,
  },
];

/** The target compiles exactly the sources on disk, and has the version of package.json. */
export function checkXcodeProject() {
  const project = xcode.project(XCODE_PROJECT_PATH).parseSync();
  const { files } = project.pbxSourcesBuildPhaseObj(
    project.getFirstTarget().uuid,
  );
  const compiledPaths = files.map(({ value }) => {
    const { fileRef } = project.pbxBuildFileSection()[value];
    return `ios/${project.pbxFileReferenceSection()[fileRef].path}`;
  });
  const sourcePaths = listProjectFiles('ios').filter(filePath =>
    /\.(swift|m)$/.test(filePath),
  );

  assert.deepEqual(compiledPaths.sort(), sourcePaths.sort());
  assert.deepEqual(
    listMatches(XCODE_PROJECT_PATH, /MARKETING_VERSION = (.+);/g),
    [JSON.parse(readText('package.json')).version],
  );
  return `${compiledPaths.length} sources`;
}

function listDefinedResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  return [...parseXml(filePath).getElementsByTagName('*')].map(
    element => `${element.tagName}/${element.getAttribute('name')}`,
  );
}

/** Every `@type/name` in the manifest and the resources is defined. */
export function checkAndroidResources() {
  const definedResources = listProjectFiles(
    `${ANDROID_SOURCE_DIRECTORY}/res`,
  ).flatMap(listDefinedResources);
  const references = listProjectFiles(ANDROID_SOURCE_DIRECTORY)
    .filter(filePath => filePath.endsWith('.xml'))
    // AppCompat defines the `abc_` resources.
    .flatMap(filePath => listMatches(filePath, /@(\w+\/(?!abc_)\w+)/g));

  assert.deepEqual(
    references.filter(reference => !definedResources.includes(reference)),
    [],
  );
  return `${references.length} references`;
}

/** Each native billing module exports exactly the methods that its adapter calls. */
export function checkBillingMethods() {
  for (const { adapterPath, modulePath, methodPattern } of BILLING_MODULES) {
    assert.deepEqual(
      listMatches(modulePath, methodPattern),
      listMatches(adapterPath, /Billing\.(\w+)\(/g),
    );
  }
  return `${BILLING_MODULES.length} files`;
}
