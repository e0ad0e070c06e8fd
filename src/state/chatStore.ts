import { createStore } from 'zustand';
import { buildPrompt } from '../lib/assistant/buildPrompt';
import { computeAnswer } from '../lib/assistant/computeAnswer';
import type { AssistantContext, ComputedAnswer } from '../lib/assistant/types';
import { isReplyValid } from '../lib/assistant/validateReply';
import { MAX_CHAT_MESSAGE_COUNT } from '../lib/limits';
import { logError } from '../lib/logError';
import type { Assistant } from '../services/assistant';
import type { Services } from '../services/services';
import type { ChatMessage } from '../types/models';

type MessageContent = Omit<ChatMessage, 'id' | 'createdAt'>;

interface ChatOptions {
  initialMessages: ChatMessage[];
  getUserData(): Omit<AssistantContext, 'chatMessages'>;
  isModelAvailable(): boolean;
}

/** A thread that ends with the user's message while `isAnswering` is false offers Retry. */
interface ChatState {
  messages: ChatMessage[];
  /** The unsent text in the question box. */
  draftText: string;
  isAnswering: boolean;
  setDraftText(text: string): void;
  /** Resolves once the question is stored. A model's answer follows later. */
  sendQuestion(text: string): Promise<void>;
  answerLastQuestion(): Promise<void>;
  /** Drops the pending reply, if there is one. */
  cancelAnswer(): void;
  clearChat(): Promise<void>;
}

function createCalculatorMessage({ text, scenarioInputs }: ComputedAnswer): MessageContent {
  return { role: 'assistant', text, scenarioInputs, answerSource: 'calculator' };
}

/** Falls back to the calculator's own words. Null means that only a retry can give an answer. */
async function createModelMessage(
  assistant: Assistant,
  prompt: string,
  answer: ComputedAnswer,
): Promise<MessageContent | null> {
  const fallback = createCalculatorMessage(answer);
  const reply = await assistant.ask(prompt);
  if (reply.status === 'failed') {
    const canRetry = reply.reason !== 'refused' && reply.reason !== 'unavailable';
    return answer.kind === 'unsupported' && canRetry ? null : fallback;
  }
  const computedText = answer.kind === 'computed' ? answer.text : '';
  if (!isReplyValid(reply.text, prompt, computedText)) return fallback;
  return { ...fallback, text: reply.text.trim(), answerSource: 'model' };
}

export function createChatStore(
  { repository, assistant, createId }: Services,
  options: ChatOptions,
) {
  let cancellationCount = 0;

  function shouldAskModel({ kind }: ComputedAnswer): boolean {
    return options.isModelAvailable() && (kind === 'computed' || kind === 'unsupported');
  }

  return createStore<ChatState>((set, get) => {
    async function appendMessages(contents: MessageContent[], { isAnswering = false } = {}) {
      const createdAt = new Date().toISOString();
      const messages = contents.map((content) => ({ ...content, id: createId(), createdAt }));
      await repository.insertChatMessages(messages);
      set({
        messages: [...get().messages, ...messages].slice(-MAX_CHAT_MESSAGE_COUNT),
        isAnswering,
      });
    }

    async function appendAnswer(
      question: string,
      answer: ComputedAnswer,
      context: AssistantContext,
    ) {
      const cancellationCountAtStart = cancellationCount;
      const isCancelled = () => cancellationCount !== cancellationCountAtStart;
      try {
        const message = shouldAskModel(answer)
          ? await createModelMessage(assistant, buildPrompt(question, answer, context), answer)
          : createCalculatorMessage(answer);
        if (message && !isCancelled()) await appendMessages([message]);
      } catch (error) {
        logError(error);
      }
      if (!isCancelled()) set({ isAnswering: false });
    }

    return {
      messages: options.initialMessages,
      draftText: '',
      isAnswering: false,

      setDraftText: (draftText) => set({ draftText }),

      async sendQuestion(text) {
        const question = { role: 'user', text, scenarioInputs: null, answerSource: null } as const;
        const context = { ...options.getUserData(), chatMessages: get().messages };
        const answer = computeAnswer(text, context);
        if (shouldAskModel(answer)) {
          await appendMessages([question], { isAnswering: true });
          void appendAnswer(text, answer, context);
        } else {
          await appendMessages([question, createCalculatorMessage(answer)]);
        }
        if (get().draftText.trim() === text) set({ draftText: '' });
      },

      async answerLastQuestion() {
        const { messages, isAnswering } = get();
        const question = messages.at(-1);
        if (isAnswering || question?.role !== 'user') return;
        const context = { ...options.getUserData(), chatMessages: messages.slice(0, -1) };
        set({ isAnswering: true });
        await appendAnswer(question.text, computeAnswer(question.text, context), context);
      },

      cancelAnswer() {
        cancellationCount += 1;
        set({ isAnswering: false });
      },

      async clearChat() {
        get().cancelAnswer();
        await repository.deleteChatMessages();
        set({ messages: [] });
      },
    };
  });
}
