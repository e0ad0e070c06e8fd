import { memo } from 'react';
import { Heading } from '../../../components/shared/AppText';
import { useCalculator } from '../../../state/AppContext';
import { SPACING } from '../../../theme/metrics';
import { ReturnRangeCard } from './ReturnRangeCard';
import { TaxCard } from './TaxCard';
import { WhatIfCard } from './WhatIfCard';

const HEADING_STYLE = { marginTop: SPACING.xs };

/** These sit a screen below the sliders, so they update when an edit settles, not during it. */
export const PlanningCards = memo(function PlanningCards() {
  const inputs = useCalculator((state) => state.settledInputs);
  return (
    <>
      <Heading variant="section" style={HEADING_STYLE}>
        What if you…
      </Heading>
      <WhatIfCard inputs={inputs} />
      <Heading variant="section" style={HEADING_STYLE}>
        Good to know
      </Heading>
      <ReturnRangeCard inputs={inputs} />
      <TaxCard inputs={inputs} />
    </>
  );
});
