import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';
import { Companion } from '../companion/Companion';
import type { CompanionMood } from '../companion/moods';
import { AppText, Heading } from './AppText';
import { Column } from './Flex';

interface EmptyStateProps {
  title: string;
  message: string;
  mood?: CompanionMood;
  hasCompanion?: boolean;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  mood = 'sleeping',
  hasCompanion = true,
  children,
}: EmptyStateProps) {
  const { isCompact } = useLayout();
  return (
    <Column gap="xs" style={styles.container}>
      {hasCompanion && <Companion mood={mood} size={isCompact ? 104 : 144} />}
      <Heading variant={isCompact ? 'cardTitle' : 'section'} align="center">
        {title}
      </Heading>
      <AppText variant="small" color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      <Column gap="xs" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  message: { maxWidth: 320 },
  actions: { minWidth: 180, maxWidth: '100%', marginTop: SPACING.sm },
});
