import { StackActions } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Ponder } from '@/components/art/Ponder';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useFarmNavigation, type ScreenProps } from '@/components/navigation/routes';
import { NumberPad } from '@/components/NumberPad';
import { arrange, Row } from '@/components/Row';
import { AnnouncedText, Text } from '@/components/Text';
import { colors, tones } from '@/config/colors';
import { radius } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { useFarmDispatch, useFarmSelector } from '@/hooks/useStore';
import { useEvery } from '@/hooks/useTimers';
import { SECOND } from '@/lib/time';
import type { GateQuestion } from '@/rules/gate';
import { answerGate, askGateQuestion, watchGateLock } from '@/store/gate';

const MAX_DIGITS = 3;

function Question({ left, right, onPass }: GateQuestion & { onPass: () => void }): ReactElement {
  const { t } = useTranslation();
  const { scale, textScale } = useLayout();
  const dispatch = useFarmDispatch();
  const [typed, setTyped] = useState('');
  const [missed, setMissed] = useState(false);

  function submit(): void {
    setTyped('');
    if (dispatch(answerGate(Number(typed)))) onPass();
    else setMissed(true);
  }

  return (
    <>
      <AnnouncedText centred color={missed ? tones.lookAgain.ink : colors.text}>
        {t(missed ? 'gate.missed' : 'gate.ask')}
      </AnnouncedText>
      <Row style={arrange.centre}>
        <Text testID="gate-question" variant="display">
          {t('gate.question', { left, right })}
        </Text>
        <View
          style={[arrange.centre, styles.answer, { width: 84 * textScale, height: 48 * textScale }]}
        >
          <Text testID="gate-answer" variant="display">
            {typed}
          </Text>
        </View>
      </Row>
      <View style={arrange.centre}>
        <NumberPad
          shape="tall"
          width={240 * scale}
          height={222 * scale}
          onDigit={(digit) => setTyped((digits) => `${digits}${digit}`.slice(0, MAX_DIGITS))}
          onErase={() => setTyped((digits) => digits.slice(0, -1))}
        />
      </View>
      <Button
        testID="gate-submit"
        icon="arrow-forward"
        label={t('gate.submit')}
        disabled={typed === ''}
        onPress={submit}
      />
    </>
  );
}

export function GateScreen({ route }: ScreenProps<'Gate'>): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const navigation = useFarmNavigation();
  const dispatch = useFarmDispatch();
  const { question, wait } = useFarmSelector((state) => state.gate);
  const { next } = route.params;
  const locked = wait > 0;

  useLayoutEffect(() => dispatch(askGateQuestion()), [dispatch]);
  useEvery(locked ? SECOND / 2 : null, () => dispatch(watchGateLock()));

  // The gate is replaced, so going back never lands on one that is already passed.
  const pass = (): void => navigation.dispatch(StackActions.replace(next.name, next.params));

  return (
    <Dialog
      testID="gate-card"
      title={t('gate.title')}
      picture={locked && <Ponder size={96 * scale} />}
      onClose={navigation.goBack}
    >
      {locked ? (
        <Text testID="gate-locked" centred>
          {t('gate.locked', { count: Math.ceil(wait / SECOND) })}
        </Text>
      ) : (
        question && <Question {...question} onPass={pass} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  answer: { borderWidth: 2, borderColor: tones.main.ink, borderRadius: radius.sm },
});
