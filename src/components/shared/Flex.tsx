import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends FlexProps {
  wrap?: boolean;
}

export function Column({ gap, fill, style, ...viewProps }: FlexProps) {
  return <View {...viewProps} style={[gap && { gap: SPACING[gap] }, fill && styles.fill, style]} />;
}

export function Row({ wrap, style, ...props }: RowProps) {
  return <Column {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** Children at opposite ends. The last one moves to its own line if both do not fit. */
export function SpreadRow({ style, ...props }: FlexProps) {
  return <Row wrap {...props} style={[styles.spread, style]} />;
}

/** A row that becomes a column when the text is large. */
export function ReflowRow({ wrap, ...props }: RowProps) {
  return useLayout().isStacked ? <Column {...props} /> : <Row wrap={wrap} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between', columnGap: SPACING.sm, rowGap: SPACING.xxs },
});
