import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { pictureName, type PictureId } from '@/content/pictures';
import { useLayout } from '@/hooks/useLayout';

const WORD_GAP = 4.5;

export interface Sentence {
  words: string;
  /** The words that decide a clue's meaning, with spaces between. They are set in bold. */
  stressed: string;
  pictures: readonly PictureId[];
}

/** A sentence with each picture set just before its name. */
export const ClueWords = memo(function ClueWords({
  words,
  stressed,
  pictures,
  pictureSize,
}: Sentence & { pictureSize: number }): ReactElement {
  const { textScale } = useLayout();
  return (
    <Row style={[styles.sentence, { columnGap: WORD_GAP * textScale }]}>
      {words.split(' ').map((word, index) => {
        const name = word.toLowerCase().replace(/[.,]/, '');
        const picture = pictures.find((id) => pictureName(id) === name);
        return picture ? (
          <Row key={index} style={styles.named}>
            <Picture id={picture} size={pictureSize} />
            <Text>{word}</Text>
          </Row>
        ) : (
          <Text key={index} variant={stressed.split(' ').includes(name) ? 'label' : 'body'}>
            {word}
          </Text>
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  sentence: { flex: 1, flexWrap: 'wrap', rowGap: 0 },
  // Pictures have a clear rim, so two lines of them can sit closer than their frames.
  named: { gap: 3, marginVertical: -1 },
});
