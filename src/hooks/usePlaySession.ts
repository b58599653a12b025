import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Routes } from '@/components/navigation/routes';
import { SECOND } from '@/lib/time';
import { setMusicPlaying } from '@/services/audio';
import { enterForeground, notePlayTime, shouldOfferStretch } from '@/store/session';

import { isDragging } from './useDrag';
import { useForeground } from './useForeground';
import { useFarmDispatch, useFarmSelector } from './useStore';
import { useEvery } from './useTimers';

const HEARTBEAT = 10 * SECOND;
const STRETCH_SCREENS: readonly (keyof Routes)[] = ['Map', 'Workbook', 'Puzzle', 'Game'];

/** What goes on while the app is in the foreground: music, and counting towards a stretch. */
export function usePlaySession(navigation: NavigationContainerRef<Routes>): void {
  const dispatch = useFarmDispatch();
  const foreground = useForeground();
  const musicOn = useFarmSelector((state) => state.settings.musicOn);

  useEffect(() => setMusicPlaying(foreground && musicOn), [foreground, musicOn]);

  useEffect(() => {
    if (!foreground) return;
    dispatch(enterForeground());
    return () => dispatch(notePlayTime());
  }, [dispatch, foreground]);

  useEvery(foreground ? HEARTBEAT : null, () => {
    dispatch(notePlayTime());
    const screen = navigation.getCurrentRoute()?.name;
    const goodMoment = STRETCH_SCREENS.some((name) => name === screen) && !isDragging();
    if (goodMoment && dispatch(shouldOfferStretch())) navigation.navigate('Stretch');
  });
}
