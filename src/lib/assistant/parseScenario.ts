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
  // These questions ask about the duration, so one set of inputs does not answer them.
  if (hasTag(tokens, 'when') || 'delayYears' in result.statedValues) return null;
  return result.inputs;
}
