/** What the Presets tab's controls do: dialogs, a command, then its outcome. */
import type { AppInstance } from '@/commands/app-instance';
import { runCue } from '@/commands/cue';
import { showActionsDialog, showOptionsDialog } from '@/commands/dialogs';
import { deletePreset, renamePreset } from '@/commands/edit-preset';
import { loadPreset } from '@/commands/load-preset';
import { exportPreset, importPreset } from '@/commands/preset-archives';
import { isPresetLimitReached } from '@/commands/preset-index';
import type { PresetResult } from '@/commands/preset-result';
import { savePreset } from '@/commands/save-preset';
import { showToast } from '@/commands/toasts';
import type { Preset } from '@/presets/schema';
import type { ExternalFile } from '@/services/file-storage';

import {
  promptForName,
  promptForNewName,
  resolveNameClash,
  showPresetFailure,
  warnOfUnsupportedVideo,
} from './preset-dialogs';

/** With a zip type, Android recipients append .zip to the file's name. */
const ARCHIVE_MIME_TYPE = 'application/octet-stream';

async function reportResult(
  app: AppInstance,
  result: PresetResult,
  successKey?: 'presets.saved' | 'presets.imported',
): Promise<void> {
  if (result.status !== 'ok') {
    await showPresetFailure(app, result);
  } else if (successKey) {
    const text = app.i18n.t(successKey, { name: result.preset.name });
    showToast(app, { tone: 'success', text });
  }
}

export async function requestSave(app: AppInstance): Promise<void> {
  if (isPresetLimitReached(app)) {
    return showPresetFailure(app, { status: 'limit_reached' });
  }
  const name = await promptForName(app, '');
  const target = name !== null && (await resolveNameClash(app, name));
  if (target) {
    await reportResult(app, await savePreset(app, target), 'presets.saved');
  }
}

async function importFile(
  app: AppInstance,
  file: ExternalFile,
): Promise<PresetResult['status']> {
  const result = await importPreset(app, file, name =>
    resolveNameClash(app, name),
  );
  void reportResult(app, result, 'presets.imported');
  if (result.status === 'ok') {
    void warnOfUnsupportedVideo(app, result.preset);
  }
  return result.status;
}

/** The system clears a picker's copy, and the next launch an inbox copy. */
function releaseFile(file: ExternalFile): Promise<void> {
  return file.release().catch(() => {});
}

export async function requestImport(app: AppInstance): Promise<void> {
  if (isPresetLimitReached(app)) {
    return showPresetFailure(app, { status: 'limit_reached' });
  }
  const pick = await app.services.mediaPicker
    .pickFiles({ source: 'files' })
    .catch(() => showPresetFailure(app, { status: 'failed' }));
  if (pick?.status === 'picked') {
    const [file] = pick.files;
    await importFile(app, file);
    await releaseFile(file);
  }
}

export function discardIncomingFile(
  app: AppInstance,
  file: ExternalFile,
): Promise<void> {
  app.stores.incomingFiles.setState(({ files }) => ({
    files: files.filter(otherFile => otherFile !== file),
  }));
  return releaseFile(file);
}

/** The offer stays while another try could succeed: AirDrop leaves no original. */
export async function importIncomingFile(
  app: AppInstance,
  file: ExternalFile,
): Promise<void> {
  const status = await importFile(app, file);
  if (['ok', 'unreadable', 'newer_version'].includes(status)) {
    await discardIncomingFile(app, file);
  }
}

async function requestExport(app: AppInstance, preset: Preset): Promise<void> {
  const { t } = app.i18n;
  const result = await exportPreset(app, preset.id);
  if (result.status !== 'ok') {
    return showPresetFailure(app, result);
  }
  // A share sheet must not cover a clean Stage; this dialog waits for the Menu.
  const canShare =
    app.stores.ui.getState().isMenuOpen ||
    (await showActionsDialog(app, {
      icon: 'share-outline',
      title: t('presets.exportReady.title'),
      message: preset.name,
      actions: [
        {
          id: 'share',
          label: t('presets.exportReady.share'),
          variant: 'primary',
        },
      ],
    }));
  if (canShare) {
    await app.services.fileSharing
      .shareFile(result.path, ARCHIVE_MIME_TYPE)
      .catch(() => showPresetFailure(app, { status: 'failed' }));
  }
}

async function requestOverwrite(
  app: AppInstance,
  { name }: Preset,
): Promise<void> {
  const { t } = app.i18n;
  const answer = await showActionsDialog(app, {
    icon: 'save-outline',
    title: t('presets.confirmOverwrite.title', { name }),
    message: t('presets.confirmOverwrite.message'),
    actions: [
      {
        id: 'overwrite',
        label: t('presets.clash.overwrite'),
        variant: 'danger',
      },
    ],
  });
  if (answer) {
    const result = await savePreset(app, { name, canOverwrite: true });
    await reportResult(app, result, 'presets.saved');
  }
}

async function requestRename(app: AppInstance, preset: Preset): Promise<void> {
  const name = await promptForNewName(app, preset);
  if (name !== null) {
    await reportResult(app, await renamePreset(app, preset.id, name));
  }
}

async function requestDelete(
  app: AppInstance,
  { id, name }: Preset,
): Promise<void> {
  const { t } = app.i18n;
  const answer = await showActionsDialog(app, {
    icon: 'trash-outline',
    title: t('presets.confirmDelete.title', { name }),
    message: t('presets.confirmDelete.message'),
    actions: [{ id: 'delete', label: t('common.delete'), variant: 'danger' }],
  });
  if (answer) {
    await reportResult(app, await deletePreset(app, id));
  }
}

export async function requestLoad(
  app: AppInstance,
  preset: Preset,
): Promise<void> {
  await runCue(app, () => loadPreset(app, preset.id));
}

const PRESET_ACTIONS = {
  load: requestLoad,
  overwrite: requestOverwrite,
  rename: requestRename,
  export: requestExport,
  delete: requestDelete,
};

export async function showPresetActions(
  app: AppInstance,
  preset: Preset,
): Promise<void> {
  const { t } = app.i18n;
  const action = await showOptionsDialog(app, {
    title: preset.name,
    options: [
      { id: 'load', label: t('presets.actions.load'), icon: 'play-outline' },
      {
        id: 'overwrite',
        label: t('presets.actions.overwrite'),
        icon: 'save-outline',
      },
      {
        id: 'rename',
        label: t('presets.actions.rename'),
        icon: 'pencil-outline',
      },
      {
        id: 'export',
        label: t('presets.actions.export'),
        icon: 'share-outline',
      },
      {
        id: 'delete',
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
      },
    ],
  });
  if (action) {
    await PRESET_ACTIONS[action](app, preset);
  }
}
