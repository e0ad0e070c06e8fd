import { useState } from 'react';
import { GROWTH_SERIES, YearChart } from '../../../components/charts/YearChart';
import { Caption, Heading } from '../../../components/shared/AppText';
import { Card } from '../../../components/shared/Card';
import { SpreadRow } from '../../../components/shared/Flex';
import {
  getProjection,
  listGrowthPoints,
  type YearRow,
} from '../../../lib/calculations/projection';
import { formatYears } from '../../../lib/format/quantities';
import { formatRupeesShort } from '../../../lib/format/rupees';
import type { PlanInputs } from '../../../types/models';

function YearReadout({ row }: { row: YearRow }) {
  return (
    <Caption isFigure>
      Year {row.year} ·{' '}
      <Caption weight="semibold" color="gain">
        {formatRupeesShort(row.value)}
      </Caption>{' '}
      from{' '}
      <Caption weight="semibold" color="primary">
        {formatRupeesShort(row.investedAmount)}
      </Caption>
    </Caption>
  );
}

export function GrowthCard({ inputs }: { inputs: PlanInputs }) {
  const [selectedYear, setSelectedYear] = useState(0);
  const { yearRows, investedAmount, finalValue } = getProjection(inputs);
  const selectedRow = yearRows[selectedYear - 1];
  const summary = `${formatRupeesShort(investedAmount)} invested could grow to ${formatRupeesShort(finalValue)} over ${formatYears(inputs.years)}.`;

  return (
    <Card style={{ gap: 0 }}>
      <SpreadRow>
        <Heading>Growth</Heading>
        {selectedRow ? <YearReadout row={selectedRow} /> : <Caption>Touch to see any year</Caption>}
      </SpreadRow>
      <YearChart
        points={listGrowthPoints(inputs)}
        series={GROWTH_SERIES}
        summary={summary}
        selectedIndex={selectedRow?.year}
        onSelect={setSelectedYear}
      />
      <Caption aria-hidden>{summary}</Caption>
    </Card>
  );
}
