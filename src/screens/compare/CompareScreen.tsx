import { View } from 'react-native';
import { Companion } from '../../components/companion/Companion';
import { Caption } from '../../components/shared/AppText';
import { SummaryCard } from '../../components/shared/Card';
import { ReflowRow } from '../../components/shared/Flex';
import { StackHeader } from '../../components/shared/Headers';
import { Screen } from '../../components/shared/Screen';
import { ScreenScrollView } from '../../components/shared/ScreenScrollView';
import { TextWithAmounts } from '../../components/shared/TextWithAmounts';
import { TableBody, TableHeader } from '../../components/table/Table';
import { useGridLayout } from '../../components/table/tableLayout';
import { useLayout } from '../../hooks/useLayout';
import { describeComparison } from '../../lib/format/comparison';
import { ESTIMATES_NOTE } from '../../lib/format/plan';
import type { StackScreenProps } from '../../navigation/routes';
import { usePlans } from '../../state/AppContext';
import { ComparisonChart, SeriesMarker } from './ComparisonChart';
import { createComparisonRows } from './comparisonRows';

export function CompareScreen({ route }: StackScreenProps<'Compare'>) {
  const allPlans = usePlans((state) => state.rows);
  const plans = route.params.planIds.flatMap((planId) =>
    allPlans.filter(({ id }) => id === planId),
  );
  const content = {
    labelTitle: '',
    columns: plans.map(({ name }, index) => ({
      title: name,
      marker: <SeriesMarker index={index} />,
    })),
    rows: createComparisonRows(plans),
  };
  const grid = useGridLayout(content, useLayout().contentWidth);

  return (
    <Screen header={<StackHeader title="Compare" />}>
      <ScreenScrollView>
        <SummaryCard>
          <ReflowRow gap="sm">
            <Companion mood="excited" size={52} />
            <TextWithAmounts variant="small">{describeComparison(plans)}</TextWithAmounts>
          </ReflowRow>
        </SummaryCard>
        <ComparisonChart plans={plans} />
        <View>
          <TableHeader content={content} grid={grid} />
          <TableBody content={content} grid={grid} />
        </View>
        <Caption align="center">{ESTIMATES_NOTE}</Caption>
      </ScreenScrollView>
    </Screen>
  );
}
