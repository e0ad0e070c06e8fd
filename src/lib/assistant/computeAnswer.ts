import { createAnswer } from './answers/compose';
import { CLARIFYING_QUESTIONS, DECLINED_TEXT } from './answers/fixedAnswers';
import { answerGeneralQuestion } from './answers/generalAnswer';
import { answerScenario } from './answers/scenarioAnswer';
import { describeTrackedSip } from './answers/sipAnswers';
import { createItemBasePlan, isFragment, selectBasePlan } from './basePlan';
import { findNamedItem } from './findNamedItem';
import { findFundHouses } from './fundNames';
import { readScenario } from './parser/scenario';
import { hasTag, isUnknownWord, type Token, tokenizeText } from './parser/tokenize';
import { asksForProduct } from './parser/whatIfSlots';
import type { AssistantContext, ComputedAnswer } from './types';

function isRecommendationRequest(question: string, tokens: Token[]): boolean {
  if (asksForProduct(tokens)) return true;
  if (hasTag(tokens, 'otherTopic')) return false;
  if (findFundHouses(question).length > 0) {
    return hasTag(tokens, 'recommendation', 'rating', 'opinion', 'alternative', 'invest');
  }
  return hasTag(tokens, 'product') && hasTag(tokens, 'rating');
}

function answerQuestion(fullQuestion: string, context: AssistantContext): ComputedAnswer {
  const { currentInputs, currentDate } = context;
  const { item, question } = findNamedItem(fullQuestion, context);
  const tokens = tokenizeText(question);
  const base = item ? createItemBasePlan(item, currentInputs) : selectBasePlan(tokens, context);
  const result = readScenario(tokens, base.inputs, Number(currentDate.slice(0, 4)));

  if (result.status !== 'parsed' && isRecommendationRequest(question, tokens)) {
    return createAnswer('declined', DECLINED_TEXT);
  }
  if (result.status === 'ambiguous') {
    return createAnswer('clarification', CLARIFYING_QUESTIONS[result.ambiguity]);
  }
  if (result.status === 'none') {
    // "Is NPS good for retirement?" is not about the plan named "Retirement".
    const isAboutItem = item && !(hasTag(tokens, 'opinion') && tokens.some(isUnknownWord));
    const generalAnswer = isAboutItem ? null : answerGeneralQuestion(tokens, context);
    if (generalAnswer) return generalAnswer;
    if (item && 'fundName' in item) {
      return createAnswer('computed', describeTrackedSip(item, currentDate));
    }
  }

  const unchangedScenario = { inputs: base.inputs, statedValues: {}, clampedValues: [] };
  const scenario = result.status === 'parsed' ? result : unchangedScenario;
  const answer = answerScenario(scenario, tokens, base, currentDate);
  if (!item || answer.kind !== 'computed') return answer;
  return { ...answer, text: `For “${item.name}”: ${answer.text}` };
}

/** Joins a short reply ("one time") to the question that drew a clarifying question. */
function answerClarifiedQuestion(reply: string, context: AssistantContext): ComputedAnswer | null {
  const [question, clarification] = context.chatMessages.slice(-2);
  if (!question || !clarification) return null;
  if (!Object.values(CLARIFYING_QUESTIONS).includes(clarification.text)) return null;
  if (!isFragment(tokenizeText(reply))) return null;

  const chatMessages = context.chatMessages.slice(0, -2);
  // "make it" lets a value in `reply` replace the one in `question`.
  const answer = answerQuestion(`${question.text}, make it ${reply}`, { ...context, chatMessages });
  return answer.kind === 'computed' ? answer : null;
}

/** The calculator's answer to `question`. No model is involved. */
export function computeAnswer(question: string, context: AssistantContext): ComputedAnswer {
  return answerClarifiedQuestion(question, context) ?? answerQuestion(question, context);
}
