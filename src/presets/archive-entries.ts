import type { FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';

import type { FileReader } from '@/services/file-storage';

import { UnreadablePresetError } from './errors';
import { MANIFEST_FILE_NAME } from './schema';
import { RandomAccessReader, ZipReader } from './zip';

const MAX_ENTRY_COUNT = 10_000;

/** Matches preset.json at the top level or in one wrapping directory. */
const MANIFEST_NAME_PATTERN = /^(?!__MACOSX\/)([^/]+\/)?preset\.json$/;

export interface ArchiveEntries {
  manifest: FileEntry;
  /** `path` is relative to the directory that holds preset.json. */
  findEntry(path: string): FileEntry | undefined;
}

/** Undoes what other zip tools do to a name. */
function normalizeEntryName(name: string): string {
  return name.normalize('NFC').replace(/\\/g, '/').replace(/^\.\//, '');
}

async function listFileEntries(
  reader: FileReader,
): Promise<Map<string, FileEntry>> {
  // macOS writes UTF-8 names without setting the flag that declares them.
  const archive = new ZipReader(new RandomAccessReader(reader), {
    filenameEncoding: 'utf-8',
  });
  const entries = new Map<string, FileEntry>();
  let entryCount = 0;
  for await (const entry of archive.getEntriesGenerator()) {
    entryCount += 1;
    if (entryCount > MAX_ENTRY_COUNT) {
      throw new RangeError(`entry count must be at most ${MAX_ENTRY_COUNT}`);
    }
    const name = normalizeEntryName(entry.filename);
    if (/^(\/|[a-z]:\/)|(^|\/)\.\.(\/|$)/i.test(name)) {
      throw new Error(`entry name leaves the archive's directory: ${name}`);
    }
    if (!entry.directory) {
      entries.set(name, entry);
    }
  }
  return entries;
}

/** Reads the central directory. Rejects with UnreadablePresetError. */
export async function readArchiveEntries(
  reader: FileReader,
): Promise<ArchiveEntries> {
  const entries = await listFileEntries(reader).catch((cause: unknown) => {
    throw new UnreadablePresetError('file is not a valid archive', { cause });
  });
  const manifests = [...entries].filter(([name]) =>
    MANIFEST_NAME_PATTERN.test(name),
  );
  const [firstManifest] = manifests;
  if (!firstManifest || manifests.length > 1) {
    throw new UnreadablePresetError(
      `expected 1 ${MANIFEST_FILE_NAME}, found ${manifests.length}`,
    );
  }
  const [manifestName, manifest] = firstManifest;
  const prefix = manifestName.slice(0, -MANIFEST_FILE_NAME.length);
  return {
    manifest,
    findEntry: path => entries.get(prefix + normalizeEntryName(path)),
  };
}

/**
 * Streams `entry` to `writeChunk`, checking its CRC and declared size. Rejects
 * with what `writeChunk` throws, and otherwise with UnreadablePresetError.
 */
export async function readEntry(
  entry: FileEntry,
  writeChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  let writeError: unknown;
  const output = new WritableStream<Uint8Array>({
    write: chunk =>
      writeChunk(chunk).catch((error: unknown) => {
        writeError = error;
        throw error;
      }),
  });
  try {
    await entry.getData(output, { checkSignature: true, preventClose: true });
  } catch (cause) {
    throw (
      writeError ??
      new UnreadablePresetError(`entry is corrupt: ${entry.filename}`, {
        cause,
      })
    );
  }
}
