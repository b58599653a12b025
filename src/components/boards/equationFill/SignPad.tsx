import type { ReactElement } from 'react';

import { Pad, type PadFrame } from '@/components/NumberPad';
import type { Sign } from '@/puzzles/equationFill/sums';

import { spokenToken } from './spoken';

interface Props extends PadFrame {
  signs: Sign[];
  onSign: (sign: Sign) => void;
  onErase: () => void;
}

/** Takes the digits' place while a missing sign is selected. */
export function SignPad({ signs, onSign, ...rest }: Props): ReactElement {
  // A tall pad keeps its last row for the rub-out key.
  const rows = rest.shape === 'wide' ? [signs] : [...signs.map((sign) => [sign]), []];
  return <Pad {...rest} rows={rows} labelOf={spokenToken} onKey={onSign} />;
}
