import { LinearGradient } from 'expo-linear-gradient';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { Heading } from './AppText';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

/** The tinted card that leads a screen. */
export function SummaryCard({ style, children, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, styles.summaryCard, style]}>
      <LinearGradient colors={useTheme().summaryGradient} style={styles.gradient} />
      {children}
    </View>
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.listCard}>
      {title && <Heading style={styles.listTitle}>{title}</Heading>}
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </View>
        ))}
    </Card>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors, raisedShadow }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  summaryCard: {
    borderRadius: RADII.summaryCard,
    borderColor: colors.summaryOutline,
    boxShadow: raisedShadow,
  },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: RADII.summaryCard - 1 },
  listCard: { gap: 0, paddingVertical: SPACING.xxs },
  listTitle: { marginTop: SPACING.sm },
  divider: { height: 1, backgroundColor: colors.outline },
}));
