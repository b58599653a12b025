import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { tones } from '@/config/colors';
import { useFarmDispatch } from '@/hooks/useStore';
import { refreshEntitlement } from '@/store/subscription';

import { billing } from './billing';
import { addDemoPlayers } from './demoPlayers';
import { FAULTS } from './localBilling';

/** Its words stay out of the translations, which every release holds. */
export function DevPanel(): ReactElement {
  const dispatch = useFarmDispatch();
  const [lastDone, setLastDone] = useState('nothing yet');

  const actions: Record<string, () => unknown> = {
    'Add demo players': () => dispatch(addDemoPlayers()),
    ...Object.fromEntries(
      FAULTS.map((fault) => [`Next call: ${fault}`, () => billing.failNextCall(fault)]),
    ),
    'Check the entitlement': () => dispatch(refreshEntitlement()),
    'End the subscription': () =>
      billing.endSubscription().then(() => dispatch(refreshEntitlement())),
  };

  return (
    <Section testID="dev-panel" title="Development panel">
      {Object.entries(actions).map(([label, action]) => (
        <Button
          key={label}
          icon="construct"
          variant="outline"
          tone={tones.hint}
          label={label}
          onPress={async () => {
            await action();
            setLastDone(label);
          }}
        />
      ))}
      <Text testID="dev-last-done">Last done: {lastDone}</Text>
    </Section>
  );
}
