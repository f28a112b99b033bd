import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { setCustomExportEdge } from '@/commands/export-png';
import { useApp } from '@/components/app/app-context';
import { useFieldDraft } from '@/components/ui';
import type { FieldDraft } from '@/components/ui/use-field-draft';
import { EXPORT_EDGE_RANGE, parseExportEdge } from '@/export/export-size';
import type { Size } from '@/setup/stage-geometry';

export interface EdgeDraft extends FieldDraft {
  isValid: boolean;
}

/**
 * A valid length applies as it is typed, because Export can be tapped while the
 * field still has focus. An invalid one shows its error only on commit.
 */
export function useEdgeDraft(edge: keyof Size): EdgeDraft {
  const app = useApp();
  const { t } = useTranslation();
  const storedLength = useStore(
    app.stores.exportOptions,
    options => options.customSize[edge],
  );

  function applyText(text: string): string | null {
    const length = parseExportEdge(text);
    if (length === null) {
      return t('export.edgeInvalid', { ...EXPORT_EDGE_RANGE });
    }
    setCustomExportEdge(app, edge, length);
    return null;
  }

  const draft = useFieldDraft(String(storedLength), applyText);
  return {
    ...draft,
    isValid: parseExportEdge(draft.text) !== null,
    change: text => {
      draft.change(text);
      applyText(text);
    },
  };
}
