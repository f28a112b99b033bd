import { Linking, Platform } from 'react-native';

import type { ExternalFile } from '@/services/file-storage';

import { createNativeIncomingFiles } from './incoming-files';

const INBOX_URL = 'file:///app/Documents/Inbox/Scene%2012.gspreset';

const mockExistingUris = new Set<string>();

jest.mock('expo-file-system', () => {
  class File {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get name() {
      return decodeURIComponent(this.uri.split('/').at(-1) ?? '');
    }
    get exists() {
      return [...mockExistingUris].some(uri => uri.startsWith(this.uri));
    }
    delete() {
      mockExistingUris.delete(this.uri);
    }
    list() {
      return [...mockExistingUris]
        .filter(uri => uri.startsWith(`${this.uri}/`))
        .map(uri => new File(uri));
    }
  }
  const Paths = {
    document: 'file:///app/Documents',
    cache: 'file:///app/Cache',
  };
  return { File, Directory: File, Paths };
});

/** `earlyEventUrl` arrives before the launch URL resolves. */
async function subscribeToFiles(
  launchUrl: string | null,
  earlyEventUrl?: string,
) {
  const files: ExternalFile[] = [];
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  createNativeIncomingFiles().subscribeToFiles(file => files.push(file));
  if (earlyEventUrl) {
    emitUrl(earlyEventUrl);
  }
  await new Promise(resolve => setImmediate(resolve));
  return files;
}

function emitUrl(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
}

beforeEach(() => mockExistingUris.clear());
afterEach(() => jest.restoreAllMocks());

it('reports the file that launched the app', async () => {
  expect(await subscribeToFiles(INBOX_URL)).toMatchObject([
    { name: 'Scene 12.gspreset' },
  ]);
});

it('reports the launch file once when it also arrives as an event', async () => {
  expect(await subscribeToFiles(INBOX_URL, INBOX_URL)).toHaveLength(1);
});

it('reports a file opened while the app runs', async () => {
  const files = await subscribeToFiles(null);

  emitUrl('content://mail/attachments/Night.gspreset');

  expect(files).toMatchObject([{ name: 'Night.gspreset' }]);
});

it('ignores a link that is not a file', async () => {
  expect(await subscribeToFiles('keyplate://open')).toEqual([]);
});

it('deletes the iOS inbox copy on release', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockExistingUris.add(INBOX_URL);
  const [file] = await subscribeToFiles(INBOX_URL);

  await file?.release();

  expect([...mockExistingUris]).toEqual([]);
});

it('never deletes an Android original', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockExistingUris.add('file:///sdcard/Inbox/a.gspreset');
  const [file] = await subscribeToFiles('file:///sdcard/Inbox/a.gspreset');

  await file?.release();

  expect([...mockExistingUris]).toEqual(['file:///sdcard/Inbox/a.gspreset']);
});

describe('a file left in the iOS inbox', () => {
  const PENDING_URL = 'file:///app/Documents/Inbox/Night.gspreset';

  async function subscribeWithPendingFile() {
    const listener = jest.fn();
    mockExistingUris.add(INBOX_URL).add(PENDING_URL);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(INBOX_URL);
    createNativeIncomingFiles().subscribeToFiles(listener);
    await new Promise(resolve => setImmediate(resolve));
    return listener;
  }

  it('survives a launch', async () => {
    await subscribeWithPendingFile();

    expect([...mockExistingUris]).toEqual([INBOX_URL, PENDING_URL]);
  });

  it('is reported as pending', async () => {
    const listener = await subscribeWithPendingFile();

    expect(listener.mock.calls).toMatchObject([
      [{ name: 'Scene 12.gspreset' }, 'opened'],
      [{ name: 'Night.gspreset' }, 'pending'],
    ]);
  });

  it('is deleted on release', async () => {
    const listener = await subscribeWithPendingFile();

    await listener.mock.lastCall[0].release();

    expect([...mockExistingUris]).toEqual([INBOX_URL]);
  });

  it('is reported as the same object when its URL arrives late', async () => {
    const listener = await subscribeWithPendingFile();
    const [pendingFile] = listener.mock.lastCall;

    emitUrl('file:///private/app/Documents/Inbox/Night.gspreset');

    expect(listener.mock.lastCall[0]).toBe(pendingFile);
  });
});
