import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Mark } from '../../components/Mark';
import { PageHero } from '../../components/PageHero';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { getCapacity } from '../../hooks/useCapacity';
import { useEngineValue } from '../../hooks/useEngineValue';
import { useSubscriptionStatus } from '../../hooks/useFamily';
import { usePurchaseRecovery } from '../../hooks/usePurchaseRecovery';
import { useToast } from '../../hooks/useToast';
import { useWindow } from '../../hooks/useWindow';
import { describeReachedLimit, isPremiumStatus } from '../../lib/subscription/capacity';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { PlanComparison } from './PlanComparison';
import { PlanStatus } from './PlanStatus';
import { SubscriptionFooter } from './SubscriptionFooter';

const TITLE = 'Kinweek Plus';
const TAGLINE = 'One subscription for the whole family.';
// On a shorter screen, the PageHero would push the comparison out of view.
const MIN_HEIGHT_FOR_HERO = 700;

export function SubscriptionScreen({ navigation, route }: ScreenProps<'Subscription'>): ReactNode {
  const { reachedLimit, requestedCount = 1 } = route.params ?? {};
  const hasHero = useWindow().height >= MIN_HEIGHT_FOR_HERO;
  const showToast = useToast();
  const isPremium = isPremiumStatus(useSubscriptionStatus());
  const reason = useEngineValue(
    (engine) =>
      reachedLimit &&
      describeReachedLimit(reachedLimit, getCapacity(engine, reachedLimit), requestedCount),
  );
  const subtitle = reason ? `${reason}\n${TAGLINE}` : TAGLINE;

  // Finds a payment that is not verified yet, before the owner pays again.
  usePurchaseRecovery();

  // Closing this screen resumes the action that `reachedLimit` interrupted.
  useEffect(() => {
    if (reachedLimit && isPremium && navigation.isFocused()) {
      navigation.goBack();
      showToast({ message: 'Kinweek Plus is active' });
    }
  }, [isPremium, navigation, reachedLimit, showToast]);

  return (
    <Screen>
      <ScreenHeader title={hasHero ? undefined : TITLE} leaveButton="close" />
      <ScrollContent tabIndex={0} contentContainerStyle={styles.content}>
        {hasHero ? (
          <PageHero title={TITLE} subtitle={subtitle}>
            <Mark size={72} />
          </PageHero>
        ) : (
          <Text tone="secondary" isCentred>
            {subtitle}
          </Text>
        )}
        <PlanStatus />
        <PlanComparison />
      </ScrollContent>
      <BottomBar>
        <View style={styles.footer}>
          <SubscriptionFooter />
        </View>
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  footer: { gap: spacing.sm },
});
