import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Problem } from '@/components/field';
import { Text } from '@/components/text';
import { colors, space } from '@/theme/tokens';

interface Props {
  label: string;
  hint: string;
  problem?: string;
  children: ReactNode;
}

/** Sets out a choice as a Field is set out: its label above, its hint or problem below. */
export function Labelled({ label, hint, problem, children }: Props) {
  return (
    <View style={styles.field}>
      <Text kind="smallStrong" color={colors.body} aria-hidden>
        {label}
      </Text>
      {children}
      {problem === undefined ? (
        <Text kind="small" color={colors.secondary}>
          {hint}
        </Text>
      ) : (
        <Problem>{problem}</Problem>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space[4] } });
