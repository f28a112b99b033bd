import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { updateOscEndpoints, type OscEndpoints } from '@/commands/remote';
import { useApp } from '@/components/app/app-context';
import { useFieldDraft } from '@/components/ui';
import type { FieldDraft } from '@/components/ui/use-field-draft';
import { FEEDBACK_PORT_RANGE, LISTEN_PORT_RANGE } from '@/stores/osc';

function parsePort(text: string): number {
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

/** Some decimal keypads have only a comma, and some desks pad with zeros. */
function parseHost(text: string): string {
  return text.replaceAll(',', '.').replace(/\b0+(?=\d)/g, '');
}

/** The draft of the field that edits one port or address. */
export function useEndpointDraft(setting: keyof OscEndpoints): FieldDraft {
  const { t } = useTranslation();
  const app = useApp();
  const value = useStore(app.stores.oscSettings, settings => settings[setting]);
  const parseValue = setting === 'feedbackHost' ? parseHost : parsePort;
  const invalidValueMessages = {
    listenPort: t('remote.invalidPort', { ...LISTEN_PORT_RANGE }),
    feedbackPort: t('remote.invalidPort', { ...FEEDBACK_PORT_RANGE }),
    feedbackHost: t('remote.invalidAddress'),
  };
  const errorMessages = {
    ok: null,
    invalid_value: invalidValueMessages[setting],
    own_address: t('remote.ownAddress'),
  };
  return useFieldDraft(String(value), text => {
    const changes = { [setting]: parseValue(text.trim()) };
    return errorMessages[updateOscEndpoints(app, changes)];
  });
}
