import type { i18n as I18n } from 'i18next';

import type { Preset } from '@/presets/schema';

const NO_BREAK_SPACE = '\u00a0';

/** For example "Jan 9 · 5 markers · video". The year shows once it differs. */
export function formatPresetSummary(
  { setup, updatedAt }: Preset,
  { t, language }: I18n,
): string {
  const { markers, overlays, background, video, blackout } = setup;
  const date = new Date(updatedAt);
  const isCurrentYear = date.getFullYear() === new Date().getFullYear();
  return [
    date.toLocaleDateString(language, {
      month: 'short',
      day: 'numeric',
      year: isCurrentYear ? undefined : 'numeric',
    }),
    markers.length > 0 &&
      t('presets.summary.markers', { count: markers.length }),
    overlays.length > 0 &&
      t('presets.summary.overlays', { count: overlays.length }),
    background && t('presets.summary.background'),
    video && t('presets.summary.video'),
    blackout && t('presets.summary.blackout'),
  ]
    .filter(part => typeof part === 'string')
    .map(part => part.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}
