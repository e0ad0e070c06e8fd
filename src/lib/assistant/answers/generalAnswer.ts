import type { SavedPlan } from '../../../types/models';
import { formatCount } from '../../format/quantities';
import { formatRupeesShort } from '../../format/rupees';
import { countNumbers, hasTag, isUnknownWord, type Token } from '../parser/tokenize';
import type { AssistantContext, ComputedAnswer } from '../types';
import { createAnswer, joinSentences } from './compose';
import { DEFINITIONS, UNSUPPORTED_TEXT } from './fixedAnswers';
import { describeSipTotals } from './sipAnswers';

const MAX_LISTED_PLAN_COUNT = 3;

function describeSavedPlans(plans: SavedPlan[]): string {
  if (plans.length === 0) return 'You have no saved plans yet. Save one from Calculate.';
  return joinSentences([
    `You have ${formatCount(plans.length, 'saved plan')}.`,
    ...plans
      .slice(0, MAX_LISTED_PLAN_COUNT)
      .map(({ name, finalValue }) => `“${name}” could reach ${formatRupeesShort(finalValue)}.`),
    plans.length > MAX_LISTED_PLAN_COUNT && 'Ask about the others by name.',
  ]);
}

/** Empty unless the question is about the term itself, unlike "What is a SIP folio?". */
function findDefinition(tokens: Token[]): string {
  const isComparison = hasTag(tokens, 'alternative');
  if (tokens.length > 1 && !isComparison && !hasTag(tokens, 'definition')) return '';
  if (hasTag(tokens, 'currentPlan', 'trackedSips', 'otherTopic', 'tax', 'result', 'howTo'))
    return '';
  if (tokens.some(isUnknownWord)) return '';

  const texts = DEFINITIONS.filter(([tag]) => hasTag(tokens, tag)).map(([, text]) => text);
  return joinSentences(texts.slice(0, isComparison ? 2 : 1));
}

function asksAboutPlan(tokens: Token[]): boolean {
  if (hasTag(tokens, 'otherTopic') || countNumbers(tokens) > 0) return false;
  if (hasTag(tokens, 'delay')) return hasTag(tokens, 'whatIf', 'result', 'target');
  if (hasTag(tokens, 'currentPlan')) return true;
  // An unknown word suggests another subject: "tax on FD".
  const isOtherSubject = tokens.some(isUnknownWord) && !hasTag(tokens, 'followUp', 'result');
  return hasTag(tokens, 'inflation', 'tax') && !isOtherSubject;
}

/** Answers a question that holds no what-if. Null when it asks about the base plan as it is. */
export function answerGeneralQuestion(
  tokens: Token[],
  context: AssistantContext,
): ComputedAnswer | null {
  const definition = findDefinition(tokens);
  if (definition) return createAnswer('computed', definition);
  if (hasTag(tokens, 'savedPlans'))
    return createAnswer('computed', describeSavedPlans(context.savedPlans));
  if (asksAboutPlan(tokens)) return null;
  if (hasTag(tokens, 'trackedSips') && !hasTag(tokens, 'otherTopic')) {
    return createAnswer('computed', describeSipTotals(context.trackedSips, context.currentDate));
  }
  return createAnswer('unsupported', UNSUPPORTED_TEXT);
}
