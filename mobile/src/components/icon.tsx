import Ionicons from '@expo/vector-icons/Ionicons';

import type { IconName } from '@/theme/icon-names';
import { colors } from '@/theme/tokens';

interface Props {
  name: IconName;
  color?: string;
  size?: number;
}

/** Always beside words or inside a named control, so screen readers skip it. */
export function Icon({ name, color = colors.actionText, size = 22 }: Props) {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
