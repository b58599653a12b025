import type { ComponentProps, ReactElement } from 'react';

import { tones } from '@/config/colors';

import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { useFarmNavigation } from './navigation/routes';

interface Props extends Omit<ComponentProps<typeof Dialog>, 'children'> {
  keepLabel: string;
  confirmLabel: string;
  confirmIcon: IconName;
  onConfirm: () => void;
}

/** Asks before something is lost for good. Keeping it is the main button. */
export function Confirmation({
  keepLabel,
  confirmLabel,
  confirmIcon,
  onConfirm,
  ...dialog
}: Props): ReactElement {
  const navigation = useFarmNavigation();
  return (
    <Dialog {...dialog}>
      <Button
        testID="confirm-keep"
        icon="arrow-undo"
        label={keepLabel}
        onPress={navigation.goBack}
      />
      <Button
        testID="confirm-yes"
        icon={confirmIcon}
        variant="outline"
        tone={tones.barn}
        label={confirmLabel}
        onPress={onConfirm}
      />
    </Dialog>
  );
}
