import { useMemo } from 'react';
import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';
import { useLayout } from '../../hooks/useLayout';
import { formatRupeesLabel, spellOutUnits } from '../../lib/format/rupees';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { CAPPED_FONT_SCALE, FONT_FAMILIES } from '../../theme/typography';
import { Column } from '../shared/Flex';
import { useScrubbing } from './useScrubbing';

const CHART_HEIGHT = 190;
const AXIS_FONT_SIZE = 11;
const YEAR_LABEL_INTERVALS = [1, 2, 3, 5, 10];
const MAX_YEAR_LABEL_COUNT = 5;
/** The library pads its plot by this much, so the chart extends into the card's padding. */
const PLOT_PADDING = 10;

/** `year` counts from the start and may be fractional. A series skips a point where it is null. */
export type YearPoint = { year: number } & Record<string, number | null>;

export interface YearSeries {
  key: string;
  color: ColorName;
  dashPattern?: readonly number[];
  hasArea?: boolean;
}

export const GROWTH_SERIES: YearSeries[] = [
  { key: 'value', color: 'gainSeries', hasArea: true },
  { key: 'investedAmount', color: 'primary', hasArea: true },
];

interface YearChartProps {
  points: YearPoint[];
  series: YearSeries[];
  /** The chart in words, for screen readers. */
  summary: string;
  selectedIndex?: number;
  /** Makes the chart scrubbable. */
  onSelect?(index: number): void;
}

function formatYearLabel(year: number, lastYear: number): string {
  if (year === 0) return 'Start';
  const interval = YEAR_LABEL_INTERVALS.find((years) => lastYear / years <= MAX_YEAR_LABEL_COUNT);
  return year % (interval ?? lastYear) === 0 ? `${year}y` : '';
}

/** Rupee amounts over the years, as wide as the card that holds it. */
export function YearChart({ points, series, summary, selectedIndex, onSelect }: YearChartProps) {
  const { colors } = useTheme();
  const { cardContentWidth, fontScale } = useLayout();
  const interaction = useScrubbing(onSelect);
  const lastYear = points.at(-1)?.year ?? 0;

  const chartSeries = useMemo(
    () =>
      series.map(({ key, color, dashPattern, hasArea }): LineChartSeries<YearPoint> => ({
        yKey: key,
        color: colors[color],
        strokeWidth: 2.5,
        strokeDasharray: dashPattern,
        area: hasArea,
        areaFill: { fromOpacity: 0.26, toOpacity: 0.06 },
      })),
    [series, colors],
  );

  return (
    <Column style={{ marginHorizontal: -PLOT_PADDING }}>
      <LineChart
        accessibilityLabel={spellOutUnits(summary)}
        data={points}
        xKey="year"
        series={chartSeries}
        width={cardContentWidth + 2 * PLOT_PADDING}
        height={CHART_HEIGHT}
        curve="monotone"
        connectNulls
        showDots={false}
        legend={false}
        showHorizontalGridLines
        labelStrategy="show"
        formatXLabel={(year) => formatYearLabel(Number(year), lastYear)}
        formatYLabel={formatRupeesLabel}
        selectedIndex={selectedIndex}
        interaction={interaction}
        crosshair={{ color: colors.captionText, strokeDasharray: [3, 3] }}
        activeDot={{ radius: 5, fill: 'series', stroke: colors.surface, strokeWidth: 2 }}
        theme={{
          background: colors.surface,
          plotBackground: colors.surface,
          grid: colors.outline,
          axis: colors.outline,
          text: colors.captionText,
          mutedText: colors.captionText,
          typography: {
            fontFamily: FONT_FAMILIES.regular,
            axisLabelSize: AXIS_FONT_SIZE * Math.min(fontScale, CAPPED_FONT_SCALE),
          },
        }}
      />
    </Column>
  );
}
