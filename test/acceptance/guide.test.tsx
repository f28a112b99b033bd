import { screen } from '@testing-library/react-native';

import { LANGUAGE_LOADERS } from '@/locales/languages';
import { OSC_COMMANDS } from '@/osc/address-table';

import { createFakeServices } from '../fakes/fake-services';
import { seedStore } from '../support/launch-app';
import { advanceTime, openTab, press, renderApp } from '../support/render-app';

function createGermanDevice() {
  const services = createFakeServices();
  services.localization.getLanguageTags = () => ['sv-SE', 'de-AT'];
  return services;
}

async function openGuide(services = createFakeServices(), tabName = 'Guide') {
  const launched = await renderApp({ services });
  await openTab(launched, tabName);
  return launched;
}

async function chooseLanguage(name: string) {
  await press('Language');
  await press(name);
}

function expectTab(name: string) {
  expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
}

function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

test.each([
  ['Quick start', 'Before you roll'],
  ['Color for the camera', 'Green, blue or gray'],
  ['Tracking markers', 'Make them trackable'],
  ['Images and video', 'Images'],
  ['Presets and export', 'Touch log'],
  ['Remote control', 'Commands'],
  ['Keys and gestures', 'Blind typing'],
])('opens the page %s', async (title, expectedHeading) => {
  await openGuide();

  await press(title);

  expectHeading(expectedHeading);
});

test('lists every OSC command', async () => {
  await openGuide();

  await press('Remote control');

  expect(
    OSC_COMMANDS.filter(
      ({ address }) => screen.queryAllByText(address).length === 0,
    ),
  ).toEqual([]);
});

test('goes on from one page to the next', async () => {
  await openGuide();
  await press('Quick start');

  await press('Color for the camera');

  expectHeading('How bright');
});

test('goes back from a page to the contents', async () => {
  await openGuide();
  await press('Quick start');

  await press('Back to contents');

  expect(screen.getByRole('button', { name: 'Language' })).toBeOnTheScreen();
});

test('starts in the first supported language of the device', async () => {
  await openGuide(createGermanDevice(), 'Anleitung');

  expectTab('Farbe');
});

test('falls back to English for a string that a language lacks', async () => {
  jest.spyOn(LANGUAGE_LOADERS.de, 'loadStrings').mockReturnValueOnce({});

  await openGuide(createGermanDevice());

  expectTab('Markers');
});

test('follows the device when the stored language is unknown', async () => {
  const services = createGermanDevice();
  seedStore(services, 'preferences', { language: 'tlh' });

  await openGuide(services, 'Anleitung');

  expectTab('Farbe');
});

test('changes the whole interface when a language is chosen', async () => {
  await openGuide();

  await chooseLanguage('Deutsch');

  expectTab('Farbe');
});

test('marks the chosen language', async () => {
  await openGuide();

  await chooseLanguage('Deutsch');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Deutsch',
  );
});

test('shows the pages in the chosen language', async () => {
  await openGuide();
  await chooseLanguage('Deutsch');
  await press('Zurück zum Inhalt');

  await press('Schnellstart');

  expectHeading('Vor dem Dreh');
});

test('keeps the chosen language after a relaunch', async () => {
  const launched = await openGuide();
  await chooseLanguage('Deutsch');
  await advanceTime(300);

  await openGuide(launched.forceQuit(), 'Anleitung');

  expectTab('Farbe');
});

test('returns to the device language', async () => {
  await openGuide(createGermanDevice(), 'Anleitung');
  await press('Sprache');
  await press('English');

  await press('Device language');

  expectTab('Farbe');
});
