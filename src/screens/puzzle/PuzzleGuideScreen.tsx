import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { viewFor } from '@/components/boards/registry';
import { HowToPlay } from '@/components/HowToPlay';
import type { ScreenProps } from '@/components/navigation/routes';
import { tones } from '@/config/colors';
import { useLayout } from '@/hooks/useLayout';
import { useFarmDispatch } from '@/hooks/useStore';
import { worldOf } from '@/rules/worlds';
import { meetType } from '@/store/family';

const EXAMPLE_WIDTH = 280;

export function PuzzleGuideScreen({ route }: ScreenProps<'PuzzleGuide'>): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const dispatch = useFarmDispatch();
  const { puzzleType } = route.params;
  const { Example } = viewFor(puzzleType);

  useEffect(() => dispatch(meetType(puzzleType)), [dispatch, puzzleType]);

  return (
    <HowToPlay words={t(`${puzzleType}.howTo`)}>
      <View aria-hidden>
        <Example width={EXAMPLE_WIDTH * scale} tone={tones[worldOf(puzzleType)]} />
      </View>
    </HowToPlay>
  );
}
