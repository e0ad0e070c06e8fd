import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { CAPPED_FONT_SCALE } from '../../theme/typography';
import { Caption, Heading } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Flex';

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, subtitle, action }: HeaderProps & { subtitle?: string }) {
  return (
    <Row gap="sm" style={styles.header}>
      <Column fill>
        <Heading variant="screenTitle" maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
          {title}
        </Heading>
        {subtitle && <Caption color="secondaryText">{subtitle}</Caption>}
      </Column>
      {action}
    </Row>
  );
}

export function StackHeader({ title, action }: HeaderProps) {
  const goBack = useGoBack();
  return (
    <Row gap="xs" style={[styles.header, styles.stackHeader]}>
      <IconButton label="Back" icon="chevron-back" onPress={goBack} />
      <Heading align="center" numberOfLines={2} style={styles.stackTitle}>
        {title}
      </Heading>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxs,
  },
  stackHeader: { marginHorizontal: -SPACING.xs },
  stackTitle: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE },
});
