import type { SipSummary } from '../../lib/calculations/trackedSip';
import type { TrackedSip } from '../../types/models';

export interface SipCardProps {
  sip: TrackedSip;
  summary: SipSummary;
}
