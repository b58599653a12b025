import { combineSlices } from '@reduxjs/toolkit';

import { familySlice } from './family';
import { gameSlice } from './game';
import { gateSlice } from './gate';
import { pageSlice } from './page';
import { settingsSlice } from './settings';
import { storageSlice } from './storage';
import { subscriptionSlice } from './subscription';

export const reducer = combineSlices(
  storageSlice,
  familySlice,
  pageSlice,
  settingsSlice,
  gateSlice,
  subscriptionSlice,
  gameSlice,
);
