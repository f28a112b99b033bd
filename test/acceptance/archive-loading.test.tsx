import { screen } from '@testing-library/react-native';

import { createServicesWithPresets } from '../support/presets';
import { openTab, renderApp } from '../support/render-app';

jest.mock('@/presets/zip', () => {
  throw new Error('zip.js must be evaluated only by an export or an import');
});

test('launches and lists presets without evaluating zip.js', async () => {
  const services = await createServicesWithPresets(1);

  await openTab(await renderApp({ services }), 'Presets');

  expect(screen.getByRole('button', { name: 'Scene 1' })).toBeOnTheScreen();
});
