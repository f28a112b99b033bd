import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useInteraction } from './interaction';
import { MAX_FONT_SCALE, Text } from './text';
import { useThemeColors } from './theme';

const VARIANT_CLASSES = {
  text: 'min-h-12 rounded-swatch bg-control px-3.5 py-3 font-regular text-[15px]',
  /** ValueField draws the fill, which is smaller than the touch target. */
  value: 'min-h-11 py-0 pr-0 font-mono text-[13px]',
};

export interface TextFieldProps extends Omit<
  TextInputProps,
  'onFocus' | 'onBlur'
> {
  label: string;
  variant?: keyof typeof VARIANT_CLASSES;
  onFocusChange?: (isFocused: boolean) => void;
}

/** While it has focus, shortcuts are disabled and its scroll view keeps it visible. */
export function TextField({
  label,
  variant = 'text',
  className = '',
  onFocusChange,
  autoFocus,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const { store } = useInteraction();
  const inputRef = useRef<TextInput>(null);

  // The native autoFocus skips selectTextOnFocus on iOS.
  useEffect(() => {
    if (autoFocus) {
      inputRef.current?.focus();
    }
  }, [autoFocus]);

  useEffect(() => {
    const input = inputRef.current;
    return () => {
      if (store.getState().focusedField === input) {
        store.setState({ focusedField: null });
      }
    };
  }, [store]);

  function handleFocus(): void {
    store.setState({ focusedField: inputRef.current });
    onFocusChange?.(true);
  }

  function handleBlur(): void {
    if (store.getState().focusedField === inputRef.current) {
      store.setState({ focusedField: null });
    }
    onFocusChange?.(false);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      autoCorrect={false}
      autoComplete="off"
      disableFullscreenUI
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primaryText}
      // Android draws the highlight in exactly this color, so it is translucent.
      selectionColor={`${colors.primary}${Platform.OS === 'android' ? '66' : ''}`}
      className={`outline-none ${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors.text }, style]}
      onFocus={handleFocus}
      onBlur={handleBlur}
      {...props}
    />
  );
}

export function FieldError({
  message,
}: {
  message: string | null;
}): ReactElement | null {
  return message === null ? null : (
    <Text role="alert" variant="note" color="danger" className="pb-2.5">
      {message}
    </Text>
  );
}
