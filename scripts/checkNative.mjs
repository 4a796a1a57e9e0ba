// The checks of android/ and ios/ that need neither SDK. None of them compiles native code.
import { checkAutolinking, checkCodegen } from './native/checkLinking.mjs';
import {
  checkAndroidResources,
  checkBillingMethods,
  checkXcodeProject,
} from './native/checkReferences.mjs';
import { checkSyntax } from './native/checkSyntax.mjs';

const CHECKS = {
  Syntax: checkSyntax,
  'Xcode project': checkXcodeProject,
  'Android resources': checkAndroidResources,
  'Billing methods': checkBillingMethods,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    console.log(`PASS ${name}: ${await runCheck()}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${error.message}`);
    process.exitCode = 1;
  }
}
