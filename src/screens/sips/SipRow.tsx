import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../components/shared/AppText';
import { Badge } from '../../components/shared/Badge';
import { Card } from '../../components/shared/Card';
import { Column, Row, SpreadRow } from '../../components/shared/Flex';
import { ProgressBar } from '../../components/shared/ProgressBar';
import { StatRow } from '../../components/shared/Stat';
import { Touchable } from '../../components/shared/Touchable';
import { summarizeTrackedSip } from '../../lib/calculations/trackedSip';
import { formatDate, formatMonthYear } from '../../lib/format/dates';
import { formatPercentChange, NO_VALUE } from '../../lib/format/quantities';
import { formatRupees, formatRupeesShort } from '../../lib/format/rupees';
import { describeSipPayment, describeSipProgress } from '../../lib/format/trackedSip';
import { useCurrentDate } from '../../state/AppContext';
import { SPACING } from '../../theme/metrics';
import { getChangeTone } from '../../theme/tones';
import type { TrackedSip } from '../../types/models';

export const SipRow = memo(function SipRow({ sip }: { sip: TrackedSip }) {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const summary = summarizeTrackedSip(sip, currentDate);
  const { valuation, gainPct, paidInstalmentCount, plannedInstalmentCount } = summary;

  const subtitle = `${describeSipPayment(sip, summary)} · ${describeSipProgress(summary, currentDate)}`;
  const invested = formatRupees(summary.investedAmount);
  const current = valuation && formatRupees(valuation.value);
  const gain = gainPct === null ? null : formatPercentChange(gainPct);
  const projected = formatRupeesShort(summary.projectedValue);
  const spokenValue = current
    ? `current value ${current}, gain ${gain ?? 'unknown'}`
    : 'no current value';

  const notes = [];
  if (valuation && valuation.investedAmount !== summary.investedAmount) {
    notes.push(`Value and gain as of ${formatDate(valuation.date)}`);
  }
  if (summary.isPastHorizon) notes.push(`Horizon ended in ${formatMonthYear(summary.horizonDate)}`);
  const spokenParts = [
    sip.name,
    subtitle,
    `invested ${invested}`,
    spokenValue,
    `projected ${projected}`,
    ...notes,
  ];

  return (
    <Touchable
      accessibilityLabel={spokenParts.join(', ')}
      onPress={() => navigation.navigate('SipDetail', { sipId: sip.id })}
    >
      <Card style={styles.card}>
        <Column>
          <SpreadRow>
            <AppText variant="cardTitle" color="headingText">
              {sip.name}
            </AppText>
            <Row wrap gap="xxs" style={styles.badges}>
              {!valuation && paidInstalmentCount > 0 && <Badge label="Add value" tone="primary" />}
              {valuation?.isStale && <Badge label="Update value" tone="milestone" />}
              {gain && <Badge label={gain} tone={getChangeTone(gainPct ?? 0)} />}
            </Row>
          </SpreadRow>
          <Caption>{subtitle}</Caption>
        </Column>
        <StatRow
          stats={[
            { label: 'Invested', value: invested },
            { label: 'Current', value: current ?? NO_VALUE },
            { label: summary.isPastHorizon ? 'At horizon' : 'Projected', value: projected },
          ]}
        />
        {notes.length > 0 && <Caption>{notes.join(' · ')}</Caption>}
        {summary.nextInstalmentDate && (
          <ProgressBar fraction={paidInstalmentCount / plannedInstalmentCount} />
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: 14 },
  badges: { flexShrink: 1 },
});
