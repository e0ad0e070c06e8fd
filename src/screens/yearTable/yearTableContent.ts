import type { TableCell, TableContent } from '../../components/table/tableLayout';
import { findCrossedMilestone } from '../../lib/calculations/milestones';
import { getPlanDeposits, getProjection } from '../../lib/calculations/projection';
import { formatRupees, formatRupeesLabel } from '../../lib/format/rupees';
import type { PlanInputs } from '../../types/models';

export function createYearTable(inputs: PlanInputs): TableContent {
  const { yearRows } = getProjection(inputs);
  const { lumpSum } = getPlanDeposits(inputs);
  const columns = [{ title: 'Invested' }, { title: 'Interest' }, { title: 'Value' }];
  if (inputs.inflationOn) columns.push({ title: 'Today’s ₹' });

  const rows = yearRows.map((row, index) => {
    const cells: TableCell[] = [
      { text: formatRupees(row.investedAmount) },
      { text: formatRupees(row.gainAmount), color: 'gain' },
      { text: formatRupees(row.value), isEmphasized: true },
    ];
    if (inputs.inflationOn) cells.push({ text: formatRupees(row.realValue) });

    const milestone = findCrossedMilestone(yearRows[index - 1]?.value ?? lumpSum, row.value);
    const badgeLabel = milestone ? `Crosses ${formatRupeesLabel(milestone.amount)}` : undefined;
    return { label: String(row.year), fullLabel: `Year ${row.year}`, cells, badgeLabel };
  });
  return { labelTitle: 'Year', columns, rows };
}
