import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  Choice,
  ChoiceGroup,
  FieldError,
  Icon,
  PressableRow,
  Row,
  TextField,
} from '@/components/ui';
import type {
  ActionsDialog,
  DialogOption,
  OptionsDialog,
  PromptDialog,
} from '@/stores/dialog';

interface BodyProps<Dialog> {
  dialog: Dialog;
  onAnswer: (answer: string) => void;
}

export function ActionsBody({
  dialog,
  onAnswer,
}: BodyProps<ActionsDialog<string>>): ReactElement[] {
  return dialog.actions.map(({ id, label, variant }) => (
    <Button
      key={id}
      label={label}
      variant={variant}
      onPress={() => onAnswer(id)}
    />
  ));
}

interface OptionRowProps {
  option: DialogOption<string>;
  onPress: () => void;
}

function OptionRow({ option, onPress }: OptionRowProps): ReactElement {
  const { label, icon, isSelected, isDestructive } = option;
  const leading = icon && (
    <Icon name={icon} color={isDestructive ? 'danger' : 'primaryText'} />
  );
  if (isSelected === undefined) {
    return (
      <PressableRow
        label={label}
        labelColor={isDestructive ? 'danger' : 'text'}
        leading={leading}
        trailingIcon={null}
        onPress={onPress}
      />
    );
  }
  return (
    <Choice label={label} isSelected={isSelected} onSelect={onPress}>
      <Row label={label} leading={leading}>
        {isSelected && <Icon name="checkmark" color="primaryText" />}
      </Row>
    </Choice>
  );
}

export function OptionsBody({
  dialog,
  onAnswer,
}: BodyProps<OptionsDialog<string>>): ReactElement {
  const rows = dialog.options.map(option => (
    <View key={option.id} className="border-b border-control px-1">
      <OptionRow option={option} onPress={() => onAnswer(option.id)} />
    </View>
  ));
  return dialog.options.some(option => option.isSelected) ? (
    <ChoiceGroup label={dialog.title}>{rows}</ChoiceGroup>
  ) : (
    <View>{rows}</View>
  );
}

export function PromptBody({
  dialog,
  onAnswer,
}: BodyProps<PromptDialog>): ReactElement {
  const [text, setText] = useState(dialog.initialText);
  const [error, setError] = useState<string | null>(null);

  function submitText(): void {
    const message = dialog.validate(text);
    setError(message);
    if (message === null) {
      onAnswer(text);
    }
  }

  return (
    <>
      <TextField
        label={dialog.fieldLabel}
        placeholder={dialog.fieldLabel}
        value={text}
        onChangeText={nextText => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={submitText}
        submitBehavior="submit"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <FieldError message={error} />
      <Button
        label={dialog.confirmLabel}
        variant="primary"
        onPress={submitText}
      />
    </>
  );
}
