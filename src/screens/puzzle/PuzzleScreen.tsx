import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { viewFor } from '@/components/boards/registry';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { Measured } from '@/components/Measured';
import { useFarmNavigation } from '@/components/navigation/routes';
import { arrange } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Stars } from '@/components/Stars';
import { tones } from '@/config/colors';
import { space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { useFarmDispatch, useFarmSelector } from '@/hooks/useStore';
import { useAfter } from '@/hooks/useTimers';
import { say } from '@/i18n';
import { at } from '@/lib/lists';
import type { MoveMaker } from '@/puzzles/contract';
import { boardToMoveOnTo, type Progress } from '@/puzzles/progress';
import { worldOf, type PuzzleType } from '@/rules/worlds';
import { selectOpenPage } from '@/store/page';
import { makeMove, rereadHint, showBoard } from '@/store/play';

import { PuzzleButtons } from './PuzzleButtons';
import { remarkOn } from './remarks';
import { RoundStrip } from './RoundStrip';
import { Speech } from './Speech';
import { WelcomeBack } from './WelcomeBack';

/** Long enough to see the card chosen, and for a double tap to end. */
const BEAT = 650;

interface TitleProps {
  puzzleType: PuzzleType;
  gritForReturning: number;
}

const Title = memo(function Title({ puzzleType, gritForReturning }: TitleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useFarmNavigation();
  return (
    <View>
      <Header
        title={t(`${puzzleType}.name`)}
        tone={tones[worldOf(puzzleType)]}
        onHowToPlay={() => navigation.navigate('PuzzleGuide', { puzzleType })}
      />
      {gritForReturning > 0 && <WelcomeBack points={gritForReturning} />}
    </View>
  );
});

function DoneFooter({ stars }: { stars: number }): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const navigation = useFarmNavigation();
  return (
    <Footer>
      <View
        accessible
        testID="puzzle-stars"
        role="img"
        aria-label={t('common.stars', { count: stars })}
        style={arrange.centre}
      >
        <Stars size={46 * scale} earned={stars} />
      </View>
      <Button
        icon="book"
        variant="outline"
        label={t('puzzle.toWorkbook')}
        onPress={navigation.goBack}
      />
    </Footer>
  );
}

export function PuzzleScreen(): ReactElement {
  const dispatch = useFarmDispatch();
  const { isTablet } = useLayout();
  const { page, progress, workbook, gritForReturning } = useFarmSelector(selectOpenPage);
  const { Board, movesOnByItself } = viewFor(page.puzzleType);
  const tone = tones[worldOf(page.puzzleType)];
  const done = page.state === 'done';
  const remark = remarkOn(progress, done);

  // The page moves on only if the child's own move is still the last thing that happened.
  const [afterMove, setAfterMove] = useState<Progress>();
  const onward = movesOnByItself && afterMove === progress ? boardToMoveOnTo(progress) : undefined;
  const show = (index: number): void => dispatch(showBoard(index));
  useAfter(
    onward === undefined ? null : BEAT,
    () => onward !== undefined && show(onward),
    progress,
  );

  const move = useCallback(
    (maker: MoveMaker) => setAfterMove(dispatch(makeMove(maker))),
    [dispatch],
  );
  const reread = useCallback(() => dispatch(rereadHint()), [dispatch]);

  return (
    <Screen testID="puzzle-screen" tone={tone}>
      <Title puzzleType={page.puzzleType} gritForReturning={gritForReturning} />
      <Speech
        words={say(remark.message)}
        background={remark.background}
        onReread={!done && page.hintsUsed > 0 ? reread : undefined}
      />
      {progress.boards.length > 1 && <RoundStrip progress={progress} tone={tone} onShow={show} />}
      <Measured
        testID="puzzle-board"
        style={
          isTablet
            ? { margin: space.lg, marginBottom: space.sm }
            : { marginTop: space.sm, marginHorizontal: space.md }
        }
      >
        {(frame) => (
          <Board
            key={`${page.id}/${progress.shown}`}
            {...at(progress.boards, progress.shown)}
            focus={remark.focus}
            readOnly={done}
            frame={frame}
            tone={tone}
            onMove={move}
          />
        )}
      </Measured>
      {done ? (
        <DoneFooter stars={page.stars} />
      ) : (
        <PuzzleButtons
          workbook={workbook}
          hintsUsed={page.hintsUsed}
          pointAtCheck={remark.pointsAtCheck}
        />
      )}
    </Screen>
  );
}
