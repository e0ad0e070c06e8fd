import type { ChatMessage } from '../../types/models';
import { CLARIFYING_QUESTIONS } from './answers/fixedAnswers';
import { isFragment } from './basePlan';
import { countNumbers, hasTag, tokenizeText } from './parser/tokenize';

/** Bounds the recursion, which tokenizes the joined text once for each exchange. */
const MAX_JOINED_MESSAGE_COUNT = 16;

interface ExpandedReply {
  text: string;
  /** The latest messages before the first question in `text`. */
  chatMessages: ChatMessage[];
}

/**
 * Joins a short `reply` to the question that it continues: "one time" after a clarifying question,
 * "and 2 cr?" after "When do I reach 1 cr?", or "and 3 years?" after "What if I wait 2 years?".
 */
export function expandReply(reply: string, chatMessages: ChatMessage[]): ExpandedReply {
  const unchanged = { text: reply, chatMessages };
  const [question, answer] = chatMessages.slice(-2);
  const tokens = tokenizeText(reply);
  if (question?.role !== 'user' || !answer || !isFragment(tokens)) return unchanged;
  if (hasTag(tokens, 'definition', 'opinion', 'label')) return unchanged;

  const previous = expandReply(question.text, chatMessages.slice(-MAX_JOINED_MESSAGE_COUNT, -2));
  const previousTokens = tokenizeText(previous.text);
  const continuesDelay = hasTag(previousTokens, 'delay') && !hasTag(tokens, 'for', 'more');
  const continuesTarget =
    hasTag(previousTokens, 'when') && !hasTag(tokens, 'years', 'inflation', 'once');
  const isClarified = Object.values(CLARIFYING_QUESTIONS).includes(answer.text);
  const changesOneValue = (continuesDelay || continuesTarget) && countNumbers(tokens) === 1;
  if (!isClarified && !changesOneValue) return unchanged;

  // "make it" lets a value in `reply` replace the one in the earlier question.
  return {
    ...previous,
    text: `${previous.text}, make it ${continuesDelay ? 'wait ' : ''}${reply}`,
  };
}
