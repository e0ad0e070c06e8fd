import { FittedFigure, type FittedFigureProps } from '../../../components/shared/FittedFigure';
import { getProjection, type Projection } from '../../../lib/calculations/projection';
import { useCalculator } from '../../../state/AppContext';
import type { PlanInputs } from '../../../types/models';

type TextSelector = (inputs: PlanInputs, projection: Projection) => string;

export function useResultText(getText: TextSelector): string {
  return useCalculator(({ inputs }) => getText(inputs, getProjection(inputs)));
}

/** Subscribes by itself, so that a slider move renders the figure and not the card around it. */
export function LiveFigure({
  getText,
  ...figureProps
}: Omit<FittedFigureProps, 'children'> & { getText: TextSelector }) {
  return <FittedFigure {...figureProps}>{useResultText(getText)}</FittedFigure>;
}
