import { describeGains, describeOutcome, describeRealValue } from './answers/planAnswers';
import { joinSentences } from './answers/compose';
import { describeSipTotals, describeTrackedSip } from './answers/sipAnswers';
import type { AssistantContext, ComputedAnswer } from './types';

const MAX_PROMPT_LENGTH = 4_000;
export const MAX_QUESTION_LENGTH = 500;
export const COMPUTED_ANSWER_PREFIX = 'Computed answer: ';

const MAX_ANSWER_LENGTH = 900;
const MAX_SIP_SUMMARIES_LENGTH = 1_200;

const INSTRUCTIONS =
  'You are Boond, a warm guide in a SIP calculator for Indian investors. Reply to the question in at most 4 short sentences of plain text. When the computed answer fits the question, rephrase it and keep all of its figures and notes; otherwise explain in general terms. Copy rupee figures exactly as given below and never calculate new ones. Say "could grow to" and promise nothing. Never name or recommend a fund or fund house. Add no disclaimer.';

/** Line breaks are removed so that the user's text cannot start a line of the prompt. */
function createLine(prefix: string, text: string, maxLength = Infinity): string {
  return prefix + text.trim().replace(/\s+/g, ' ').slice(0, maxLength);
}

/** One line for each SIP, or none when they do not all fit. */
function listSipSummaries({ trackedSips, currentDate }: AssistantContext): string[] {
  const lines: string[] = [];
  for (const sip of trackedSips) {
    const fund = sip.fundName && `Its fund is ${sip.fundName}.`;
    lines.push(createLine('- ', joinSentences([describeTrackedSip(sip, currentDate), fund])));
    if (lines.join('\n').length > MAX_SIP_SUMMARIES_LENGTH) return [];
  }
  return lines;
}

/** The newest messages that fit in `maxLength` characters, with one line break each. */
function listRecentMessages({ chatMessages }: AssistantContext, maxLength: number): string[] {
  const lines: string[] = [];
  let length = 0;
  for (const { role, text } of [...chatMessages].reverse()) {
    const line = createLine(role === 'user' ? 'User: ' : 'Boond: ', text);
    length += line.length + 1;
    if (length > maxLength) break;
    lines.unshift(line);
  }
  return lines;
}

/** At most `MAX_PROMPT_LENGTH` characters. The chat takes the space that the other parts leave. */
export function buildPrompt(
  question: string,
  computedAnswer: ComputedAnswer,
  context: AssistantContext,
): string {
  const { currentInputs, trackedSips, currentDate } = context;
  const currentPlan = joinSentences([
    describeOutcome(currentInputs),
    describeGains(currentInputs),
    currentInputs.inflationOn && describeRealValue(currentInputs),
  ]);
  const openingLines = [
    INSTRUCTIONS,
    createLine('Current plan: ', currentPlan),
    createLine('Tracked SIPs: ', describeSipTotals(trackedSips, currentDate)),
    ...listSipSummaries(context),
  ];
  const closingLines = [
    createLine(COMPUTED_ANSWER_PREFIX, computedAnswer.text, MAX_ANSWER_LENGTH),
    createLine('Question: ', question, MAX_QUESTION_LENGTH),
  ];
  const remainingLength = MAX_PROMPT_LENGTH - [...openingLines, ...closingLines].join('\n').length;
  return [...openingLines, ...listRecentMessages(context, remainingLength), ...closingLines].join(
    '\n',
  );
}
