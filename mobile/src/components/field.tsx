import type { ComponentProps } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors, corners, letterings, space, tones } from '@/theme/tokens';

import { IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

type InputProps = Omit<ComponentProps<typeof TextInput>, 'label' | 'error'>;

export interface FieldProps extends InputProps {
  label: string;
  /** The label is then the placeholder. For a field whose place explains it. */
  bare?: boolean;
  hint?: string;
  problem?: string;
}

export function Field({ label, bare, hint, problem, style, ...input }: FieldProps) {
  return (
    <View style={styles.field}>
      {!bare && (
        <Text kind="smallStrong" color={colors.body} aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={problem !== undefined}
        placeholder={bare ? label : undefined}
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

interface SearchProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (typed: string) => void;
}

export function SearchBox(props: SearchProps) {
  return (
    <View>
      <Field bare returnKeyType="search" selectTextOnFocus contentStyle={SEARCH_TEXT} {...props} />
      <View style={styles.searchIcon}>
        <Icon name="search-outline" color={colors.secondary} />
      </View>
      {props.value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close"
            spoken="Clear the search"
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const HEIGHT = 48;
// Paper sets its padding inline, which on the web a style sheet can't override.
const SEARCH_TEXT = { paddingHorizontal: HEIGHT - space[4] };
const beside = { position: 'absolute', top: 0, height: HEIGHT, justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  field: { gap: space[4] },
  input: { height: HEIGHT, fontSize: letterings.body.fontSize, backgroundColor: colors.softFill },
  outline: { borderRadius: corners.control },
  searchIcon: { ...beside, left: space[12], pointerEvents: 'none' },
  clear: { ...beside, right: 0 },
});
