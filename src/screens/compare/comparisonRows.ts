import type { TableRow } from '../../components/table/tableLayout';
import { getPlanDeposits, getProjection } from '../../lib/calculations/projection';
import { MODE_LABELS } from '../../lib/format/plan';
import { formatPercent, NO_VALUE } from '../../lib/format/quantities';
import { formatRupeesShort } from '../../lib/format/rupees';
import type { SavedPlan } from '../../types/models';

function formatOptionalAmount(amount: number): string | null {
  return amount > 0 ? formatRupeesShort(amount) : null;
}

/** A label and the plan's text for it, or null where the row does not apply to the plan. */
const ROW_DEFINITIONS: [string, (plan: SavedPlan) => string | null][] = [
  ['Mode', (plan) => MODE_LABELS[plan.mode]],
  ['Target', (plan) => (plan.mode === 'goal' ? formatRupeesShort(plan.amount) : null)],
  ['Monthly', (plan) => formatOptionalAmount(getProjection(plan).monthlyAmount)],
  ['Up front', (plan) => formatOptionalAmount(getPlanDeposits(plan).lumpSum)],
  ['Step-up', (plan) => (plan.mode === 'stepup' ? formatPercent(plan.stepUpPct) : null)],
  ['Return', (plan) => formatPercent(plan.returnPct)],
  ['Years', (plan) => String(plan.years)],
  ['Inflation', (plan) => (plan.inflationOn ? formatPercent(plan.inflationPct) : null)],
  ['Invested', (plan) => formatRupeesShort(getProjection(plan).investedAmount)],
  ['Gains', (plan) => formatRupeesShort(getProjection(plan).gainAmount)],
  [
    'Today’s ₹',
    (plan) => (plan.inflationOn ? formatRupeesShort(getProjection(plan).realValue) : null),
  ],
];

export function createComparisonRows(plans: SavedPlan[]): TableRow[] {
  const rows: TableRow[] = ROW_DEFINITIONS.filter(([, getText]) => plans.some(getText)).map(
    ([label, getText]) => ({
      label,
      cells: plans.map((plan) => ({ text: getText(plan) ?? NO_VALUE })),
    }),
  );

  const highestValue = Math.max(...plans.map(({ finalValue }) => finalValue));
  rows.push({
    label: 'Final value',
    cells: plans.map(({ finalValue }) => ({
      text: formatRupeesShort(finalValue),
      isEmphasized: true,
      color: finalValue === highestValue ? 'gain' : 'bodyText',
    })),
  });
  return rows;
}
