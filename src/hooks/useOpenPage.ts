import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { towardsSubscription, useFarmNavigation } from '@/components/navigation/routes';
import type { PageAddress } from '@/rules/workbooks';
import { selectStanding } from '@/store/family';
import { openPage, selectOpenPage } from '@/store/page';
import type { State } from '@/store/types';

import { useFarmDispatch } from './useStore';

/** Opens a page from any screen, or the gate if the page is padlocked. */
export function useOpenPage(): (page: PageAddress) => Promise<void> {
  const navigation = useFarmNavigation();
  const dispatch = useFarmDispatch();
  const store = useStore<State>();

  return useCallback(
    async (page) => {
      // The second half of a double tap would count as coming back to the page.
      if (!navigation.isFocused()) return;
      const outcome = await dispatch(openPage(page));
      if (!outcome || !navigation.isFocused()) return;
      if (outcome === 'padlocked')
        return navigation.navigate('Gate', towardsSubscription({ page }));

      const { puzzleType } = selectOpenPage(store.getState()).page;
      const met = selectStanding(store.getState()).metTypes.includes(puzzleType);
      // Wherever the child came from, Back leads to the page's own workbook and then the map.
      const [map, workbook] = navigation.getState().routes;
      const routes = [
        { key: map?.key, name: 'Map' },
        { key: workbook?.key, name: 'Workbook', params: { workbook: page.workbook } },
        { name: 'Puzzle' },
        ...(met ? [] : [{ name: 'PuzzleGuide', params: { puzzleType } }]),
      ];
      navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
    },
    [dispatch, navigation, store],
  );
}
