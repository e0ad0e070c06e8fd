import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SummaryCard } from '../../../components/shared/Card';
import { BackgroundGradient } from '../../../components/shared/Screen';
import { useLayout } from '../../../hooks/useLayout';
import { RADII, SPACING } from '../../../theme/metrics';
import { Headline } from './Headline';
import { ReactiveCompanion } from './ReactiveCompanion';

/** Keeps the result in view once the summary card has scrolled away. Screen readers have the card. */
export function CompactSummary() {
  const { sideMargin } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.overlay, { paddingHorizontal: sideMargin }]}>
      <View style={styles.mask}>
        <BackgroundGradient top={-insets.top} />
      </View>
      <SummaryCard style={styles.card}>
        <View style={styles.headline}>
          <Headline variant="largeAmount" />
        </View>
        <ReactiveCompanion size={52} />
      </SummaryCard>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, paddingTop: SPACING.xs },
  // Hides the content that scrolls past the card's top corners.
  mask: { ...StyleSheet.absoluteFill, bottom: RADII.summaryCard, overflow: 'hidden' },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  headline: { flex: 1 },
});
