import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors } from '@/config/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size: number;
  color?: string;
}

export function Icon({ name, size, color = colors.text }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
