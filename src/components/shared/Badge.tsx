import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { type Tone, TONES } from '../../theme/tones';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xxs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="caption" weight="semibold" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 3,
    borderRadius: RADII.card,
  },
});
