import {
  GROWTH_SERIES,
  YearChart,
  type YearPoint,
  type YearSeries,
} from '../../components/charts/YearChart';
import { Caption, Heading } from '../../components/shared/AppText';
import { Badge, type BadgeProps } from '../../components/shared/Badge';
import { Card, Divider } from '../../components/shared/Card';
import { Column, Row, SpreadRow } from '../../components/shared/Flex';
import { ProgressBar } from '../../components/shared/ProgressBar';
import { SeriesLabel } from '../../components/shared/Stat';
import { TextWithAmounts } from '../../components/shared/TextWithAmounts';
import { getElapsedYears } from '../../lib/calculations/trackedSip';
import type { TrackStatus, Valuation } from '../../lib/calculations/valuation';
import { formatMonthYear } from '../../lib/format/dates';
import { formatPercent } from '../../lib/format/quantities';
import { formatRupees, formatRupeesShort } from '../../lib/format/rupees';
import { describeSipProgress } from '../../lib/format/trackedSip';
import { useCurrentDate } from '../../state/AppContext';
import type { SipCardProps } from './sipCardProps';

const STATUS_BADGES: Record<TrackStatus, BadgeProps> = {
  ahead: { label: 'Ahead', tone: 'gain', icon: 'arrow-up' },
  onTrack: { label: 'On track', tone: 'gain' },
  behind: { label: 'Behind', tone: 'neutral', icon: 'arrow-down' },
};

const SERIES: YearSeries[] = [...GROWTH_SERIES, { key: 'today', color: 'milestoneAccent' }];

function describeValuation({ value, expectedValue, projectedValue }: Valuation, returnPct: number) {
  const gap = `${formatRupees(Math.abs(value - expectedValue))} ${value < expectedValue ? 'below' : 'above'}`;
  const position = `Your value is ${gap} the ${formatRupees(expectedValue)} expected at ${formatPercent(returnPct)}, compounded monthly.`;
  if (projectedValue === null) return position;
  return `${position} From there it could grow to ${formatRupeesShort(projectedValue)}.`;
}

export function OutlookCard({ sip, summary }: SipCardProps) {
  const currentDate = useCurrentDate();
  const { valuation, projectedValue, horizonDate, yearEndBalances } = summary;
  const title = `${formatRupeesShort(projectedValue)} by ${formatMonthYear(horizonDate)}`;
  const elapsedYears = getElapsedYears(sip, currentDate);
  const isTodayOnChart = currentDate >= sip.startDate && !summary.isPastHorizon;
  const todayIndex = Math.floor(elapsedYears) + 1;

  const points = [{ value: 0, investedAmount: 0 }, ...yearEndBalances].map(
    (balance, year): YearPoint => ({ year, ...balance, today: null }),
  );
  if (isTodayOnChart) {
    const isValueCurrent =
      valuation?.investedAmount === summary.investedAmount && !valuation.isStale;
    const today = isValueCurrent ? valuation.value : summary.investedAmount;
    points.splice(todayIndex, 0, { year: elapsedYears, value: null, investedAmount: null, today });
  }

  return (
    <Card>
      <Column>
        <SpreadRow>
          <Heading>{title}</Heading>
          {valuation && <Badge {...STATUS_BADGES[valuation.trackStatus]} />}
        </SpreadRow>
        <YearChart
          points={points}
          series={SERIES}
          summary={`At ${formatPercent(sip.returnPct)} this SIP could grow to ${title}.`}
          selectedIndex={isTodayOnChart ? todayIndex : undefined}
        />
        <Row wrap gap="sm">
          <SeriesLabel label="Expected value" color="gainSeries" />
          <SeriesLabel label="Invested" color="primary" />
          {isTodayOnChart && <SeriesLabel label="Today" color="milestoneAccent" />}
        </Row>
      </Column>
      {valuation && (
        <TextWithAmounts variant="small">
          {describeValuation(valuation, sip.returnPct)}
        </TextWithAmounts>
      )}
      <Divider />
      <Column gap="xs">
        <SpreadRow>
          <Caption>{describeSipProgress(summary, currentDate)}</Caption>
          <Caption>
            {Math.min(100, Math.round((elapsedYears / sip.horizonYears) * 100))}% of the way
          </Caption>
        </SpreadRow>
        <ProgressBar fraction={elapsedYears / sip.horizonYears} />
      </Column>
    </Card>
  );
}
