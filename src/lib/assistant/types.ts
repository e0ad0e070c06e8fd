import type {
  CalendarDate,
  ChatMessage,
  PlanInputs,
  SavedPlan,
  TrackedSip,
} from '../../types/models';

export interface AssistantContext {
  currentInputs: PlanInputs;
  savedPlans: SavedPlan[];
  trackedSips: TrackedSip[];
  /** The thread before the question, oldest first. */
  chatMessages: ChatMessage[];
  currentDate: CalendarDate;
}

export interface ComputedAnswer {
  /** A model may rephrase `computed` and `unsupported`. The other kinds are shown unchanged. */
  kind: 'computed' | 'clarification' | 'declined' | 'unsupported';
  /** Plain text, without the disclaimer. */
  text: string;
  scenarioInputs: PlanInputs | null;
}
