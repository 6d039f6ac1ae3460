import { useWindowDimensions } from 'react-native';

import { space, widths } from '@/theme/tokens';

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const rail = width >= widths.railFrom;
  const gutter = rail ? space[24] : space[16];
  return {
    rail,
    twoPanes: width >= widths.twoPanesFrom,
    gutter,
    height,
    fontScale,
    /** The room beside the menu bar. */
    screenWidth: width - (rail ? widths.rail : 0),
  };
}
