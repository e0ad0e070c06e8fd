import type { PlanInputs } from '../../types/models';
import { readScenario } from './parser/scenario';
import { hasTag, tokenizeText } from './parser/tokenize';

/**
 * The inputs that a what-if question asks for, clamped to the input limits. Returns null when
 * `question` holds no what-if or is ambiguous.
 */
export function parseScenario(question: string, currentInputs: PlanInputs): PlanInputs | null {
  const tokens = tokenizeText(question);
  const result = readScenario(tokens, currentInputs);
  if (result.status !== 'parsed') return null;

  const { inputs, statedValues } = result;
  // These ask for a date, a difference or a conversion, not for the result of one set of inputs.
  const asksOtherResult =
    hasTag(tokens, 'when') || 'delayYears' in statedValues || 'futureAmount' in statedValues;
  return asksOtherResult ? null : inputs;
}
