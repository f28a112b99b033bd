import { screen } from '@testing-library/react-native';

import { listPresets } from '@/commands/preset-index';

import { createServicesWithPresets, listPresetNames } from '../support/presets';
import {
  advanceTime,
  openTab,
  press,
  renderApp,
  submitField,
} from '../support/render-app';

async function openPresetsTab(presetCount: number) {
  const launched = await renderApp({
    services: await createServicesWithPresets(presetCount),
  });
  await openTab(launched, 'Presets');
  return launched;
}

async function saveCurrent(name: string) {
  await press('Save current');
  await submitField('Preset name', name);
  await advanceTime(1000);
}

async function chooseAction(presetName: string, action: string) {
  await press(`More for ${presetName}`);
  await press(action);
}

test('lists no presets on a fresh install', async () => {
  await openTab(await renderApp(), 'Presets');

  expect(
    screen.getByText('No presets yet — save your current setup.'),
  ).toBeOnTheScreen();
});

test('lists a saved preset with its date and contents', async () => {
  jest.setSystemTime(new Date(2027, 0, 11));
  const markers = [{ id: 'a', x: 0.5, y: 0.5, isCorner: false }];
  await openTab(await renderApp({ setup: { markers } }), 'Presets');

  await saveCurrent(' Night car ');

  expect(screen.getByRole('button', { name: 'Night car' })).toHaveTextContent(
    'Night carJan 11 · 1 marker',
  );
});

test('saves a thumbnail with the preset', async () => {
  const { app } = await openPresetsTab(0);

  await saveCurrent('Night car');

  expect(listPresets(app)[0].thumbnailUri).toMatch(/\/thumbnail\.png$/);
});

test('explains an empty name beside the field', async () => {
  await openPresetsTab(0);

  await saveCurrent('  ');

  expect(
    screen.getByText('Enter a name of 1 to 40 characters.'),
  ).toBeOnTheScreen();
});

test('blocks the 21st preset with a message', async () => {
  await openPresetsTab(20);

  await press('Save current');

  expect(screen.getByText('Delete a preset first')).toBeOnTheScreen();
});

test('loads a preset on a tap', async () => {
  await openPresetsTab(2);

  await press('Scene 1');

  expect(screen.getByTestId('stage')).toHaveStyle({
    backgroundColor: '#000201',
  });
});

test('marks a preset as on stage only until the setup changes', async () => {
  const launched = await openPresetsTab(1);
  expect(screen.getByLabelText('On stage')).toBeOnTheScreen();

  await openTab(launched, 'Color');
  await press('Chroma blue');
  await openTab(launched, 'Presets');

  expect(screen.queryByLabelText('On stage')).toBeNull();
});

test('overwrites on a name clash when asked to', async () => {
  const { app } = await openPresetsTab(2);

  await saveCurrent('scene 1');
  await press('Overwrite');
  await advanceTime(1000);

  expect(listPresets(app).map(({ setup }) => setup.brightness)).toEqual([2, 2]);
});

test('keeps both presets on a name clash after a rename', async () => {
  const { app } = await openPresetsTab(1);

  await saveCurrent('scene 1');
  await press('Rename');
  await submitField('Preset name', 'Scene 1b');
  await advanceTime(1000);

  expect(listPresetNames(app)).toEqual(['Scene 1', 'Scene 1b']);
});

test('overwrites a preset from its row while 20 exist', async () => {
  await openPresetsTab(20);

  await chooseAction('Scene 3', 'Overwrite with current setup');
  await press('Overwrite');
  await advanceTime(1000);

  expect(screen.getByText('Saved “Scene 3”')).toBeOnTheScreen();
});

test('renames a preset', async () => {
  await openPresetsTab(1);

  await chooseAction('Scene 1', 'Rename');
  await submitField('Preset name', 'Hall');

  expect(screen.getByRole('button', { name: 'Hall' })).toBeOnTheScreen();
});

test('explains that a new name is taken', async () => {
  await openPresetsTab(2);

  await chooseAction('Scene 1', 'Rename');
  await submitField('Preset name', 'SCENE 2');

  expect(
    screen.getByText('Another preset already has this name.'),
  ).toBeOnTheScreen();
});

test.each([
  ['Delete', ['Scene 2']],
  ['Cancel', ['Scene 1', 'Scene 2']],
])('asks before deleting, and obeys %s', async (answer, expectedNames) => {
  const { app } = await openPresetsTab(2);

  await chooseAction('Scene 1', 'Delete');
  await press(answer);

  expect(listPresetNames(app)).toEqual(expectedNames);
});

test('restores the setup that a load replaced', async () => {
  const launched = await openPresetsTab(1);
  await openTab(launched, 'Color');
  await submitField('Brightness value', '50');
  await openTab(launched, 'Presets');
  await press('Scene 1');

  await press('Restore');

  expect(screen.getByTestId('stage')).toHaveStyle({
    backgroundColor: '#005920',
  });
});

test('keeps presets through a Reset', async () => {
  const launched = await openPresetsTab(1);

  await openTab(launched, 'Settings');
  await press('Reset to defaults');
  await press('Reset');
  await openTab(launched, 'Presets');

  expect(screen.getByRole('button', { name: 'Scene 1' })).toBeOnTheScreen();
});
