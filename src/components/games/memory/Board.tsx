import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PictureId } from '@/content/pictures';
import { countHeld } from '@/games/claims';
import type { Side } from '@/games/contract';
import { TURN_BACK, type MemoryState } from '@/games/memory';
import { say } from '@/i18n';
import { at } from '@/lib/lists';

import type { GameBoardProps } from '../contract';
import { Scored } from '../Scored';
import { MemoryCard } from './MemoryCard';

/** No two could be mixed up at a glance. */
const FACES: readonly PictureId[] = [
  'cow',
  'pig_face',
  'tractor',
  'apple',
  'sunflower',
  'carrot',
  'duck',
  'grapes',
];

const MISS_SHOWN_MS = 1500;

export function MemoryBoard({
  state,
  legalMoves,
  names,
  frame,
  onMove,
}: GameBoardProps<MemoryState>): ReactElement {
  const isMiss = legalMoves.includes(TURN_BACK);
  useEffect(() => {
    if (!isMiss) return;
    // It repeats because no tap can make this move: one ignored send would strand the game.
    const timer = setInterval(() => onMove(TURN_BACK), MISS_SHOWN_MS);
    return () => clearInterval(timer);
  }, [isMiss, onMove]);

  function pairsOf(side: Side): string {
    return say({ key: 'games.memory.score', values: { count: countHeld(state.wonBy, side) / 2 } });
  }

  return (
    <Scored frame={frame} names={names} scoreOf={pairsOf}>
      {(size) => (
        <View style={{ height: size }}>
          {state.wonBy.map((owner, card) => {
            const isTurned = state.turned.includes(card);
            return (
              <MemoryCard
                key={card}
                move={card}
                picture={owner || isTurned ? at(FACES, at(state.faces, card)) : null}
                owner={owner}
                name={owner ? names[owner] : ''}
                isLegal={legalMoves.includes(card)}
                isLast={isTurned || state.lastPair.includes(card)}
                boardSize={size}
                onMove={onMove}
              />
            );
          })}
        </View>
      )}
    </Scored>
  );
}
