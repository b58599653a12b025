import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { isTabletSized } from '@/config/layout';

/** Android's manifest cannot tell a phone from a tablet. */
export async function keepPhonesUpright(): Promise<void> {
  if (!isTabletSized(Dimensions.get('screen'))) await lockAsync(OrientationLock.PORTRAIT_UP);
}
