import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type TextInputProps } from 'react-native';

import { Row, type RowProps } from './row';
import { MAX_FONT_SCALE } from './text';
import { FieldError, TextField } from './text-field';
import type { FieldDraft } from './use-field-draft';

const MONO_CHARACTER_WIDTH = 7.8;
const MIN_PADDING = 8;

interface InputOptions extends Pick<
  TextInputProps,
  'keyboardType' | 'placeholder'
> {
  /** The field is as wide as this many characters. */
  characterCount: number;
}

interface ValueFieldProps extends InputOptions {
  label: string;
  draft: FieldDraft;
}

/** A compact monospaced field for a number, a hex color or an address. */
export function ValueField({
  label,
  draft,
  characterCount,
  ...inputProps
}: ValueFieldProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const characterWidth = MONO_CHARACTER_WIDTH * fontScale;
  const width = characterCount * characterWidth + 2 * MIN_PADDING;
  // Centered by padding: on Android, textAlign center blocks the Menu's scroll.
  const shownText = draft.text || (inputProps.placeholder ?? '');
  const paddingLeft = Math.max(
    MIN_PADDING,
    (width - shownText.length * characterWidth) / 2,
  );
  const [hasFocus, setHasFocus] = useState(false);
  const focusClass = hasFocus ? 'border-primaryText' : 'border-control';
  return (
    <View style={{ width }}>
      <View
        className={`absolute inset-x-0 inset-y-1.5 rounded-field border bg-control ${draft.error ? 'border-danger' : focusClass}`}
      />
      <TextField
        label={label}
        variant="value"
        value={draft.text}
        onChangeText={draft.change}
        onSubmitEditing={draft.commit}
        onFocusChange={isFocused => {
          setHasFocus(isFocused);
          if (!isFocused) {
            draft.commit();
          }
        }}
        autoCapitalize="none"
        returnKeyType="done"
        selectTextOnFocus
        style={{ paddingLeft }}
        className="relative w-full"
        {...inputProps}
      />
    </View>
  );
}

interface ValueRowProps extends ValueFieldProps, Omit<RowProps, 'children'> {
  /** The field's accessible name, when it differs from the row's label. */
  fieldLabel?: string;
}

/** A row with one ValueField, and that field's error under it. */
export function ValueRow({
  label,
  fieldLabel = label,
  detail,
  leading,
  ...fieldProps
}: ValueRowProps): ReactElement {
  return (
    <View>
      <Row label={label} detail={detail} leading={leading}>
        <ValueField label={fieldLabel} {...fieldProps} />
      </Row>
      <FieldError message={fieldProps.draft.error} />
    </View>
  );
}
