import type { ReactNode, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from './Text';
import { MAX_FONT_SCALE, SPACING, TYPOGRAPHY, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useColors();
  const hasError = errorMessage !== undefined;
  const note = errorMessage ?? hint;
  useAnnouncement(hasError ? `${label}: ${errorMessage}` : undefined);
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={note}
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.outline}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          { color: colors.text, backgroundColor: colors.surface },
          { borderColor: hasError ? colors.danger : colors.outline },
        ]}
        {...inputProps}
      />
      {note !== undefined && (
        <Text
          role={hasError ? 'alert' : undefined}
          variant="caption"
          color={hasError ? 'danger' : 'secondary'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

/** A `TextField` whose value and error belong to a react-hook-form form. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multilineInput: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
