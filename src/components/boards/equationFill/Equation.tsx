import { Fragment, type ReactElement, type ReactNode } from 'react';

import { Row } from '@/components/Row';
import { Glyph } from '@/components/Text';
import { colors, type Tone } from '@/config/colors';
import { sum } from '@/lib/lists';
import { isGap, type Gap, type Token } from '@/puzzles/equationFill/lines';
import { isSign } from '@/puzzles/equationFill/sums';

import { DIGIT_WIDTH } from '../blanks/Blank';

/** Widths, as shares of the font size. A gap has room for three digits. */
export const GAP_WIDTH = 2.3;
const SPACE = 0.32;

/** Lexend's signs are small, which makes ÷ easy to take for +. */
const SIGN_SCALE = 1.2;

export function widthOf(tokens: Token[]): number {
  const widths = tokens.map((token) => {
    if (token === '(' || token === ')') return DIGIT_WIDTH;
    return SPACE + (isGap(token) ? GAP_WIDTH : String(token).length * DIGIT_WIDTH);
  });
  return sum(widths) + 2 * SPACE;
}

interface Props {
  tokens: Token[];
  fontSize: number;
  tone: Tone;
  drawGap: (gap: Gap) => ReactNode;
}

export function Equation({ tokens, fontSize, tone, drawGap }: Props): ReactElement {
  const space = fontSize * SPACE;
  return (
    <Row style={{ gap: space }}>
      {tokens.map((token, index) =>
        isGap(token) ? (
          <Fragment key={index}>{drawGap(token)}</Fragment>
        ) : (
          <Glyph
            aria-hidden
            key={index}
            size={isSign(token) ? fontSize * SIGN_SCALE : fontSize}
            color={typeof token === 'number' ? colors.text : tone.ink}
            // Brackets hug what they hold.
            style={[
              token === '(' && { marginRight: -space * 0.6 },
              token === ')' && { marginLeft: -space * 0.6 },
            ]}
          >
            {token}
          </Glyph>
        ),
      )}
    </Row>
  );
}
