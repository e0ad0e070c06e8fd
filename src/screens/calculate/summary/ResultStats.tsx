import { Divider } from '../../../components/shared/Card';
import { Stat, StatRow } from '../../../components/shared/Stat';
import { calculateGoalInflation } from '../../../lib/calculations/inflation';
import { formatRupees, formatRupeesShort } from '../../../lib/format/rupees';
import { useCalculator } from '../../../state/AppContext';
import { getProjection } from '../../../state/calculatorStore';
import type { PlanInputs } from '../../../types/models';

function GoalInflationStats({ inputs }: { inputs: PlanInputs }) {
  const { realTarget, inflatedTarget, inflatedMonthlyAmount } = calculateGoalInflation(inputs);
  return (
    <>
      <Stat label="Your target in today’s ₹" value={formatRupeesShort(realTarget)} />
      <Stat
        label="Keeping its value takes"
        value={`${formatRupeesShort(inflatedTarget)}, or ${formatRupees(inflatedMonthlyAmount)} a month`}
      />
    </>
  );
}

export function ResultStats() {
  const inputs = useCalculator((state) => state.inputs);
  const { investedAmount, gainAmount, realValue } = getProjection(inputs);

  return (
    <>
      <StatRow>
        <Stat label="Invested" value={formatRupees(investedAmount)} dotColor="primary" />
        <Stat
          label="Gains"
          value={formatRupees(gainAmount)}
          dotColor="gainSeries"
          valueColor="gain"
        />
      </StatRow>
      {inputs.inflationOn && <Divider />}
      {inputs.inflationOn &&
        (inputs.mode === 'goal' ? (
          <GoalInflationStats inputs={inputs} />
        ) : (
          <Stat label="Worth in today’s ₹" value={formatRupees(realValue)} />
        ))}
    </>
  );
}
