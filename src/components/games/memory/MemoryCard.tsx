import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Picture } from '@/components/art/Picture';
import { rowAndColumn, squareAt } from '@/components/grid';
import { colors } from '@/config/colors';
import { softShadow } from '@/config/layout';
import { pictureName, type PictureId } from '@/content/pictures';
import type { Claim } from '@/games/claims';
import { useOneShot } from '@/hooks/useOneShot';
import { say } from '@/i18n';

import { GLOW } from '../lastMove';
import { MoveSpot, type SpotProps } from '../MoveSpot';
import { SIDE_TONES, SideMark } from '../SideMark';
import { CARD_CORNER, CardBack } from './CardBack';

const CARDS_ACROSS = 4;

function Turning({ style, ...rest }: ViewProps): ReactElement {
  const progress = useOneShot({ duration: 180 });
  const widening = useAnimatedStyle(() => ({
    transform: [{ scaleX: 0.2 + 0.8 * progress.get() }],
  }));
  return <Animated.View style={[style, widening]} {...rest} />;
}

interface Props extends SpotProps {
  /** Null while face down, so that the card has nothing to give away. */
  picture: PictureId | null;
  owner: Claim;
  name: string;
  boardSize: number;
}

function labelOf({ move, picture, owner, name }: Props): string {
  const place = rowAndColumn(move, CARDS_ACROSS);
  if (!picture) return say({ key: 'games.memory.faceDown', values: place });
  return say({
    key: owner ? 'games.memory.won' : 'games.memory.faceUp',
    values: { ...place, picture: pictureName(picture), name },
  });
}

export const MemoryCard = memo(function MemoryCard(props: Props): ReactElement {
  const { move, isLegal, isLast, onMove, picture, owner, boardSize } = props;
  const gap = boardSize / 42;
  const size = (boardSize - gap * (CARDS_ACROSS - 1)) / CARDS_ACROSS;
  const paper = owner ? SIDE_TONES[owner].tint : colors.card;
  const card = [styles.card, { borderRadius: size * CARD_CORNER }];
  return (
    <MoveSpot
      move={move}
      isLegal={isLegal}
      isLast={isLast}
      onMove={onMove}
      label={labelOf(props)}
      style={squareAt(move, { columns: CARDS_ACROSS, square: size, gap })}
    >
      {picture ? (
        <Turning
          key="face"
          style={[
            card,
            {
              backgroundColor: paper,
              borderColor: isLast ? GLOW : colors.card,
              borderWidth: size * 0.05,
            },
          ]}
        >
          <Picture id={picture} size={size * (owner ? 0.58 : 0.72)} />
          {owner && (
            <View style={styles.owner}>
              <SideMark side={owner} size={size * 0.21} />
            </View>
          )}
        </Turning>
      ) : (
        <Turning key="back" style={card}>
          <CardBack size={size} />
        </Turning>
      )}
    </MoveSpot>
  );
});

const styles = StyleSheet.create({
  card: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    ...softShadow,
  },
  owner: { position: 'absolute', top: '4%', left: '4%' },
});
