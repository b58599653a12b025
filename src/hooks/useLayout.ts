import { useWindowDimensions } from 'react-native';

import { TABLET_SCALE, TABLET_SIDE } from '@/config/layout';

export interface Layout {
  isTablet: boolean;
  isLandscape: boolean;
  /** Multiplies a size that was drawn for a phone. */
  scale: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_SIDE;
  return { isTablet, isLandscape: width > height, scale: isTablet ? TABLET_SCALE : 1 };
}
