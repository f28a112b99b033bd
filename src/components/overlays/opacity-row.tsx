import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SliderRow } from '@/components/ui';
import { PERCENT_RANGE } from '@/setup/limits';

interface OpacityRowProps {
  /** 0-1. */
  opacity: number;
  onChange: (opacity: number) => void;
}

export function OpacityRow({
  opacity,
  onChange,
}: OpacityRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SliderRow
      label={t('media.opacity')}
      unit="percent"
      range={PERCENT_RANGE}
      value={Math.round(opacity * 100)}
      onChange={percent => onChange(percent / 100)}
    />
  );
}
