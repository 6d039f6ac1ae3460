import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import type { IconName } from '@/theme/icon-names';
import { colors, corners, heights, letterings, space, tones } from '@/theme/tokens';

import { Icon } from './icon';
import { Tappable } from './tappable';

const LOOKS = {
  main: { mode: 'contained', buttonColor: colors.action, textColor: colors.onDark },
  good: { mode: 'contained', buttonColor: tones.good.ink, textColor: colors.onDark },
  warning: { mode: 'contained', buttonColor: tones.warning.ink, textColor: colors.onDark },
  danger: { mode: 'contained', buttonColor: tones.bad.ink, textColor: colors.onDark },
  outline: { mode: 'outlined', textColor: colors.actionText },
  selected: { mode: 'outlined', buttonColor: colors.strongFill, textColor: colors.actionText },
  quiet: { mode: 'text', textColor: colors.actionText },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  /** Filled buttons are main actions, and tall unless told otherwise. */
  tall?: boolean;
  icon?: IconName;
  /** The name for screen readers, where the label needs its surroundings to make sense. */
  spoken?: string;
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  look = 'outline',
  tall,
  spoken,
  busy,
  style,
  ...rest
}: ButtonProps) {
  const isTall = tall ?? LOOKS[look].mode === 'contained';
  return (
    <PaperButton
      {...LOOKS[look]}
      {...rest}
      compact
      loading={busy}
      accessibilityLabel={spoken ?? label}
      maxFontSizeMultiplier={1.3}
      style={[styles.button, style]}
      contentStyle={[styles.content, isTall && styles.tall]}
      labelStyle={[isTall ? letterings.large : letterings.strong, styles.label]}
    >
      {label}
    </PaperButton>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'onPress' | 'disabled' | 'testID'> {
  icon: IconName;
  spoken: string;
  outlined?: boolean;
}

export function IconButton({ icon, spoken, outlined, ...rest }: IconButtonProps) {
  const off = rest.disabled;
  return (
    <Tappable
      aria-label={spoken}
      style={[styles.square, outlined && styles.outlined, off && styles.off]}
      {...rest}
    >
      <Icon name={icon} size={24} color={off ? tones.inactive.ink : colors.actionText} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: corners.control },
  content: { minHeight: heights.control, paddingHorizontal: space[4] },
  tall: { minHeight: heights.mainAction },
  label: { marginVertical: 0 },
  square: { alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 1, borderColor: colors.controlEdge },
  off: { backgroundColor: tones.inactive.fill, borderColor: tones.inactive.fill },
});
