/** Checks what can be known about the phone builds without a vendor SDK. */
import { checkAutolinking } from './phone-builds/autolinking';
import { checkBundles } from './phone-builds/bundles';
import { checkNativeSyntax } from './phone-builds/native-syntax';
import {
  checkAndroidConfig,
  checkIosConfig,
} from './phone-builds/platform-config';

const CHECKS: Record<string, () => void | Promise<void>> = {
  'Swift and Kotlin syntax': checkNativeSyntax,
  Autolinking: checkAutolinking,
  'iOS configuration': checkIosConfig,
  'Android configuration': checkAndroidConfig,
  'Hermes bundles': checkBundles,
};

async function runChecks(): Promise<void> {
  for (const [name, check] of Object.entries(CHECKS)) {
    try {
      await check();
      console.log(`PASS ${name}`);
    } catch (error) {
      console.error(`FAIL ${name}\n`, error);
      process.exitCode = 1;
    }
  }
}

void runChecks();
