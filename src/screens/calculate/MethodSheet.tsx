import { Caption } from '../../components/shared/AppText';
import { ListCard } from '../../components/shared/Card';
import { InfoRow } from '../../components/shared/ListRow';
import { MODE_ICONS } from '../../components/shared/modeIcons';
import { Paragraph } from '../../components/sheets/Paragraph';
import { Sheet } from '../../components/sheets/Sheet';
import { ESTIMATES_NOTE, MODE_LABELS } from '../../lib/format/plan';
import { PLAN_MODES, type PlanMode } from '../../types/models';

const MODE_EXPLANATIONS: Record<PlanMode, string> = {
  sip: 'A systematic investment plan: the same amount goes in every month.',
  stepup: 'A SIP that rises by a set percentage after every 12 instalments, as your income might.',
  lumpsum: 'One amount, invested once. It grows by the expected return each year.',
  goal: 'Works backwards from a target to the monthly amount, rounded up to the next ₹100.',
};

export function MethodSheet() {
  return (
    <Sheet title="How this is calculated">
      <ListCard>
        {PLAN_MODES.map((mode) => (
          <InfoRow
            key={mode}
            icon={MODE_ICONS[mode]}
            title={MODE_LABELS[mode]}
            subtitle={MODE_EXPLANATIONS[mode]}
          />
        ))}
      </ListCard>
      <Paragraph title="Month by month">
        Each instalment goes in at the start of the month. The whole balance then grows by the
        yearly return divided by 12, so 12% a year is 1% a month.
      </Paragraph>
      <Paragraph title="Why some calculators show less">
        They use the effective monthly rate, about 0.95% for 12% a year. For ₹5,000 a month over 10
        years they show ₹11,20,179 where Boond shows ₹11,61,695.
      </Paragraph>
      <Paragraph title="Today’s ₹">
        Prices rise, so a future rupee buys less. This divides the final value by each year’s
        inflation to show what it would buy today.
      </Paragraph>
      <Caption>Real returns vary from year to year and can be negative. {ESTIMATES_NOTE}</Caption>
    </Sheet>
  );
}
