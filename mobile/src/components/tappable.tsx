import { StyleSheet } from 'react-native';

import { colors, corners, heights, type Color } from '@/theme/tokens';

import { Touchable, type TouchableProps } from './touchable';

export interface TappableProps extends Omit<TouchableProps, 'pressColor'> {
  pressColor?: Color;
}

/** Anything that can be tapped: thumb-sized, and it shows the press. */
export function Tappable({ style, ...rest }: TappableProps) {
  return (
    <Touchable role="button" pressColor={colors.pressed} style={[styles.base, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: heights.control, minWidth: heights.control, borderRadius: corners.control },
});
