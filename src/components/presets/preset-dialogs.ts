import type { AppInstance } from '@/commands/app-instance';
import { showActionsDialog, showPromptDialog } from '@/commands/dialogs';
import { findPresetByName } from '@/commands/preset-index';
import type { PresetFailure } from '@/commands/preset-result';
import { checkPresetName, type PresetTarget } from '@/commands/commit-preset';
import { formatByteCount } from '@/components/app/format';
import { MAX_PRESET_NAME_LENGTH } from '@/presets/names';
import { MAX_PRESET_COUNT, type Preset } from '@/presets/schema';

export async function showPresetFailure(
  app: AppInstance,
  failure: PresetFailure,
): Promise<void> {
  const { t, language } = app.i18n;
  const { status } = failure;
  if (status === 'cancelled') {
    return;
  }
  // The dialogs rule these out, unless the list changed while one was open.
  const isStale =
    status === 'invalid_name' ||
    status === 'name_taken' ||
    status === 'not_found';
  const key = `presets.failures.${isStale ? 'failed' : status}` as const;
  const values = {
    max: MAX_PRESET_COUNT,
    fileName: 'fileName' in failure ? failure.fileName : '',
    size:
      'shortfallByteCount' in failure
        ? formatByteCount(failure.shortfallByteCount, language)
        : '',
  };
  await showActionsDialog(app, {
    icon: 'alert-circle-outline',
    title: t(`${key}.title`, values),
    message: t(`${key}.message`, values),
    actions: [],
  });
}

function getNameError(
  app: AppInstance,
  status: ReturnType<typeof checkPresetName>,
): string | null {
  const { t } = app.i18n;
  return {
    ok: null,
    invalid_name: t('presets.name.invalid', { max: MAX_PRESET_NAME_LENGTH }),
    name_taken: t('presets.name.taken'),
  }[status];
}

/** Accepts a name that is taken, since the user may mean to overwrite. */
export function promptForName(
  app: AppInstance,
  initialText: string,
): Promise<string | null> {
  const { t } = app.i18n;
  return showPromptDialog(app, {
    title: t('presets.name.saveTitle'),
    fieldLabel: t('presets.name.label'),
    confirmLabel: t('presets.name.save'),
    initialText,
    validate: text => {
      const status = checkPresetName(app, text);
      return status === 'name_taken' ? null : getNameError(app, status);
    },
  });
}

export function promptForNewName(
  app: AppInstance,
  preset: { id: string; name: string },
): Promise<string | null> {
  const { t } = app.i18n;
  return showPromptDialog(app, {
    title: t('presets.name.renameTitle'),
    fieldLabel: t('presets.name.label'),
    confirmLabel: t('presets.actions.rename'),
    initialText: preset.name,
    validate: text => getNameError(app, checkPresetName(app, text, preset.id)),
  });
}

/** Asks to overwrite or rename for as long as `name` is taken. Null cancels. */
export async function resolveNameClash(
  app: AppInstance,
  name: string,
): Promise<PresetTarget | null> {
  const { t } = app.i18n;
  const existingPreset = findPresetByName(app, name);
  if (!existingPreset) {
    return { name };
  }
  const answer = await showActionsDialog(app, {
    icon: 'copy-outline',
    title: t('presets.clash.title', { name: existingPreset.name }),
    message: t('presets.clash.message'),
    actions: [
      { id: 'rename', label: t('presets.actions.rename'), variant: 'primary' },
      {
        id: 'overwrite',
        label: t('presets.clash.overwrite'),
        variant: 'danger',
      },
    ],
  });
  if (answer === 'overwrite') {
    return { name, canOverwrite: true };
  }
  const nextName = answer && (await promptForName(app, name));
  return nextName === null ? null : resolveNameClash(app, nextName);
}

/** A preset from another device may hold a codec that this one lacks. */
export async function warnOfUnsupportedVideo(
  app: AppInstance,
  { setup: { video } }: Preset,
): Promise<void> {
  const { t } = app.i18n;
  const { fileStorage, mediaDecoder } = app.services;
  if (video) {
    await mediaDecoder.probeVideo(fileStorage.getUri(video.fileUri)).catch(() =>
      showActionsDialog(app, {
        icon: 'videocam-off-outline',
        title: t('media.importErrors.unsupported_codec.title'),
        message: t('media.importErrors.unsupported_codec.message', {
          name: video.fileName,
        }),
        actions: [],
      }),
    );
  }
}
