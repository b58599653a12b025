import '@/i18n';

import { edition } from '@edition';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { Farm } from '@/screens/Farm';
import { playCue } from '@/services/audio';
import { connect } from '@/services/database/connect';
import { keepPhonesUpright } from '@/services/orientation';
import { createStore } from '@/store';

void preventAutoHideAsync();
void keepPhonesUpright();

const store = createStore({
  connect,
  playCue,
  billing: edition.billing,
  newId: randomUUID,
  now: () => Date.now(),
  minutesBehindUtc: () => new Date().getTimezoneOffset(),
});

export function App(): ReactElement {
  return <Farm store={store} />;
}
