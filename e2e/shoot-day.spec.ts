import { PNG } from 'pngjs';

import { packMessage } from '../test/osc/packets';
import { findFreeUdpPort, openUdpController } from '../test/osc/udp-controller';
import { shareFileByButton } from './support/export';
import { pickOverlays } from './support/media';
import {
  exportArchive,
  importArchive,
  reinstallApp,
  saveCurrentSetup,
} from './support/presets';
import { readPngPixel, type Preview } from './support/preview';
import { expect, test } from './support/test';

const SCENES = [
  { name: 'Kitchen', swatch: 'Chroma green', expectedColor: '#00B140' },
  { name: 'Reflections', swatch: '18% gray', expectedColor: '#767676' },
  { name: 'Nuit à Paris', swatch: 'Chroma blue', expectedColor: '#0047BB' },
];

async function saveScenes(preview: Preview): Promise<void> {
  await preview.openTab('markers');
  await preview.tap('Corner markers');
  await preview.openTab('overlays');
  await pickOverlays(preview, 'call-button.png');
  await preview.page.getByTestId('overlay').waitFor();
  for (const { name, swatch } of SCENES) {
    await preview.openTab('color');
    await preview.tap(swatch);
    await preview.openTab('presets');
    await saveCurrentSetup(preview, name);
  }
}

async function cueScenes(preview: Preview): Promise<void> {
  const controller = await openUdpController();
  const listenPort = await findFreeUdpPort();
  await preview.openTab('remote');
  await preview.submitField('Listen port', String(listenPort));
  await preview.tap('Remote control');
  await preview.page.getByText('Listening for OSC').waitFor();
  await preview.closeMenu();
  for (const { name, expectedColor } of SCENES) {
    controller.send(packMessage('/preset/load', 's', name), listenPort);
    await preview.expectPixel({ x: 195, y: 780 }, expectedColor);
  }
  await controller.close();
}

test('a new user saves three scenes, cues them, moves one and exports its plate', async ({
  preview,
}) => {
  test.slow();
  await preview.launch();
  await saveScenes(preview);
  await cueScenes(preview);
  await preview.openTab('presets');
  const archive = await exportArchive(preview, 'Nuit à Paris');

  await reinstallApp(preview);
  await preview.openTab('presets');
  await importArchive(preview, archive);
  await preview.tap('Nuit à Paris');
  await preview.openTab('export');
  await preview.tap('HD');
  const plate = PNG.sync.read(await shareFileByButton(preview, 'Export'));

  expect({
    backdrop: readPngPixel(plate, { x: 960, y: 20 }),
    cornerMarker: readPngPixel(plate, { x: 122, y: 122 }),
    overlay: readPngPixel(plate, { x: 960, y: 460 }),
  }).toEqual({
    backdrop: '#0047BB',
    cornerMarker: '#FFFFFF',
    overlay: '#F04438',
  });
});
