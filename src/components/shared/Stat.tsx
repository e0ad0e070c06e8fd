import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spellOutUnits } from '../../lib/format/rupees';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { estimateWidthInEm } from '../../theme/typography';
import { Caption } from './AppText';
import { FittedFigure } from './FittedFigure';
import { Row } from './Flex';

/** At the default text size. A `StatRow` wraps before its columns or figures get smaller. */
const MIN_COLUMN_WIDTH = 72;
const MIN_FIGURE_SIZE = 13;

interface SeriesLabelProps {
  label: string;
  color: ColorName;
}

/** A label with the dot of its chart series. */
export const SeriesLabel = memo(function SeriesLabel({ label, color }: SeriesLabelProps) {
  return (
    <View style={styles.seriesLabel}>
      <View style={[styles.dot, { backgroundColor: useTheme().colors[color] }]} />
      <Caption>{label}</Caption>
    </View>
  );
});

interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

/** Labelled figures in equal columns. */
export function StatRow({ stats }: { stats: Stat[] }) {
  const { fontScale } = useLayout();
  const figureWidths = stats.map(({ value }) => estimateWidthInEm(value) * MIN_FIGURE_SIZE);
  const flexBasis = Math.max(MIN_COLUMN_WIDTH, ...figureWidths) * fontScale;

  return (
    <Row wrap gap="xs" style={styles.statRow}>
      {stats.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={spellOutUnits(`${label}: ${value}`)}
          style={[styles.stat, { flexBasis }]}
        >
          <Caption>{label}</Caption>
          <FittedFigure color={color}>{value}</FittedFigure>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  seriesLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  statRow: { alignItems: 'flex-end' },
  stat: { flexGrow: 1, flexShrink: 1 },
});
