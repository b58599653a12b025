import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Frame } from '@/components/Measured';
import { at } from '@/lib/lists';
import type { Answer, Part } from '@/puzzles/contract';
import { slotPart, tilePart } from '@/puzzles/tiles';

import { Cell, emphasisOf } from '../Cell';
import type { BoardProps } from '../contract';
import { carry, isSameSpot, oneTap, tapThenTap, tileAt, type Spot } from './handling';
import { placedAt, type Rect } from './rects';
import { CarriedTile, cornersFor, Landing, spotStyles, tileLook } from './Tile';
import { useTileDrag } from './useTileDrag';

/** A card that a slot sits on, with the slot's clue. A tap or a drop on it counts for the slot. */
interface Holder {
  rect: Rect;
  part: Part;
  label: string;
  content: ReactNode;
}

interface Props extends Omit<BoardProps<unknown>, 'round' | 'frame'> {
  /** The size of the surface. Every rectangle lies inside it. */
  size: Frame;
  slots: readonly Rect[];
  holders?: readonly Holder[];
  /** Where each tile waits until it is placed. Hidden on a finished page. */
  homes: readonly Rect[];
  slotLabel: (slot: number, tile: number | undefined) => string;
  /** Once its tile is placed a home is an empty space. */
  homeLabel: (tile: number, isEmpty: boolean) => string;
  /** The face of a tile, to be centred on a card of this size. */
  drawTile: (tile: number, size: Frame) => ReactNode;
  /** One tap sends a tile to the first empty slot, or home again. */
  fillsInOrder?: boolean;
  /** Drawn behind the slots and tiles. */
  children?: ReactNode;
}

/** Tiles that are dragged or tapped into slots, swapped and taken back. */
export function TileSurface(props: Props): ReactElement {
  const { size, slots, holders = [], homes, answer, readOnly, tone, drawTile, onMove } = props;
  const spots = [
    ...slots.map((rect, index) => ({ kind: 'slot' as const, index, rect })),
    ...(readOnly ? [] : homes).map((rect, index) => ({ kind: 'home' as const, index, rect })),
  ];

  // A choice lapses when anything else, such as a hint, changes the board.
  const [choice, setChoice] = useState<{ spot: Spot | undefined; on: Answer }>();
  const chosenOn = (board: Answer): Spot | undefined =>
    choice?.on === board && !readOnly ? choice.spot : undefined;

  function tap(spot: Spot): void {
    onMove((current) => {
      const rule = props.fillsInOrder ? oneTap : tapThenTap;
      const { move = {}, chosen } = rule(current, chosenOn(current), spot, slots.length);
      setChoice({ spot: chosen, on: current });
      return move;
    });
  }

  const grabAreas = spots.map(({ rect }) => rect);
  const drag = useTileDrag({
    enabled: !readOnly,
    grabAreas,
    dropAreas: grabAreas.map((rect, position) => holders[position]?.rect ?? rect),
    onTap: (position) => tap(at(spots, position)),
    onCarry(from, to) {
      const target = to === undefined ? undefined : at(spots, to);
      onMove((current) => carry(current, at(spots, from), target));
    },
  });
  const source = drag.from === undefined ? undefined : spots[drag.from];
  const carried = source && tileAt(answer, source);

  return (
    <GestureDetector gesture={drag.gesture}>
      <View collapsable={false} style={{ width: size.width, height: size.height }}>
        {props.children}
        {holders.map(({ rect, part, label, content }, index) => (
          <Cell
            key={part}
            testID={`board-clue-${index}`}
            label={label}
            emphasis={emphasisOf(part, props)}
            onPress={readOnly ? undefined : () => tap({ kind: 'slot', index })}
            style={[placedAt(rect), spotStyles.clue]}
          >
            {content}
          </Cell>
        ))}
        {spots.map((spot, position) => {
          const { kind, index, rect } = spot;
          const isSlot = kind === 'slot';
          const tile = spot === source ? undefined : tileAt(answer, spot);
          const isEmpty = tile === undefined;
          const isChosen =
            carried === undefined
              ? isSameSpot(spot, chosenOn(answer))
              : isSlot && position === drag.over;
          const emphasis =
            (isSlot ? emphasisOf(slotPart(index), props) : undefined) ??
            (isEmpty ? undefined : emphasisOf(tilePart(tile), props));
          return (
            <Cell
              key={position}
              testID={`board-${isSlot ? 'slot' : 'tile'}-${index}`}
              label={isSlot ? props.slotLabel(index, tile) : props.homeLabel(index, isEmpty)}
              emphasis={emphasis}
              selectedTone={isChosen ? tone : undefined}
              onPress={readOnly ? undefined : () => tap(spot)}
              style={[
                placedAt(rect),
                isEmpty ? spotStyles[kind] : !emphasis && tileLook(tone),
                cornersFor(rect),
                isChosen && styles.lifted,
              ]}
            >
              {!isEmpty && <Landing key={tile}>{drawTile(tile, rect)}</Landing>}
            </Cell>
          );
        })}
        {source && carried !== undefined && (
          <CarriedTile from={source.rect} travel={drag.travel} tone={tone}>
            {drawTile(carried, source.rect)}
          </CarriedTile>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // A hint or a mark takes over the ring, so a choice shows by its tilt as well.
  lifted: { transform: [{ scale: 1.05 }, { rotate: '-2deg' }] },
});
