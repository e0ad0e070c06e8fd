import { useState } from 'react';
import { Line, Svg } from 'react-native-svg';
import { YearChart, type YearPoint, type YearSeries } from '../../components/charts/YearChart';
import { AppText, Caption, Heading } from '../../components/shared/AppText';
import { Card } from '../../components/shared/Card';
import { Column, Row, SpreadRow } from '../../components/shared/Flex';
import { ValueText } from '../../components/shared/ValueText';
import { listGrowthPoints } from '../../lib/calculations/projection';
import { formatYears } from '../../lib/format/quantities';
import { formatRupeesShort } from '../../lib/format/rupees';
import { useTheme } from '../../theme/ThemeContext';
import type { SavedPlan } from '../../types/models';

/** Solid, dashed and dotted, so that the lines differ by more than colour. */
const PLAN_SERIES: YearSeries[] = [
  { key: 'plan0', color: 'primary' },
  { key: 'plan1', color: 'secondSeries', dashPattern: [7, 6] },
  { key: 'plan2', color: 'thirdSeries', dashPattern: [0.5, 5] },
];

export function SeriesMarker({ index }: { index: number }) {
  const { colors } = useTheme();
  const series = PLAN_SERIES[index];
  if (!series) return null;
  return (
    <Column aria-hidden>
      <Svg width={24} height={6}>
        <Line
          x1={2}
          y1={3}
          x2={22}
          y2={3}
          stroke={colors[series.color]}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={series.dashPattern}
        />
      </Svg>
    </Column>
  );
}

/** A shorter plan's line ends in its last year. */
function createPoints(plans: SavedPlan[], lastYear: number): YearPoint[] {
  const pointsByPlan = plans.map(listGrowthPoints);
  return Array.from({ length: lastYear + 1 }, (_, year) => {
    const point: YearPoint = { year };
    for (const [index, planPoints] of pointsByPlan.entries()) {
      point[`plan${index}`] = planPoints[year]?.value ?? null;
    }
    return point;
  });
}

function describeOutcome({ name, finalValue, years }: SavedPlan): string {
  return `${name} could reach ${formatRupeesShort(finalValue)} in ${formatYears(years)}.`;
}

export function ComparisonChart({ plans }: { plans: SavedPlan[] }) {
  const durations = plans.map(({ years }) => years);
  const [selectedYear, setSelectedYear] = useState(Math.min(...durations));
  const points = createPoints(plans, Math.max(...durations));

  return (
    <Card>
      <Column gap="xxs">
        <SpreadRow>
          <Heading>{selectedYear === 0 ? 'At the start' : `In year ${selectedYear}`}</Heading>
          <Caption>Touch to see any year</Caption>
        </SpreadRow>
        <YearChart
          points={points}
          series={PLAN_SERIES.slice(0, plans.length)}
          summary={plans.map(describeOutcome).join(' ')}
          selectedIndex={selectedYear}
          onSelect={setSelectedYear}
        />
        {plans.map((plan, index) => {
          const value = points[selectedYear]?.[`plan${index}`];
          return (
            <Row key={plan.id} gap="xs" accessible>
              <SeriesMarker index={index} />
              <SpreadRow fill>
                <AppText variant="small" color="secondaryText">
                  {plan.name}
                </AppText>
                <ValueText weight="semibold">
                  {typeof value === 'number'
                    ? formatRupeesShort(value)
                    : `Ended in year ${plan.years}`}
                </ValueText>
              </SpreadRow>
            </Row>
          );
        })}
      </Column>
    </Card>
  );
}
