import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Frame } from '@/components/Measured';
import type { PadFrame } from '@/components/NumberPad';
import { arrange } from '@/components/Row';
import { colors, tones } from '@/config/colors';
import { linesOf, solutionOf, type Gap } from '@/puzzles/equationFill/lines';
import { isCountable } from '@/puzzles/equationFill/methods';
import type { EquationRound } from '@/puzzles/equationFill/round';
import { dotsFor } from '@/puzzles/equationFill/steps';
import { isSign } from '@/puzzles/equationFill/sums';

import { Blank, stateOf } from '../blanks/Blank';
import { CountingDots, DOTS_WIDTH } from '../blanks/CountingDots';
import { useBlanks } from '../blanks/useBlanks';
import { Worksheet } from '../blanks/Worksheet';
import type { BoardProps } from '../contract';
import { Equation, GAP_WIDTH, widthOf } from './Equation';
import { SignPad } from './SignPad';
import { gapLabel, spokenToken } from './spoken';

export function Board(board: BoardProps<EquationRound>): ReactElement {
  const { round, focus, tone, onMove } = board;
  const solution = useMemo(() => solutionOf(round), [round]);
  const lines = useMemo(
    () =>
      linesOf(round).map((line) => ({ ...line, spoken: line.tokens.map(spokenToken).join(' ') })),
    [round],
  );
  const blanks = useBlanks(Object.keys(solution), round.largest, board);
  const dots = dotsFor(round, focus);

  const drawSignPad = (frame: PadFrame): ReactElement => (
    <SignPad
      {...frame}
      signs={round.signs}
      onSign={(sign) => onMove(() => ({ [blanks.selected]: sign }))}
      onErase={blanks.erase}
    />
  );

  function drawSheet(room: Frame): ReactElement {
    // Room is kept for a hint's dots, so the sums stay the same size when they come.
    const dotSize = Math.min(room.width / (DOTS_WIDTH + 1), room.height / 12);
    const lineHeight = (room.height - (isCountable(round) ? dotSize * 1.6 : 0)) / lines.length;
    const widest = Math.max(...lines.map(({ tokens }) => widthOf(tokens)));
    const fontSize = Math.floor(Math.min(lineHeight * 0.48, room.width / widest));
    const gapHeight = Math.floor(Math.min(lineHeight * 0.8, fontSize * 2));

    function drawGap(gap: Gap, spoken: string): ReactElement {
      const state = stateOf(gap.part, board, blanks);
      const takesSign = isSign(gap.right);
      return (
        <Blank
          {...state}
          label={gapLabel(gap, spoken, state.entry)}
          picture={gap.picture}
          circle={takesSign}
          width={takesSign ? gapHeight : fontSize * GAP_WIDTH}
          height={gapHeight}
          fontSize={takesSign ? gapHeight * 0.66 : fontSize}
        />
      );
    }

    return (
      <View style={[room, { gap: lineHeight * 0.06 }]}>
        {lines.map(({ part, tokens, spoken }) => {
          const lit = focus.includes(part);
          return (
            <View
              key={part}
              style={[
                arrange.centre,
                styles.line,
                { borderRadius: lineHeight * 0.24, gap: dotSize * 0.3 },
                lit && styles.lit,
              ]}
            >
              <Equation
                tokens={tokens}
                fontSize={fontSize}
                tone={tone}
                drawGap={(gap) => drawGap(gap, spoken)}
              />
              {lit && dots && <CountingDots {...dots} size={dotSize} />}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <Worksheet
      board={board}
      blanks={blanks}
      otherPad={isSign(solution[blanks.selected]) ? drawSignPad : undefined}
    >
      {drawSheet}
    </Worksheet>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, borderWidth: 2, borderColor: colors.page, backgroundColor: colors.page },
  lit: { borderColor: tones.hint.ink, backgroundColor: tones.hint.tint },
});
