import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { AppText } from '../../../components/shared/AppText';
import { Card } from '../../../components/shared/Card';
import { FittedFigure } from '../../../components/shared/FittedFigure';
import { Column, ReflowRow } from '../../../components/shared/Flex';
import { SeriesLabel } from '../../../components/shared/Stat';
import { getProjection } from '../../../lib/calculations/projection';
import { formatMultiple } from '../../../lib/format/quantities';
import { formatRupees } from '../../../lib/format/rupees';
import { useTheme } from '../../../theme/ThemeContext';
import { CAPPED_FONT_SCALE } from '../../../theme/typography';
import type { PlanInputs } from '../../../types/models';

const DONUT_SIZE = 132;
/** The library leaves this much around the ring. */
const DONUT_PADDING = 10;

export function DonutCard({ inputs }: { inputs: PlanInputs }) {
  const { colors } = useTheme();
  const { investedAmount, gainAmount, finalValue } = getProjection(inputs);
  const investedPct = Math.round((investedAmount / finalValue) * 100);
  const gainPct = 100 - investedPct;
  const multiple = formatMultiple(finalValue / investedAmount);

  return (
    <Card>
      <ReflowRow gap="lg">
        <View style={styles.donut}>
          <DonutChart
            accessibilityLabel={`${investedPct}% invested and ${gainPct}% gains: ${multiple} your money.`}
            data={[{ amount: investedAmount }, { amount: gainAmount }]}
            valueKey="amount"
            colors={[colors.primary, colors.gainSeries]}
            width={DONUT_SIZE}
            height={DONUT_SIZE}
            innerRadiusRatio={0.72}
            legend={false}
            selectionAnimation={false}
            sliceSeparator={{ color: colors.surface, width: 2 }}
            theme={{ background: colors.surface, plotBackground: colors.surface }}
          />
          <View aria-hidden style={styles.center}>
            <AppText variant="section" color="amountText" maxFontSizeMultiplier={1}>
              {multiple}
            </AppText>
            <AppText variant="tab" color="captionText" maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
              your money
            </AppText>
          </View>
        </View>
        <Column fill gap="sm">
          <View accessible>
            <SeriesLabel label={`Invested · ${investedPct}%`} color="primary" />
            <FittedFigure>{formatRupees(investedAmount)}</FittedFigure>
          </View>
          <View accessible>
            <SeriesLabel label={`Gains · ${gainPct}%`} color="gainSeries" />
            <FittedFigure color="gain">{formatRupees(gainAmount)}</FittedFigure>
          </View>
        </Column>
      </ReflowRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  donut: { alignSelf: 'center', margin: -DONUT_PADDING },
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
