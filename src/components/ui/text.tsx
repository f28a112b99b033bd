import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeProps,
} from 'react-native';

import type { ColorToken } from '@/config/tokens';

import { useThemeColors } from './theme';

export const MAX_FONT_SCALE = 2;

const VARIANT_CLASSES = {
  title: 'font-semibold text-[22px] leading-[30px]',
  heading: 'font-semibold text-[17px] leading-[24px]',
  button: 'font-semibold text-[15px] leading-[21px]',
  body: 'font-regular text-[15px] leading-[21px]',
  section: 'font-medium text-[13px] leading-[18px]',
  note: 'font-regular text-[13px] leading-[18px]',
  tab: 'font-medium text-[11px] leading-[16px]',
  mono: 'font-mono text-[13px] leading-[18px]',
};

export interface TextProps extends Omit<NativeProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'text',
  className = '',
  ...props
}: TextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={{ color: colors[color] }}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
