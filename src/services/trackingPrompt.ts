import type { ComponentType } from 'react';
import type { TrackingStatus } from '../types/models';

export interface TrackingPrompt {
  status(): Promise<TrackingStatus>;
  /** Resolves with `unasked` if the system did not show its prompt. */
  request(): Promise<TrackingStatus>;
  /** Present when the system asks only once, so that a change has to be made in its settings. */
  openSystemSettings?(): Promise<void>;
  /** Present when the app draws the prompt itself. It is mounted once, at the root. */
  PromptView?: ComponentType;
}
