import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/shared/AppText';
import { IconButton } from '../../components/shared/Button';
import { StackHeader } from '../../components/shared/Headers';
import { Screen } from '../../components/shared/Screen';
import { useContentStyle } from '../../components/shared/ScreenScrollView';
import { TableBody, TableHeader } from '../../components/table/Table';
import { useGridLayout } from '../../components/table/tableLayout';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLayout } from '../../hooks/useLayout';
import { getProjection } from '../../lib/calculations/projection';
import { describePlanInputs, ESTIMATES_NOTE } from '../../lib/format/plan';
import { formatYearTableCsv } from '../../lib/format/yearTableCsv';
import { useCalculator, useServices } from '../../state/AppContext';
import { SPACING } from '../../theme/metrics';
import { createYearTable } from './yearTableContent';

/** The table extends into the screen margin so that five columns fit on a phone. */
const TABLE_NEGATIVE_MARGIN = SPACING.xs;

export function YearTableScreen() {
  const { files } = useServices();
  const contentStyle = useContentStyle();
  const inputs = useCalculator((state) => state.inputs);
  const content = createYearTable(inputs);
  const grid = useGridLayout(content, useLayout().contentWidth + 2 * TABLE_NEGATIVE_MARGIN);

  const [exportCsv] = useAsyncAction(
    () =>
      files.shareText({
        fileName: 'Boond-year-table.csv',
        mimeType: 'text/csv',
        text: formatYearTableCsv(getProjection(inputs).yearRows, inputs.inflationOn),
      }),
    'Couldn’t export the table. Please try again.',
  );

  const description = (
    <AppText variant="small" color="secondaryText" align="center" style={styles.description}>
      {describePlanInputs(inputs)}
    </AppText>
  );

  return (
    <Screen
      header={
        <>
          <StackHeader
            title="Year table"
            action={
              <IconButton label="Export as CSV" icon="download-outline" onPress={exportCsv} />
            }
          />
          {grid && description}
          <View style={styles.table}>
            <TableHeader content={content} grid={grid} />
          </View>
        </>
      }
    >
      <ScrollView bounces={false} contentContainerStyle={[contentStyle, styles.rows]}>
        <View style={styles.table}>
          {!grid && description}
          <TableBody content={content} grid={grid} />
        </View>
        <Caption align="center">{ESTIMATES_NOTE}</Caption>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: SPACING.sm },
  table: { marginHorizontal: -TABLE_NEGATIVE_MARGIN },
  rows: { paddingTop: 0 },
});
