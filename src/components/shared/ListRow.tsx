import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spellOutUnits } from '../../lib/format/rupees';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { AppText, Caption } from './AppText';
import { Column, ReflowRow, Row, SpreadRow } from './Flex';
import { Icon, type IconName, IconTile } from './Icon';
import { Touchable } from './Touchable';
import { ValueText } from './ValueText';

interface InfoRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function InfoRow({ icon, tone, title, subtitle, trailing }: InfoRowProps) {
  const { isCompact, isStacked } = useLayout();
  const hasRoomForIcon = trailing ? !isCompact : !isStacked;
  return (
    <Row fill gap="sm" style={styles.row}>
      {hasRoomForIcon && <IconTile name={icon} tone={tone} />}
      <ReflowRow wrap gap="xs" style={styles.content}>
        <Column fill style={!isStacked && styles.text}>
          <AppText weight="semibold" color={tone === 'error' ? 'error' : 'bodyText'}>
            {title}
          </AppText>
          {subtitle && <Caption>{subtitle}</Caption>}
        </Column>
        {trailing}
      </ReflowRow>
    </Row>
  );
}

interface ActionRowProps extends InfoRowProps {
  onPress(): void;
  accessibilityLabel?: string;
}

export function ActionRow({ onPress, accessibilityLabel, ...rowProps }: ActionRowProps) {
  const { title, subtitle, trailing } = rowProps;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? (subtitle ? `${title}, ${subtitle}` : title)}
      onPress={onPress}
    >
      <Row gap="xs">
        <InfoRow {...rowProps} />
        {!trailing && <Icon name="chevron-forward" size={18} color="captionText" />}
      </Row>
    </Touchable>
  );
}

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  note?: string;
}

export function DetailRow({ label, value, valueColor, note }: DetailRowProps) {
  return (
    <Column style={styles.row}>
      <SpreadRow accessible accessibilityLabel={spellOutUnits(`${label}: ${value}`)}>
        <AppText color="secondaryText">{label}</AppText>
        <ValueText variant="body" weight="semibold" color={valueColor}>
          {value}
        </ValueText>
      </SpreadRow>
      {note && <Caption>{note}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  content: { flex: 1 },
  // A very long amount moves to its own line instead of squeezing the title.
  text: { flexBasis: 110 },
});
