import { act, screen } from '@testing-library/react-native';

import { FakeExternalFile } from '../fakes/fake-media-picker';
import { createFakeServices } from '../fakes/fake-services';
import { createArchiveFile } from '../support/presets';
import { openTab, renderApp } from '../support/render-app';

async function launchWithPendingFile() {
  const services = createFakeServices();
  const file = new FakeExternalFile('Night.gspreset', new Uint8Array(1));
  services.incomingFiles.pendingFiles.push(file);
  return { ...(await renderApp({ services })), file };
}

describe('a preset file whose import was postponed', () => {
  test('does not open the Menu at launch', async () => {
    await launchWithPendingFile();

    expect(screen.queryByTestId('menu')).toBeNull();
  });

  test('is offered in the Presets tab', async () => {
    await openTab(await launchWithPendingFile(), 'Presets');

    expect(
      screen.getByText('“Night.gspreset” is ready to import.'),
    ).toBeOnTheScreen();
  });

  test('is offered after a newly opened file', async () => {
    const { services } = await launchWithPendingFile();

    await act(async () => services.incomingFiles.openFile(createArchiveFile()));

    expect(
      screen.getByText('“Scene 12.gspreset” is ready to import.'),
    ).toBeOnTheScreen();
  });

  test('is offered once when it is opened as well', async () => {
    const { app, services, file } = await launchWithPendingFile();

    await act(async () => services.incomingFiles.openFile(file));

    expect(app.stores.incomingFiles.getState().files).toEqual([file]);
  });
});
