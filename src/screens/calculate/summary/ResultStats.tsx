import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/shared/AppText';
import { Divider } from '../../../components/shared/Card';
import { ReflowRow } from '../../../components/shared/Flex';
import { SeriesLabel } from '../../../components/shared/Stat';
import { useLayout } from '../../../hooks/useLayout';
import { calculateGoalInflation } from '../../../lib/calculations/inflation';
import { formatRupees, formatRupeesShort } from '../../../lib/format/rupees';
import { useCalculator } from '../../../state/AppContext';
import type { PlanInputs } from '../../../types/models';
import { LiveFigure } from './LiveFigure';

function describeInflatedGoal(goal: PlanInputs): string {
  const { inflatedTarget, inflatedMonthlyAmount } = calculateGoalInflation(goal);
  return `${formatRupeesShort(inflatedTarget)}, or ${formatRupees(inflatedMonthlyAmount)} a month`;
}

function InflationStats() {
  const isGoal = useCalculator((state) => state.inputs.mode === 'goal');
  if (!isGoal) {
    return (
      <View accessible testID="real-value">
        <Caption>Worth in today’s ₹</Caption>
        <LiveFigure getText={(_, { realValue }) => formatRupees(realValue)} />
      </View>
    );
  }
  return (
    <>
      <View accessible>
        <Caption>Your target in today’s ₹</Caption>
        <LiveFigure
          getText={(goal) => formatRupeesShort(calculateGoalInflation(goal).realTarget)}
        />
      </View>
      <View accessible>
        <Caption>Keeping its value takes</Caption>
        <LiveFigure getText={describeInflatedGoal} />
      </View>
    </>
  );
}

export function ResultStats() {
  const columnStyle = !useLayout().isStacked && styles.column;
  const inflationOn = useCalculator((state) => state.inputs.inflationOn);

  return (
    <>
      <ReflowRow gap="xs">
        <View accessible testID="invested" style={columnStyle}>
          <SeriesLabel label="Invested" color="primary" />
          <LiveFigure getText={(_, { investedAmount }) => formatRupees(investedAmount)} />
        </View>
        <View accessible style={columnStyle}>
          <SeriesLabel label="Gains" color="gainSeries" />
          <LiveFigure color="gain" getText={(_, { gainAmount }) => formatRupees(gainAmount)} />
        </View>
      </ReflowRow>
      {inflationOn && <Divider />}
      {inflationOn && <InflationStats />}
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
