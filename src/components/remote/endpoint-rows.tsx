import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { updateOscEndpoints, type OscSettingsResult } from '@/commands/remote';
import { useApp } from '@/components/app/app-context';
import { ValueRow } from '@/components/ui';
import { FEEDBACK_PORT_RANGE, LISTEN_PORT_RANGE } from '@/stores/osc';

const PORT_RANGES = {
  listenPort: LISTEN_PORT_RANGE,
  feedbackPort: FEEDBACK_PORT_RANGE,
};

/** Compatibility normalization turns full-width digits into ASCII. */
function normalizeInput(text: string): string {
  return text.normalize('NFKC').trim();
}

function parsePort(text: string): number {
  const digits = normalizeInput(text);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Some decimal keypads have only a comma, and some desks pad with zeros. */
function parseHost(text: string): string {
  return normalizeInput(text)
    .replaceAll(',', '.')
    .replace(/\b0+(?=\d)/g, '');
}

function useErrorMessages(
  invalidValueMessage: string,
): Record<OscSettingsResult, string | null> {
  const { t } = useTranslation();
  return {
    ok: null,
    invalid_value: invalidValueMessage,
    own_address: t('remote.ownAddress'),
  };
}

export function PortRow({
  setting,
}: {
  setting: keyof typeof PORT_RANGES;
}): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const port = useStore(app.stores.oscSettings, settings => settings[setting]);
  const errorMessages = useErrorMessages(
    t('remote.invalidPort', { ...PORT_RANGES[setting] }),
  );
  return (
    <ValueRow
      label={t(`remote.${setting}`)}
      text={String(port)}
      characterCount={5}
      keyboardType="number-pad"
      onCommit={text =>
        errorMessages[updateOscEndpoints(app, { [setting]: parsePort(text) })]
      }
    />
  );
}

export function HostRow(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const host = useStore(app.stores.oscSettings, state => state.feedbackHost);
  const errorMessages = useErrorMessages(t('remote.invalidAddress'));
  return (
    <ValueRow
      label={t('remote.controllerAddress')}
      text={host}
      placeholder={t('remote.addressPlaceholder')}
      characterCount={15}
      keyboardType="decimal-pad"
      onCommit={text =>
        errorMessages[
          updateOscEndpoints(app, { feedbackHost: parseHost(text) })
        ]
      }
    />
  );
}
