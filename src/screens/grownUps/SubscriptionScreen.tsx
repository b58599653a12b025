import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceArt } from '@/components/art/farm/PlaceArt';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { useFarmNavigation, type ScreenProps } from '@/components/navigation/routes';
import { Note } from '@/components/Note';
import { Column, Screen } from '@/components/Screen';
import { ScrollingColumn } from '@/components/ScrollingColumn';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { colors, tones } from '@/config/colors';
import { PLAN } from '@/config/plan';
import { useLayout } from '@/hooks/useLayout';
import { useOpenPage } from '@/hooks/useOpenPage';
import { useFarmDispatch, useFarmSelector } from '@/hooks/useStore';
import { FREE_WORLD_PAGES } from '@/rules/workbooks';
import {
  requestSubscription,
  selectSubscribed,
  type BillingOutcome,
  type BillingRequest,
} from '@/store/subscription';

function PlanDetails(): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  return (
    <ScrollingColumn align="center">
      <Section title={PLAN.name} mark={<PlaceArt place="barn" width={64 * scale} />}>
        <Note icon="infinite" tone={tones.main}>
          {t('subscription.everything')}
        </Note>
        <Note icon="people" tone={tones.main}>
          {t('subscription.everyone')}
        </Note>
        <Note icon="star" tone={tones.main}>
          {t('subscription.worldsByStars')}
        </Note>
        <Text color={colors.softText}>{t(`subscription.renews.${PLAN.period}`)}</Text>
      </Section>
      <Section title={t('subscription.freeTitle')}>
        <Text>{t('subscription.free', { pages: FREE_WORLD_PAGES })}</Text>
      </Section>
    </ScrollingColumn>
  );
}

export function SubscriptionScreen({ route }: ScreenProps<'Subscription'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useFarmNavigation();
  const dispatch = useFarmDispatch();
  const openPage = useOpenPage();
  const subscribed = useFarmSelector(selectSubscribed);
  const { wanted, restoreNow } = route.params;
  const [request, setRequest] = useState<BillingRequest | null>(restoreNow ? 'restore' : null);
  const [outcome, setOutcome] = useState<BillingOutcome>();
  const status = request ? 'waiting' : (outcome ?? (subscribed && 'subscribed'));

  useEffect(() => {
    if (!request) return;
    void dispatch(requestSubscription(request)).then((answer) => {
      setOutcome(answer);
      setRequest(null);
    });
  }, [dispatch, request]);

  useEffect(() => {
    if (!subscribed || !wanted) return;
    if ('page' in wanted) void openPage(wanted.page);
    else navigation.replace('GameSetup', { kind: wanted.game });
  }, [subscribed, wanted, openPage, navigation]);

  return (
    <Screen testID="subscription-screen">
      <Header title={t('subscription.title')} />
      <PlanDetails />
      {status && (
        <Column>
          <Note
            alert
            testID="subscription-status"
            icon={status === 'subscribed' ? 'checkmark-circle' : 'information-circle'}
            tone={status === 'subscribed' ? tones.main : tones.lookAgain}
          >
            {t(`subscription.outcomes.${status}`)}
          </Note>
        </Column>
      )}
      <Footer>
        <Button
          testID="subscription-restore"
          icon="refresh"
          variant="outline"
          label={t('subscription.restore')}
          disabled={request !== null}
          onPress={() => setRequest('restore')}
        />
        {!subscribed && (
          <Button
            testID="subscription-subscribe"
            icon="key"
            label={t('subscription.subscribe')}
            disabled={request !== null}
            onPress={() => setRequest('purchase')}
          />
        )}
      </Footer>
    </Screen>
  );
}
