import type { ReactElement } from 'react';

import { ValueField } from '@/components/ui';
import type { FieldDraft } from '@/components/ui/use-field-draft';

interface PortFieldProps {
  label: string;
  draft: FieldDraft;
}

export function PortField(props: PortFieldProps): ReactElement {
  return <ValueField {...props} characterCount={5} keyboardType="number-pad" />;
}
