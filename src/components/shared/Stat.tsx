import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spellOutUnits } from '../../lib/format/rupees';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { Caption } from './AppText';
import { FittedFigure } from './FittedFigure';

/** The narrowest column, at the default text size, before a `StatRow` wraps. */
const MIN_STAT_WIDTH = 72;

export const SeriesLabel = memo(function SeriesLabel({
  label,
  color,
}: {
  label: string;
  color: ColorName;
}) {
  return (
    <View style={styles.labelRow}>
      <View style={[styles.dot, { backgroundColor: useTheme().colors[color] }]} />
      <Caption>{label}</Caption>
    </View>
  );
});

interface StatProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Ties the figure to a chart series. */
  dotColor?: ColorName;
}

/** A labelled figure. */
export function Stat({ label, value, valueColor, dotColor }: StatProps) {
  return (
    <View accessible accessibilityLabel={spellOutUnits(`${label}: ${value}`)}>
      {dotColor ? <SeriesLabel label={label} color={dotColor} /> : <Caption>{label}</Caption>}
      <FittedFigure variant="cardTitle" color={valueColor}>
        {value}
      </FittedFigure>
    </View>
  );
}

/** Equal columns that wrap when the text is large. */
export function StatRow({ children }: { children: ReactNode[] }) {
  const flexBasis = MIN_STAT_WIDTH * useLayout().fontScale;
  return (
    <View style={styles.statRow}>
      {children.map((stat, index) => (
        <View key={index} style={[styles.column, { flexBasis }]}>
          {stat}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  statRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  column: { flexGrow: 1, flexShrink: 1 },
});
