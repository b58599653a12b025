import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Picture } from '@/components/art/Picture';
import { centreOf, squareAt } from '@/components/grid';
import { colors, tones, type Tone } from '@/config/colors';
import { palette } from '@/config/palette';
import type { Claim } from '@/games/claims';
import { range } from '@/lib/lists';

import { Drawing } from './Drawing';
import { DiscShape } from './fourInARow/Disc';
import { GLOW } from './lastMove';
import { CARD_CORNER, CardBack } from './memory/CardBack';
import { SIDE_TONES, SideShape } from './SideMark';

interface EmblemProps {
  size: number;
}

function Tile({
  size,
  tone,
  children,
}: EmblemProps & { tone: Tone; children?: ReactNode }): ReactElement {
  return (
    <Drawing width={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={18} fill={tone.tint} />
      <G strokeLinecap="round" fill="none">
        {children}
      </G>
    </Drawing>
  );
}

const MARKS: readonly Claim[] = ['a', null, 'b', 'b', 'a', null, null, 'b', 'a'];

export function UltimateEmblem({ size }: EmblemProps): ReactElement {
  const grid = { columns: 3, square: 28, margin: 8 };
  return (
    <Tile size={size} tone={tones.hint}>
      <Path d="M36 12v76M64 12v76M12 36h76M12 64h76" stroke={palette.purple} strokeWidth={2.5} />
      {MARKS.map(
        (side, cell) =>
          side && <SideShape key={cell} side={side} size={19} {...centreOf(cell, grid)} />,
      )}
    </Tile>
  );
}

const FACE_UP = [true, false, false, true];

export function MemoryEmblem({ size }: EmblemProps): ReactElement {
  const grid = { columns: 2, square: size * 0.39, gap: size * 0.04, margin: size * 0.09 };
  return (
    <View style={{ width: size }}>
      <Tile size={size} tone={tones.main} />
      {FACE_UP.map((isFaceUp, card) => (
        <View
          key={card}
          style={[styles.card, squareAt(card, grid), { borderRadius: grid.square * CARD_CORNER }]}
        >
          {isFaceUp ? (
            <Picture id="pig_face" size={grid.square * 0.8} />
          ) : (
            <CardBack size={grid.square} />
          )}
        </View>
      ))}
    </View>
  );
}

export function DotsAndBoxesEmblem({ size }: EmblemProps): ReactElement {
  return (
    <Tile size={size} tone={tones.pond}>
      <Rect x={19} y={19} width={31} height={31} fill={colors.card} />
      <SideShape side="a" x={34.5} y={34.5} size={17} />
      <Path d="M19 50V19h31M19 50h31M81 50v31" stroke={SIDE_TONES.a.ink} strokeWidth={4.5} />
      <Path d="M50 19v31h31M19 81h31" stroke={SIDE_TONES.b.ink} strokeWidth={4.5} />
      {range(9).map((dot) => {
        const { x, y } = centreOf(dot, { columns: 3, square: 31, margin: 3.5 });
        return <Circle key={dot} cx={x} cy={y} r={5} fill={colors.text} />;
      })}
    </Tile>
  );
}

// prettier-ignore
const DISCS: readonly Claim[] = [
  null, null, null, 'b',
  null, null, 'b', 'a',
  null, 'b', 'a', 'a',
  'b', 'a', 'a', 'b',
];

export function FourInARowEmblem({ size }: EmblemProps): ReactElement {
  return (
    <Tile size={size} tone={tones.cornfield}>
      <Path d="M18.5 81.5l63-63" stroke={GLOW} strokeWidth={22} />
      {DISCS.map((side, cell) => {
        const { x, y } = centreOf(cell, { columns: 4, square: 21, margin: 8 });
        return side ? (
          <DiscShape key={cell} side={side} x={x} y={y} size={21} />
        ) : (
          <Circle key={cell} cx={x} cy={y} r={8} fill={colors.card} />
        );
      })}
    </Tile>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.card },
});
