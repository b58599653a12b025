import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '@/hooks/useDrag';

/** More than anything pinned needs, so that it can be centred without being measured. */
const ROOM = 800;

/** Centres its child on a point. */
export function Pinned({ x, y, children }: Point & { children: ReactNode }): ReactElement {
  return <View style={[styles.room, { left: x - ROOM / 2, top: y - ROOM / 2 }]}>{children}</View>;
}

const styles = StyleSheet.create({
  room: {
    position: 'absolute',
    width: ROOM,
    height: ROOM,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
