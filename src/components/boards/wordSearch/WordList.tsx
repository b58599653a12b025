import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { Row } from '@/components/Row';
import { Glyph } from '@/components/Text';
import { colors, type Tone } from '@/config/colors';
import { say } from '@/i18n';
import { range } from '@/lib/lists';
import type { Part } from '@/puzzles/contract';
import type { ListedWord } from '@/puzzles/wordSearch/round';
import { wordPart, type Selection } from '@/puzzles/wordSearch/selections';

import { Cell, emphasisOf, type Emphasis } from '../Cell';
import { Badge } from './Badge';
import type { ListLayout } from './layout';

interface CardProps extends ListedWord {
  found: boolean;
  height: number;
  growth: number;
  tone: Tone;
  emphasis?: Emphasis;
  testID?: string;
}

export const WordCard = memo(function WordCard({
  word,
  picture,
  found,
  height,
  growth,
  tone,
  ...rest
}: CardProps): ReactElement {
  return (
    <Cell
      label={found ? say({ key: 'word_search.found', values: { word } }) : word}
      style={[styles.card, picture && styles.even, { height, gap: 5 * growth }]}
      {...rest}
    >
      {picture && <Picture id={picture} size={Math.min(height * 0.76, 40 * growth)} />}
      <Glyph
        size={(picture ? 19 : 17) * growth}
        color={found ? colors.softText : colors.text}
        style={found && styles.struck}
      >
        {word}
      </Glyph>
      {found && <Badge icon="checkmark" size={19 * growth} tone={tone} />}
    </Cell>
  );
});

interface ListProps {
  list: readonly ListedWord[];
  selections: readonly Selection[];
  marks: readonly Part[];
  focus: readonly Part[];
  layout: ListLayout;
  tone: Tone;
}

export function WordList({ list, selections, layout, tone, ...lights }: ListProps): ReactElement {
  const { width, columns, cardHeight, gap, growth } = layout;
  const cards = list.map((listed, index) => (
    <WordCard
      key={listed.word}
      {...listed}
      testID={`board-word-${index}`}
      found={selections.some(({ word }) => word === listed.word)}
      emphasis={emphasisOf(wordPart(listed.word), lights)}
      height={cardHeight}
      growth={growth}
      tone={tone}
    />
  ));
  return (
    <View style={{ width, gap }}>
      {range(Math.ceil(cards.length / columns)).map((row) => (
        <Row key={row} style={{ gap }}>
          {cards.slice(row * columns, (row + 1) * columns)}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexGrow: 1 },
  even: { flexBasis: 0 },
  struck: { textDecorationLine: 'line-through' },
});
