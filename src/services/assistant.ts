export type AssistantAvailability =
  | 'available'
  /** The phone has no on-device model. */
  | 'notEligible'
  /** Apple Intelligence is turned off in the system settings. */
  | 'notEnabled'
  /** Android with AICore: ML Kit stays uninitialized until the user opts in. */
  | 'optInRequired'
  | 'downloadable'
  | 'downloading';

export type AssistantFailureReason = 'refused' | 'busy' | 'timeout' | 'unavailable' | 'modelError';

export type AssistantReply =
  { status: 'answered'; text: string } | { status: 'failed'; reason: AssistantFailureReason };

/** The phone's own language model. Only `setOptedIn` can reject; other failures are results. */
export interface Assistant {
  isAvailable(): Promise<boolean>;
  getAvailability(): Promise<AssistantAvailability>;
  /** `prompt` is at most 4,000 characters. */
  ask(prompt: string): Promise<AssistantReply>;
  /** Call only on the user's tap. Resolves when the download ends. */
  downloadModel(): Promise<'downloaded' | 'failed'>;
  /** Whether the user has accepted ML Kit's diagnostics. Always false on iOS, which needs no opt-in. */
  isOptedIn(): Promise<boolean>;
  setOptedIn(isOptedIn: boolean): Promise<void>;
}
