import type { ComponentProps } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors, corners, heights, letterings, space, tones } from '@/theme/tokens';

import { Text } from './text';

type InputProps = Omit<ComponentProps<typeof TextInput>, 'label' | 'error'>;

export interface FieldProps extends InputProps {
  label: string;
  hint?: string;
  problem?: string;
}

export function Field({ label, hint, problem, style, ...input }: FieldProps) {
  return (
    <View style={styles.field}>
      <Text kind="smallStrong" color={colors.body} aria-hidden>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={problem !== undefined}
        placeholderTextColor={colors.secondary}
        error={problem !== undefined}
        autoComplete="off"
        autoCorrect={false}
        outlineStyle={styles.outline}
        style={[styles.input, style]}
        {...input}
      />
      {problem !== undefined && <Problem>{problem}</Problem>}
      {problem === undefined && hint !== undefined && (
        <Text kind="small" color={colors.secondary}>
          {hint}
        </Text>
      )}
    </View>
  );
}

export function Problem({ children }: { children: string }) {
  return (
    <Text kind="small" color={tones.bad.ink} role="alert">
      {children}
    </Text>
  );
}

interface BoundProps<Values extends FieldValues, Read> extends FieldProps {
  control: Control<Values, unknown, Read>;
  name: Path<Values>;
}

/** A Field that belongs to a react-hook-form form. A failed save moves the focus to it. */
export function BoundField<Values extends FieldValues, Read>({
  control,
  name,
  ...rest
}: BoundProps<Values, Read>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      problem={fieldState.error?.message}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: space[4] },
  input: {
    height: heights.field,
    fontSize: letterings.body.fontSize,
    backgroundColor: colors.softFill,
  },
  outline: { borderRadius: corners.control },
});
