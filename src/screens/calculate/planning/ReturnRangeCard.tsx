import { AppText, Caption, Heading } from '../../../components/shared/AppText';
import { Card } from '../../../components/shared/Card';
import { Column, SpreadRow } from '../../../components/shared/Flex';
import { ProgressBar } from '../../../components/shared/ProgressBar';
import { ValueText } from '../../../components/shared/ValueText';
import { calculateReturnRange } from '../../../lib/calculations/whatIf';
import { formatPercent } from '../../../lib/format/quantities';
import { formatRupees } from '../../../lib/format/rupees';
import type { PlanInputs } from '../../../types/models';

export function ReturnRangeCard({ inputs }: { inputs: PlanInputs }) {
  const { lower, expected, higher } = calculateReturnRange(inputs);
  const maxAmount = Math.max(1, lower.amount, higher.amount);
  const amountSuffix = inputs.mode === 'goal' ? ' a month' : '';

  return (
    <Card>
      <Column>
        <Heading>If returns differ</Heading>
        <Caption>No return is guaranteed. Here is 2 points either way.</Caption>
      </Column>
      {[lower, expected, higher].map((outcome) => {
        const isExpected = outcome === expected;
        const label = `At ${formatPercent(outcome.returnPct)}${isExpected ? ' (your plan)' : ''}`;
        const value = formatRupees(outcome.amount) + amountSuffix;
        return (
          <Column
            key={outcome.returnPct}
            gap="xxs"
            accessible
            accessibilityLabel={`${label}: ${value}`}
          >
            <SpreadRow>
              <AppText variant="small" color="secondaryText">
                {label}
              </AppText>
              <ValueText weight="semibold">{value}</ValueText>
            </SpreadRow>
            <ProgressBar
              fraction={outcome.amount / maxAmount}
              color={isExpected ? 'primary' : 'mutedSeries'}
            />
          </Column>
        );
      })}
    </Card>
  );
}
