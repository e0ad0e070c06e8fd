import { AppText, Caption } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { SummaryCard } from '../../components/shared/Card';
import { FittedFigure } from '../../components/shared/FittedFigure';
import { Column } from '../../components/shared/Flex';
import { StatRow } from '../../components/shared/Stat';
import { XirrLine } from '../../components/shared/XirrLine';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { calculateSipXirr } from '../../lib/calculations/sipTotals';
import type { SipSummary } from '../../lib/calculations/trackedSip';
import { MAX_VALUE_AGE_DAYS } from '../../lib/calculations/valuation';
import { formatDate } from '../../lib/format/dates';
import { formatPercentChange, NO_VALUE } from '../../lib/format/quantities';
import { formatRupees, formatRupeesChange } from '../../lib/format/rupees';
import { useCurrentDate } from '../../state/AppContext';
import { getChangeColor } from '../../theme/tones';
import type { CalendarDate } from '../../types/models';
import type { SipCardProps } from './sipCardProps';
import { UpdateValueSheet } from './UpdateValueSheet';

function describeValueDate({ valuation, investedAmount }: SipSummary, currentDate: CalendarDate) {
  if (investedAmount === 0) return 'Nothing invested yet';
  if (!valuation) return 'Add it from your statement to see your gain.';
  if (valuation.date === currentDate) return 'Updated today';
  const updated = `Updated ${formatDate(valuation.date)}`;
  if (valuation.investedAmount === investedAmount) return updated;
  return `${updated}, on ${formatRupees(valuation.investedAmount)} invested by then`;
}

export function ValueCard({ sip, summary }: SipCardProps) {
  const openSheet = useOpenSheet();
  const currentDate = useCurrentDate();
  const { valuation, gainPct, investedAmount } = summary;
  const gainColor = getChangeColor(gainPct ?? 0);
  const hasGain = valuation !== null && gainPct !== null;

  return (
    <SummaryCard>
      <Column>
        <AppText variant="overline" color="secondaryText">
          Current value
        </AppText>
        <FittedFigure variant="display" color="amountText">
          {valuation ? formatRupees(valuation.value) : NO_VALUE}
        </FittedFigure>
        <Caption>{describeValueDate(summary, currentDate)}</Caption>
        {valuation?.isStale && (
          <Caption weight="semibold" color="milestoneText">
            That was over {MAX_VALUE_AGE_DAYS} days ago. Time for an update?
          </Caption>
        )}
      </Column>
      <StatRow
        stats={[
          { label: 'Invested', value: formatRupees(investedAmount) },
          {
            label: 'Gain',
            value: hasGain ? formatRupeesChange(valuation.gainAmount) : NO_VALUE,
            color: gainColor,
          },
          {
            label: 'Gain %',
            value: hasGain ? formatPercentChange(gainPct) : NO_VALUE,
            color: gainColor,
          },
        ]}
      />
      {valuation && <XirrLine xirr={calculateSipXirr([sip])} />}
      {investedAmount > 0 && (
        <Button
          label={valuation ? 'Update value' : 'Add value'}
          onPress={() => openSheet(<UpdateValueSheet sip={sip} />)}
        />
      )}
    </SummaryCard>
  );
}
