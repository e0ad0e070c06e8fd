import { StyleSheet } from 'react-native';
import { Companion } from '../../components/companion/Companion';
import { AppText, Heading } from '../../components/shared/AppText';
import { IconButton } from '../../components/shared/Button';
import { ListCard } from '../../components/shared/Card';
import { Column } from '../../components/shared/Flex';
import { InfoRow } from '../../components/shared/ListRow';
import { Screen } from '../../components/shared/Screen';
import { ScreenScrollView } from '../../components/shared/ScreenScrollView';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useLayout';
import { FREE_CAPS, MAX_COMPARED_PLAN_COUNT } from '../../lib/limits';
import type { PaywallReason, StackScreenProps } from '../../navigation/routes';
import { useSetting } from '../../state/AppContext';
import { SPACING } from '../../theme/metrics';
import { PurchaseActions } from './PurchaseActions';

const { savedPlans: planCap, trackedSips: sipCap } = FREE_CAPS;

const REASONS: Record<PaywallReason, string> = {
  savedPlans: `You have used all ${planCap} free plans. Get Pro to save more, or delete one.`,
  trackedSips: `You have used all ${sipCap} free SIPs. Get Pro to track more, or delete one.`,
  restore: `This backup would take you past the free ${planCap} plans or ${sipCap} SIPs. Get Pro to restore it.`,
};

const BENEFITS = [
  { icon: 'eye-off-outline', title: 'No ads', subtitle: 'Just you and your numbers' },
  {
    icon: 'bookmark-outline',
    title: 'Unlimited saved plans',
    subtitle: `Free includes ${planCap}`,
  },
  { icon: 'wallet-outline', title: 'Unlimited tracked SIPs', subtitle: `Free includes ${sipCap}` },
  {
    icon: 'git-compare-outline',
    title: 'Compare plans',
    subtitle: `Up to ${MAX_COMPARED_PLAN_COUNT}, side by side`,
  },
] as const;

export function PaywallScreen({ route }: StackScreenProps<'Paywall'>) {
  const goBack = useGoBack();
  const isPro = useSetting('isPro');
  const { isCompact, isStacked } = useLayout();
  const offer = route.params ? REASONS[route.params.reason] : 'Pay once. Plan without limits.';

  // With large text the actions are too tall to stay fixed below the benefits.
  return (
    <Screen footer={!isStacked && <PurchaseActions />}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Column gap="xxs" style={styles.introduction}>
          <Companion mood={isPro ? 'celebrating' : 'excited'} size={isCompact ? 64 : 128} />
          <Heading variant="screenTitle" align="center">
            {isPro ? 'You’re Pro!' : 'Boond Pro'}
          </Heading>
          <AppText variant="small" color="secondaryText" align="center">
            {isPro ? 'All of this is yours, for good.' : offer}
          </AppText>
        </Column>
        <ListCard>
          {BENEFITS.map((benefit) => (
            <InfoRow key={benefit.title} {...benefit} tone={isPro ? 'gain' : 'primary'} />
          ))}
        </ListCard>
        {isStacked && <PurchaseActions />}
      </ScreenScrollView>
      <IconButton
        variant="secondary"
        label="Close"
        icon="close"
        onPress={goBack}
        style={styles.closeButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: SPACING.xs, right: SPACING.md },
  content: { justifyContent: 'center', paddingBottom: SPACING.sm },
  introduction: { alignItems: 'center', marginVertical: SPACING.xs },
});
