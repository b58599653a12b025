import { useWindowDimensions } from 'react-native';

import { textGrowth } from '@/components/textSize';
import { MAX_TEXT_GROWTH } from '@/config/fonts';
import { isTabletSized, scaleFor } from '@/config/layout';

export interface Layout {
  isTablet: boolean;
  isLandscape: boolean;
  /** Multiplies a size that was drawn for a phone. */
  scale: number;
  /** Multiplies the room kept for text, which also grows with the system's text size. */
  textScale: number;
}

export function useLayout(): Layout {
  const size = useWindowDimensions();
  const scale = scaleFor(size);
  return {
    isTablet: isTabletSized(size),
    isLandscape: size.width > size.height,
    scale,
    textScale: scale * Math.min(textGrowth(size.fontScale), MAX_TEXT_GROWTH),
  };
}
