import { Caption } from '../../../components/shared/AppText';
import { ListCard } from '../../../components/shared/Card';
import { ActionRow, DetailRow } from '../../../components/shared/ListRow';
import { RowFigure } from '../../../components/shared/RowFigure';
import { Paragraph } from '../../../components/sheets/Paragraph';
import { Sheet } from '../../../components/sheets/Sheet';
import { useOpenSheet } from '../../../components/sheets/SheetHost';
import { estimateTax, TAX_RULES } from '../../../lib/calculations/tax';
import { ESTIMATES_NOTE } from '../../../lib/format/plan';
import { formatRupees, formatRupeesShort } from '../../../lib/format/rupees';
import { useCalculator } from '../../../state/AppContext';
import type { PlanInputs } from '../../../types/models';

const {
  taxYear,
  maxShortTermMonths,
  longTermRatePct,
  longTermExemption,
  shortTermRatePct,
  cessPct,
} = TAX_RULES;

function TaxSheet() {
  const tax = estimateTax(useCalculator((state) => state.inputs));
  return (
    <Sheet title="After-tax estimate">
      <ListCard>
        <DetailRow
          label="Long-term gains"
          value={formatRupees(tax.longTermGain)}
          note={`Held over ${maxShortTermMonths} months. ${longTermRatePct}% on the part above ${formatRupees(longTermExemption)} is ${formatRupees(tax.longTermTax)}.`}
        />
        <DetailRow
          label="Short-term gains"
          value={formatRupees(tax.shortTermGain)}
          note={`Held ${maxShortTermMonths} months or less. ${shortTermRatePct}% is ${formatRupees(tax.shortTermTax)}.`}
        />
        <DetailRow
          label="Total tax"
          value={formatRupees(tax.totalTax)}
          note={`Includes ${formatRupees(tax.cess)} of cess, which is ${cessPct}% of the tax.`}
        />
        <DetailRow label="You keep" value={formatRupees(tax.afterTaxValue)} valueColor="gain" />
      </ListCard>
      <Paragraph title={`Assumptions for tax year ${taxYear}`}>
        Equity funds, everything withdrawn at the end, no other gains that year and no surcharge.
        Tax rules can change before then.
      </Paragraph>
      <Caption>{ESTIMATES_NOTE}</Caption>
    </Sheet>
  );
}

export function TaxCard({ inputs }: { inputs: PlanInputs }) {
  const openSheet = useOpenSheet();
  const { afterTaxValue, totalTax } = estimateTax(inputs);
  const value = formatRupeesShort(afterTaxValue);
  const caption = totalTax === 0 ? 'No tax' : `${formatRupeesShort(totalTax)} tax`;

  return (
    <ListCard>
      <ActionRow
        icon="receipt-outline"
        title="After tax"
        subtitle="See the working"
        accessibilityLabel={`After tax: ${value}, ${caption}`}
        trailing={<RowFigure value={value} caption={caption} />}
        onPress={() => openSheet(<TaxSheet />)}
      />
    </ListCard>
  );
}
