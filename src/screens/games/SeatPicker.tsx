import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarPicture } from '@/components/art/AvatarPicture';
import { SideMark } from '@/components/games/SideMark';
import { Icon } from '@/components/Icon';
import { NameField } from '@/components/NameField';
import { Option } from '@/components/Option';
import { arrange } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { colors } from '@/config/colors';
import { space } from '@/config/spacing';
import type { Side } from '@/games/contract';
import { useLayout } from '@/hooks/useLayout';
import type { NameProblem } from '@/rules/names';
import { seatFor } from '@/rules/seats';
import type { Player, Seat } from '@/types/records';

interface Props {
  side: Side;
  seat: Seat;
  players: Player[];
  problem: NameProblem | undefined;
  onChange: (seat: Seat) => void;
}

/** Picks who plays one side: a profile, or a guest with a typed name. */
export function SeatPicker({ side, seat, players, problem, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const title = t(`setup.sides.${side}`);
  const guest = seat.playerId === null;

  return (
    <Section
      testID={`setup-${side}`}
      title={title}
      mark={<SideMark side={side} size={28 * scale} />}
    >
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {players.map((player) => (
          <Option
            key={player.id}
            label={player.name}
            chosen={player.id === seat.playerId}
            onPress={() => onChange(seatFor(player))}
          >
            <AvatarPicture avatar={player.avatar} size={30 * scale} />
            <Text variant="label" style={arrange.shrink}>
              {player.name}
            </Text>
          </Option>
        ))}
        <Option
          label={t('setup.guest')}
          chosen={guest}
          onPress={() => onChange(guest ? seat : seatFor())}
        >
          <Icon name="person" size={22 * scale} color={colors.softText} />
          <Text variant="label">{t('setup.guest')}</Text>
        </Option>
      </View>
      {guest && (
        <NameField
          testID={`setup-guest-${side}`}
          label={t('setup.guestName')}
          value={seat.name}
          problem={problem}
          onChangeText={(name) => onChange({ ...seat, name })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
