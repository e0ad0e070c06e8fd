import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { type Tone, TONES } from '../../theme/tones';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';

export interface NoticeContent {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

interface NoticeProps extends NoticeContent {
  /** For a notice that appears as the result of an action. */
  isAnnounced?: boolean;
  /** An action. */
  children?: ReactNode;
}

export function Notice({ tone, icon, title, message, isAnnounced, children }: NoticeProps) {
  const { colors } = useTheme();
  const { isStacked } = useLayout();
  const { foreground, background } = TONES[tone];
  useAnnouncement(isAnnounced ? `${title}. ${message}` : null);

  return (
    <Column
      gap="sm"
      style={[
        styles.notice,
        { backgroundColor: colors[background], borderColor: colors.summaryOutline },
      ]}
    >
      <Row gap="sm" style={styles.content}>
        {!isStacked && <Icon name={icon} color={foreground} />}
        <Column fill>
          <AppText variant="small" weight="semibold">
            {title}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {message}
          </AppText>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.sm, borderRadius: RADII.card, borderWidth: 1 },
  content: { alignItems: 'flex-start' },
});
