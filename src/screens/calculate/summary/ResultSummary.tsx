import { memo } from 'react';
import { View } from 'react-native';
import { SummaryCard } from '../../../components/shared/Card';
import { Row } from '../../../components/shared/Flex';
import { Touchable } from '../../../components/shared/Touchable';
import { useLayout } from '../../../hooks/useLayout';
import { SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { useMilestoneEffects } from '../useMilestoneEffects';
import { Headline, HeadlineDetail } from './Headline';
import { InsightLine, useInsightSelection } from './InsightLine';
import { ReactiveCompanion } from './ReactiveCompanion';
import { ResultStats } from './ResultStats';
import { useResultAnnouncement } from './useResultAnnouncement';

/** No part of the card changes height during a drag, which would move the slider under the thumb. */
export const ResultSummary = memo(function ResultSummary() {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { highlightedMilestone } = useMilestoneEffects();
  const { selection, selectNextInsight } = useInsightSelection();
  useResultAnnouncement();

  return (
    <SummaryCard style={[styles.card, highlightedMilestone && styles.highlightedCard]}>
      <View>
        <Row style={styles.topRow}>
          <View style={styles.headline}>
            <Headline variant="display" />
          </View>
          <Touchable
            accessibilityLabel="Boond, show another insight"
            onPress={selectNextInsight}
            style={[styles.companion, !isCompact && styles.largeCompanion]}
          >
            <ReactiveCompanion size={isCompact ? 72 : 104} />
          </Touchable>
        </Row>
        <HeadlineDetail />
      </View>
      <ResultStats />
      <InsightLine selection={selection} />
    </SummaryCard>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.xs, paddingTop: 14, paddingBottom: SPACING.sm },
  highlightedCard: {
    borderColor: colors.milestoneAccent,
    boxShadow: `0 0 18px ${colors.milestoneAccent}44`,
  },
  topRow: { alignItems: 'flex-start' },
  headline: { flex: 1 },
  companion: { marginVertical: -SPACING.xs, marginRight: -SPACING.xxs },
  // Reaches down beside the detail line.
  largeCompanion: { marginBottom: -28 },
}));
