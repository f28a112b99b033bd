import type { AppInstance } from '@/commands/app-instance';
import { showActionsDialog, showOptionsDialog } from '@/commands/dialogs';
import type { ImportOutcome, RefusedFile } from '@/commands/media-import';
import { formatByteCount } from '@/components/app/format';
import { MAX_IMAGE_PIXEL_COUNT } from '@/media/media-type';
import type { PickSource } from '@/services/media-picker';

const MAX_LISTED_FILE_COUNT = 4;

type ImportCommand = (source: PickSource) => Promise<ImportOutcome>;

/** Explains why nothing was picked. Resolves to whether to open the file picker. */
async function askToUseFiles(
  app: AppInstance,
  reason: 'permission_denied' | 'pick_failed',
): Promise<boolean> {
  const { t } = app.i18n;
  const answer = await showActionsDialog(app, {
    icon: 'images-outline',
    title: t(`media.pickErrors.${reason}.title`),
    message: t(`media.pickErrors.${reason}.message`),
    actions: [
      { id: 'files', label: t('media.chooseFile'), variant: 'primary' },
    ],
  });
  return answer !== null;
}

function describeRefusal(
  { i18n }: AppInstance,
  { name, failure }: RefusedFile,
): string {
  if (failure.reason === 'storage_full') {
    const size = formatByteCount(failure.shortfallByteCount, i18n.language);
    return i18n.t('media.importErrors.storage_full.message', { name, size });
  }
  return i18n.t(`media.importErrors.${failure.reason}.message`, {
    name,
    megapixels: MAX_IMAGE_PIXEL_COUNT / 1e6,
  });
}

/** Names each refused file and its cause. Resolves to whether to pick again. */
async function reportRefusedFiles(
  app: AppInstance,
  refusedFiles: RefusedFile[],
): Promise<boolean> {
  const [firstFile] = refusedFiles;
  if (!firstFile) {
    return false;
  }
  const { t } = app.i18n;
  const paragraphs = refusedFiles
    .slice(0, MAX_LISTED_FILE_COUNT)
    .map(file => describeRefusal(app, file));
  if (refusedFiles.length > MAX_LISTED_FILE_COUNT) {
    paragraphs.push(t('media.refusedTotal', { total: refusedFiles.length }));
  }
  const answer = await showActionsDialog(app, {
    icon: 'alert-circle-outline',
    title:
      refusedFiles.length === 1
        ? t(`media.importErrors.${firstFile.failure.reason}.title`)
        : t('media.refusedSeveral'),
    message: paragraphs.join('\n\n'),
    actions: [
      { id: 'retry', label: t('media.chooseAnother'), variant: 'primary' },
    ],
  });
  return answer !== null;
}

/** Runs an import, explains what went wrong and offers another attempt. */
export async function runImport(
  app: AppInstance,
  source: PickSource,
  importFrom: ImportCommand,
): Promise<void> {
  const outcome = await importFrom(source);
  if (outcome.status === 'finished') {
    if (await reportRefusedFiles(app, outcome.refusedFiles)) {
      await runImport(app, source, importFrom);
    }
  } else if (
    outcome.status !== 'cancelled' &&
    (await askToUseFiles(app, outcome.status))
  ) {
    await runImport(app, 'files', importFrom);
  }
}

export async function askSourceAndImport(
  app: AppInstance,
  title: string,
  importFrom: ImportCommand,
): Promise<void> {
  const { t } = app.i18n;
  const source = await showOptionsDialog<PickSource>(app, {
    title,
    options: [
      { id: 'library', label: t('media.library'), icon: 'images-outline' },
      { id: 'files', label: t('media.files'), icon: 'folder-outline' },
    ],
  });
  if (source) {
    await runImport(app, source, importFrom);
  }
}

export async function confirmAndRemove(
  app: AppInstance,
  { title, label }: { title: string; label: string },
  removeMedia: () => Promise<void>,
): Promise<void> {
  const answer = await showActionsDialog(app, {
    icon: 'trash-outline',
    title,
    message: app.i18n.t('media.removalNote'),
    actions: [{ id: 'remove', label, variant: 'danger' }],
  });
  if (answer) {
    await removeMedia();
  }
}
