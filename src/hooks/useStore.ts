import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { selectStanding } from '@/store/family';
import type { Dispatch, State } from '@/store/types';
import type { Standing } from '@/types/records';

export const useFarmDispatch = useDispatch.withTypes<Dispatch>();
export const useFarmSelector = useSelector.withTypes<State>();

/** Holds still while the screen is covered, so the child is there to see it change. */
export function useStandingInView(): Standing {
  const focused = useIsFocused();
  return useFarmSelector(selectStanding, (shown, latest) => !focused || shown === latest);
}
