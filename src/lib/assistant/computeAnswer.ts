import { createAnswer } from './answers/compose';
import { CLARIFYING_QUESTIONS, DECLINED_TEXT } from './answers/fixedAnswers';
import { answerGeneralQuestion } from './answers/generalAnswer';
import { answerScenario } from './answers/scenarioAnswer';
import { describeTrackedSip } from './answers/sipAnswers';
import { createItemBasePlan, selectBasePlan } from './basePlan';
import { expandReply } from './expandReply';
import { findNamedItem } from './findNamedItem';
import { findFundHouses } from './fundNames';
import { readScenario } from './parser/scenario';
import { hasTag, isUnknownWord, type Token, tokenizeText } from './parser/tokenize';
import { asksForProduct } from './parser/whatIfSlots';
import { getSuggestedPrompts } from './suggestedPrompts';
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
    if (item && 'fundName' in item && !hasTag(tokens, 'tax', 'inflation')) {
      return createAnswer('computed', describeTrackedSip(item, currentDate));
    }
  }

  const unchangedScenario = { inputs: base.inputs, statedValues: {}, clampedValues: [] };
  const scenario = result.status === 'parsed' ? result : unchangedScenario;
  return answerScenario(scenario, tokens, base, currentDate);
}

/** The calculator's answer to `question`. No model is involved. */
export function computeAnswer(question: string, context: AssistantContext): ComputedAnswer {
  // A suggested prompt is about the calculator's plan, whatever the thread holds.
  if (getSuggestedPrompts(context).includes(question)) {
    return answerQuestion(question, { ...context, chatMessages: [] });
  }
  const { text, chatMessages } = expandReply(question, context.chatMessages);
  const answer = answerQuestion(text, { ...context, chatMessages });
  if (answer.kind === 'computed' || text === question) return answer;
  // Joining `question` to the previous one gave no result, so it stands alone.
  return answerQuestion(question, context);
}
