import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import type { Frame } from '@/components/Measured';
import { NumberPad, type PadFrame } from '@/components/NumberPad';
import { arrange } from '@/components/Row';

import type { BoardProps } from '../contract';
import { layOut } from './layout';
import type { Blanks } from './useBlanks';

interface Props {
  board: Pick<BoardProps<unknown>, 'frame' | 'readOnly'>;
  blanks: Blanks;
  /** Takes the place of the digits. */
  otherPad?: (frame: PadFrame) => ReactNode;
  children: (room: Frame) => ReactNode;
}

/** A white sheet with blanks on it, and the pad that fills them. */
export function Worksheet({ board, blanks, otherPad, children }: Props): ReactElement {
  const { sheet, pad, gap } = layOut(board.frame, !board.readOnly);
  const padding = Math.round(Math.min(sheet.width, sheet.height) * 0.025);
  return (
    <View style={[arrange.centre, { gap, flexDirection: pad.shape === 'tall' ? 'row' : 'column' }]}>
      <Card style={[arrange.centre, sheet, { padding }]}>
        {children({ width: sheet.width - 2 * padding, height: sheet.height - 2 * padding })}
      </Card>
      {!board.readOnly &&
        (otherPad?.(pad) ?? (
          <NumberPad {...pad} onDigit={blanks.typeDigit} onErase={blanks.erase} />
        ))}
    </View>
  );
}
