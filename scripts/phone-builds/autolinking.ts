import assert from 'node:assert/strict';
import path from 'node:path';

import { PROJECT_ROOT, readAutolinkingResult } from './expo-cli';

const LOCAL_MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules');

interface AppleModule {
  pods: { podspecDir: string }[];
  modules: { class: string }[];
  appDelegateSubscribers: string[];
  reactDelegateHandlers: string[];
}

interface AndroidProject {
  sourceDir: string;
  modules: { classifier: string }[];
  packages: string[];
}

interface ReactNativeConfig {
  dependencies: Record<
    string,
    { platforms: { android?: { sourceDir: string } | null } }
  >;
}

function getAndroidProjects(): AndroidProject[] {
  return readAutolinkingResult<{ modules: { projects?: AndroidProject[] }[] }>(
    'resolve',
    'android',
  ).modules.flatMap(linkedModule => linkedModule.projects ?? []);
}

/** The Gradle project directory of each Expo module and React Native library. */
export function getAndroidSourceDirectories(): string[] {
  const { dependencies } = readAutolinkingResult<ReactNativeConfig>(
    'react-native-config',
    'android',
  );
  const libraries = Object.values(dependencies).flatMap(
    library => library.platforms.android ?? [],
  );
  return [...getAndroidProjects(), ...libraries].map(
    project => project.sourceDir,
  );
}

function checkAppleAutolinking(): void {
  const { modules } = readAutolinkingResult<{ modules: AppleModule[] }>(
    'resolve',
    'apple',
  );
  const localClassNames = modules
    .filter(({ pods }) =>
      pods[0]?.podspecDir.startsWith(LOCAL_MODULE_DIRECTORY),
    )
    .flatMap(linkedModule => [
      ...linkedModule.modules.map(entry => entry.class),
      ...linkedModule.appDelegateSubscribers,
    ]);
  assert.deepEqual(localClassNames.sort(), [
    'BackupExclusionSubscriber',
    'HardwareInputModule',
    'ScreenStateModule',
  ]);
  // Another handler could supply the root view controller instead.
  assert.deepEqual(
    modules.flatMap(linkedModule => linkedModule.reactDelegateHandlers),
    ['HardwareInputReactDelegateHandler'],
  );
}

function checkAndroidAutolinking(): void {
  const localClassNames = getAndroidProjects()
    .filter(project => project.sourceDir.startsWith(LOCAL_MODULE_DIRECTORY))
    .flatMap(project => [
      ...project.modules.map(entry => entry.classifier),
      ...project.packages,
    ]);
  assert.deepEqual(localClassNames.sort(), [
    'app.keyplate.hardwareinput.HardwareInputModule',
    'app.keyplate.hardwareinput.HardwareInputPackage',
    'app.keyplate.hardwareinput.ScreenStateModule',
    'app.keyplate.seconddisplay.SecondDisplayModule',
  ]);
}

export function checkAutolinking(): void {
  checkAppleAutolinking();
  checkAndroidAutolinking();
}
