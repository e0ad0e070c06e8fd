import { ListCard } from '../../components/shared/Card';
import { DetailRow } from '../../components/shared/ListRow';
import { formatDate } from '../../lib/format/dates';
import { formatPercent, formatYears } from '../../lib/format/quantities';
import { formatRupees } from '../../lib/format/rupees';
import { useCurrentDate } from '../../state/AppContext';
import type { SipCardProps } from './sipCardProps';

export function TermsCard({ sip, summary }: SipCardProps) {
  const currentDate = useCurrentDate();
  const { nextInstalmentDate, currentMonthlyAmount } = summary;

  return (
    <ListCard>
      {sip.fundName ? <DetailRow label="Fund" value={sip.fundName} /> : null}
      {nextInstalmentDate ? (
        <DetailRow label="Monthly amount" value={formatRupees(currentMonthlyAmount)} />
      ) : (
        <DetailRow label="First instalment" value={formatRupees(sip.monthlyAmount)} />
      )}
      {sip.stepUpPct > 0 && (
        <DetailRow
          label="Yearly step-up"
          value={`${formatPercent(sip.stepUpPct)} from ${formatRupees(sip.monthlyAmount)}`}
        />
      )}
      {nextInstalmentDate && (
        <DetailRow
          label="Next instalment"
          value={nextInstalmentDate === currentDate ? 'Today' : formatDate(nextInstalmentDate)}
        />
      )}
      <DetailRow label="Start date" value={formatDate(sip.startDate)} />
      {sip.stopDate && <DetailRow label="Stop date" value={formatDate(sip.stopDate)} />}
      <DetailRow
        label="Expected return"
        value={`${formatPercent(sip.returnPct)} for ${formatYears(sip.horizonYears)}`}
      />
    </ListCard>
  );
}
