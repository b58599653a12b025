import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/config/colors';
import { radius, space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';

import { Icon, type IconName } from './Icon';
import { arrange, Row } from './Row';
import { AnnouncedText, Text } from './Text';

interface Props {
  icon: IconName;
  tone: Tone;
  /** News: it stands on its tint and is read out. */
  alert?: boolean;
  testID?: string;
  children: string;
}

/** A sentence with an icon. */
export function Note({ icon, tone, alert = false, testID, children }: Props): ReactElement {
  const { scale } = useLayout();
  const Words = alert ? AnnouncedText : Text;
  return (
    <Row style={alert && [styles.alert, { backgroundColor: tone.tint }]}>
      <Icon name={icon} size={22 * scale} color={tone.ink} />
      <Words testID={testID} style={arrange.fill}>
        {children}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({ alert: { padding: space.md, borderRadius: radius.md } });
