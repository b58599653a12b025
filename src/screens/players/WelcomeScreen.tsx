import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Landscape } from '@/components/art/farm/Landscape';
import { PLACE_ASPECT, PlaceArt } from '@/components/art/farm/PlaceArt';
import { Picture } from '@/components/art/Picture';
import { Ponder } from '@/components/art/Ponder';
import { Measured, type Frame } from '@/components/Measured';
import { Screen } from '@/components/Screen';
import { Glyph } from '@/components/Text';
import { tones } from '@/config/colors';
import { useLayout } from '@/hooks/useLayout';

import { NewPlayerForm } from './NewPlayerForm';

/** With the keyboard up there is less room than this, and the form comes first. */
const LEAST_HEIGHT = 80;
/** About what the form and its button take on a phone. */
const FORM_HEIGHT = 400;

function Greeting({ width, height }: Frame): ReactElement {
  const { t } = useTranslation();
  const barn = Math.min(height * 0.7, width * 0.4);
  return (
    <View style={[styles.greeting, { height }]}>
      <Glyph role="heading" size={barn * 0.27} weight="bold" color={tones.main.ink}>
        {t('common.appName')}
      </Glyph>
      <View style={styles.yard}>
        <Ponder size={barn * 0.55} />
        <PlaceArt place="barn" width={barn * PLACE_ASPECT} />
        <Picture id="sheep" size={barn * 0.42} />
      </View>
    </View>
  );
}

export function WelcomeScreen(): ReactElement {
  const { scale } = useLayout();
  const horizonIn = ({ height }: Frame): number =>
    Math.max(LEAST_HEIGHT, (height - FORM_HEIGHT * scale) * 0.6);
  return (
    <Screen
      testID="welcome-screen"
      backdrop={(frame) => <Landscape {...frame} horizon={horizonIn(frame)} />}
    >
      <NewPlayerForm
        picture={
          <Measured>{(frame) => frame.height >= LEAST_HEIGHT && <Greeting {...frame} />}</Measured>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', justifyContent: 'space-evenly' },
  yard: { flexDirection: 'row', alignItems: 'flex-end' },
});
