import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { arrange } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, tones } from '@/config/colors';
import { target } from '@/config/layout';
import { radius } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { useFarmDispatch, useFarmSelector } from '@/hooks/useStore';
import { changeSettings } from '@/store/settings';

interface Props {
  setting: 'musicOn' | 'soundOn';
  icon: IconName;
}

/** The whole row is the switch, since the system's own is too small a target for a child. */
export function SoundSwitch({ setting, icon }: Props): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const dispatch = useFarmDispatch();
  const on = useFarmSelector((state) => state.settings[setting]);
  const knob = 26 * scale;
  return (
    <Touchable
      testID={`settings-${setting}`}
      role="switch"
      aria-checked={on}
      label={t(`settings.${setting}`)}
      onPress={() => dispatch(changeSettings({ [setting]: !on }))}
      style={[arrange.row, { minHeight: target.button * scale }]}
    >
      <Icon name={icon} size={22 * scale} color={tones.main.ink} />
      <Text style={arrange.fill}>{t(`settings.${setting}`)}</Text>
      <View style={[styles.track, { width: knob * 2.1 }, on && styles.on]}>
        <View style={[styles.knob, { width: knob, height: knob }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radius.round, backgroundColor: colors.strongBorder },
  on: { alignItems: 'flex-end', backgroundColor: tones.main.ink },
  knob: { borderRadius: radius.round, backgroundColor: colors.card },
});
