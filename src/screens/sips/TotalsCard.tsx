import { useMemo } from 'react';
import { AppText, Caption } from '../../components/shared/AppText';
import { Badge } from '../../components/shared/Badge';
import { Divider, SummaryCard } from '../../components/shared/Card';
import { FittedFigure } from '../../components/shared/FittedFigure';
import { Column, SpreadRow } from '../../components/shared/Flex';
import { StatRow } from '../../components/shared/Stat';
import { XirrLine } from '../../components/shared/XirrLine';
import { calculateSipTotals, type SipTotals } from '../../lib/calculations/sipTotals';
import { formatCount, formatPercentChange, NO_VALUE } from '../../lib/format/quantities';
import { formatRupees, formatRupeesShort } from '../../lib/format/rupees';
import { useCurrentDate } from '../../state/AppContext';
import { getChangeTone } from '../../theme/tones';
import type { TrackedSip } from '../../types/models';

function describeCoverage({ valuedSipCount, valuedInvestedAmount }: SipTotals, sipCount: number) {
  const invested = `${formatRupees(valuedInvestedAmount)} invested`;
  if (valuedSipCount === 0) return 'Add a SIP’s value from your statement to see your gain.';
  if (valuedSipCount === sipCount) return `On ${invested}`;
  return `For ${valuedSipCount} of ${sipCount} SIPs, on ${invested}`;
}

export function TotalsCard({ sips }: { sips: TrackedSip[] }) {
  const currentDate = useCurrentDate();
  const totals = useMemo(() => calculateSipTotals(sips, currentDate), [sips, currentDate]);
  const hasValue = totals.valuedSipCount > 0;

  return (
    <SummaryCard testID="sip-totals">
      <Column>
        <SpreadRow>
          <AppText variant="overline" color="secondaryText">
            Current value
          </AppText>
          {totals.gainPct !== null && (
            <Badge
              label={formatPercentChange(totals.gainPct)}
              tone={getChangeTone(totals.gainPct)}
            />
          )}
        </SpreadRow>
        <FittedFigure variant="display" color="amountText">
          {hasValue ? formatRupees(totals.currentValue) : NO_VALUE}
        </FittedFigure>
        <Caption>{describeCoverage(totals, sips.length)}</Caption>
      </Column>
      <StatRow
        stats={[
          { label: 'Monthly', value: formatRupees(totals.monthlyAmount) },
          { label: 'Invested', value: formatRupees(totals.investedAmount) },
          { label: 'Projected', value: formatRupeesShort(totals.projectedValue) },
        ]}
      />
      {totals.pastHorizonCount > 0 && (
        <Caption>
          Projected stops at a past horizon for {formatCount(totals.pastHorizonCount, 'SIP')}.
        </Caption>
      )}
      {hasValue && (
        <>
          <Divider />
          <XirrLine xirr={totals.xirr} />
        </>
      )}
    </SummaryCard>
  );
}
