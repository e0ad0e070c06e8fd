import { createStore } from 'zustand';
import { buildPrompt } from '../lib/assistant/buildPrompt';
import { computeAnswer } from '../lib/assistant/computeAnswer';
import type { AssistantContext } from '../lib/assistant/types';
import { isReplyValid } from '../lib/assistant/validateReply';
import { MAX_CHAT_MESSAGE_COUNT } from '../lib/limits';
import { logError } from '../lib/logError';
import type { Assistant } from '../services/assistant';
import type { Services } from '../services/services';
import type { ChatMessage } from '../types/models';

type MessageContent = Omit<ChatMessage, 'id' | 'createdAt'>;

/** A thread that ends with the user's message while `isAnswering` is false offers Retry. */
export interface ChatState {
  messages: ChatMessage[];
  isAnswering: boolean;
  /** Resolves once the question is stored. The answer follows. */
  sendQuestion(text: string): Promise<void>;
  answerLastQuestion(): Promise<void>;
  /** Drops the pending reply, if there is one. */
  cancelAnswer(): void;
  clearChat(): Promise<void>;
}

/** The calculator computes and the model only phrases. Null means that a retry may succeed. */
async function createAnswer(
  assistant: Assistant,
  question: string,
  context: AssistantContext,
): Promise<MessageContent | null> {
  const computedAnswer = computeAnswer(question, context);
  const { kind, text, scenarioInputs } = computedAnswer;
  const answer: MessageContent = {
    role: 'assistant',
    text,
    scenarioInputs,
    answerSource: 'calculator',
  };
  if (kind === 'clarification' || kind === 'declined') return answer;
  if (!(await assistant.isAvailable())) return answer;

  const prompt = buildPrompt(question, computedAnswer, context);
  const reply = await assistant.ask(prompt);
  if (reply.status === 'failed') {
    return kind === 'unsupported' && reply.reason !== 'refused' ? null : answer;
  }
  if (!isReplyValid(reply.text, prompt)) return answer;
  return { ...answer, text: reply.text.trim(), answerSource: 'model' };
}

export function createChatStore(
  { repository, assistant, createId }: Services,
  initialMessages: ChatMessage[],
  getUserData: () => Omit<AssistantContext, 'chatMessages'>,
) {
  let cancellationCount = 0;

  return createStore<ChatState>((set, get) => {
    async function appendMessage(content: MessageContent) {
      const message = { ...content, id: createId(), createdAt: new Date().toISOString() };
      await repository.insertChatMessage(message);
      set({
        messages: [...get().messages, message].slice(-MAX_CHAT_MESSAGE_COUNT),
        isAnswering: content.role === 'user',
      });
    }

    async function requestAnswer() {
      const question = get().messages.at(-1);
      if (question?.role !== 'user') return;
      const cancellationCountAtStart = cancellationCount;
      const isCancelled = () => cancellationCount !== cancellationCountAtStart;

      set({ isAnswering: true });
      try {
        const context = { ...getUserData(), chatMessages: get().messages.slice(0, -1) };
        const answer = await createAnswer(assistant, question.text, context);
        if (answer && !isCancelled()) await appendMessage(answer);
      } catch (error) {
        logError(error);
      }
      if (!isCancelled()) set({ isAnswering: false });
    }

    return {
      messages: initialMessages,
      isAnswering: false,

      async sendQuestion(text) {
        await appendMessage({ role: 'user', text, scenarioInputs: null, answerSource: null });
        void requestAnswer();
      },

      async answerLastQuestion() {
        if (!get().isAnswering) await requestAnswer();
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
