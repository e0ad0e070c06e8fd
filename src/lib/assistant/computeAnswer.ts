import type { PlanInputs, SavedPlan } from '../../types/models';
import { formatCount } from '../format/quantities';
import { formatRupeesShort } from '../format/rupees';
import {
  CLARIFYING_QUESTIONS,
  DECLINED_TEXT,
  DEFINITIONS,
  UNSUPPORTED_TEXT,
} from './answers/fixedAnswers';
import { answerScenario, type BasePlan, createClarification } from './answers/scenarioAnswer';
import { joinSentences } from './answers/sentences';
import { describeSipTotals, describeTrackedSip } from './answers/sipAnswers';
import { findNamedItem } from './findNamedItem';
import { findFundHouses } from './fundNames';
import { readScenario } from './parser/scenario';
import { hasTag, type Token, tokenizeText } from './parser/tokenize';
import type { AssistantContext, ComputedAnswer } from './types';

const MAX_LISTED_PLAN_COUNT = 3;
/** "25 years?" and "after tax?" continue the previous answer. */
const MAX_FRAGMENT_TOKEN_COUNT = 3;

function createAnswer(kind: ComputedAnswer['kind'], text: string): ComputedAnswer {
  return { kind, text, scenarioInputs: null };
}

function isRecommendationRequest(question: string, tokens: Token[]): boolean {
  if (hasTag(tokens, 'asksProduct')) return true;
  if (findFundHouses(question).length > 0) return hasTag(tokens, 'recommendation', 'opinion');
  return hasTag(tokens, 'product') && hasTag(tokens, 'recommendation');
}

function extractPlanInputs(plan: SavedPlan): PlanInputs {
  const { id, name, finalValue, createdAt, updatedAt, ...inputs } = plan;
  return inputs;
}

function selectBasePlan(
  tokens: Token[],
  { chatMessages, currentInputs }: AssistantContext,
): BasePlan {
  const previousInputs = chatMessages.findLast(({ role }) => role === 'assistant')?.scenarioInputs;
  const isFollowUp =
    tokens.length <= MAX_FRAGMENT_TOKEN_COUNT ||
    hasTag([tokens[0]], 'joiner') ||
    hasTag(tokens, 'followUp');
  if (previousInputs && isFollowUp && !hasTag(tokens, 'currentPlan')) {
    return { inputs: previousInputs, label: 'the previous answer' };
  }
  return { inputs: currentInputs, label: 'your current plan' };
}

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

function findDefinition(tokens: Token[]): string {
  if (tokens.length > 1 && !hasTag(tokens, 'definition')) return '';
  if (hasTag(tokens, 'currentPlan', 'trackedSips', 'otherTopic', 'tax', 'result')) return '';
  const texts = DEFINITIONS.filter(([tag]) => hasTag(tokens, tag)).map(([, text]) => text);
  return joinSentences(texts.slice(0, hasTag(tokens, 'joiner', 'alternative') ? 2 : 1));
}

/** Null when the question is about a plan, with no change to its inputs. */
function answerGeneralQuestion(tokens: Token[], context: AssistantContext): ComputedAnswer | null {
  const definition = findDefinition(tokens);
  if (definition) return createAnswer('computed', definition);
  if (hasTag(tokens, 'savedPlans'))
    return createAnswer('computed', describeSavedPlans(context.savedPlans));

  const hasOtherSubject =
    hasTag(tokens, 'otherTopic') || tokens.some(({ value }) => value !== null);
  if (!hasOtherSubject && hasTag(tokens, 'currentPlan', 'inflation', 'tax', 'delay')) return null;
  if (!hasTag(tokens, 'otherTopic') && hasTag(tokens, 'trackedSips')) {
    return createAnswer('computed', describeSipTotals(context.trackedSips, context.currentDate));
  }
  return createAnswer('unsupported', UNSUPPORTED_TEXT);
}

function answerQuestion(fullQuestion: string, context: AssistantContext): ComputedAnswer {
  const { currentDate } = context;
  const { item, remainingQuestion: question = fullQuestion } =
    findNamedItem(fullQuestion, context) ?? {};
  const tokens = tokenizeText(question);
  const plan = item && 'mode' in item ? item : null;
  const base = plan
    ? { inputs: extractPlanInputs(plan), label: 'the saved plan' }
    : selectBasePlan(tokens, context);
  const result = readScenario(tokens, base.inputs, Number(currentDate.slice(0, 4)));

  if (result.status !== 'parsed' && isRecommendationRequest(question, tokens)) {
    return createAnswer('declined', DECLINED_TEXT);
  }
  if (result.status === 'ambiguous')
    return createClarification(CLARIFYING_QUESTIONS[result.ambiguity]);
  if (result.status === 'none' && !plan) {
    if (item && 'fundName' in item)
      return createAnswer('computed', describeTrackedSip(item, currentDate));
    const generalAnswer = answerGeneralQuestion(tokens, context);
    if (generalAnswer) return generalAnswer;
  }
  const scenario =
    result.status === 'parsed'
      ? result
      : { inputs: base.inputs, statedValues: {}, clampedValues: [] };
  const answer = answerScenario(scenario, tokens, base, currentDate);
  return plan ? { ...answer, text: `For “${plan.name}”: ${answer.text}` } : answer;
}

/** The calculator's answer to `question`. No model is involved. */
export function computeAnswer(question: string, context: AssistantContext): ComputedAnswer {
  const [previousQuestion, previousAnswer] = context.chatMessages.slice(-2);
  // A reply to a clarifying question ("one time") completes the question before it.
  if (
    previousQuestion &&
    previousAnswer &&
    Object.values(CLARIFYING_QUESTIONS).includes(previousAnswer.text) &&
    tokenizeText(question).length <= MAX_FRAGMENT_TOKEN_COUNT + 1
  ) {
    const answer = answerQuestion(`${previousQuestion.text}, make it ${question}`, {
      ...context,
      chatMessages: context.chatMessages.slice(0, -2),
    });
    if (answer.kind === 'computed') return answer;
  }
  return answerQuestion(question, context);
}
