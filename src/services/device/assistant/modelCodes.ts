import type { AssistantAvailability, AssistantFailureReason } from '../../assistant';

/** `GenAiException.ErrorCode` values that the adapter distinguishes. */
export const MlKitErrorCode = {
  AICORE_INCOMPATIBLE: -101,
  REQUEST_PROCESSING_ERROR: 4,
  NOT_AVAILABLE: 8,
  BUSY: 9,
  RESPONSE_PROCESSING_ERROR: 11,
  RESPONSE_GENERATION_ERROR: 15,
  PER_APP_BATTERY_USE_QUOTA_EXCEEDED: 27,
  BACKGROUND_USE_BLOCKED: 30,
  NOT_ENOUGH_DISK_SPACE: 501,
  NEEDS_SYSTEM_UPDATE: 604,
} as const;

// camelCase names are Apple's; UPPER_CASE names are ML Kit's.

export function parseModelStatus(status: string): AssistantAvailability {
  switch (status) {
    case 'available':
    case 'AVAILABLE':
      return 'available';
    case 'appleIntelligenceNotEnabled':
      return 'notEnabled';
    case 'DOWNLOADABLE':
      return 'downloadable';
    case 'modelNotReady':
    case 'DOWNLOADING':
      return 'downloading';
    default:
      return 'notEligible';
  }
}

export function getFailureReason(code: string | number): AssistantFailureReason {
  switch (code) {
    case 'guardrailViolation':
    case 'refusal':
      return 'refused';
    // ML Kit documents each of these as a failed policy check.
    case MlKitErrorCode.REQUEST_PROCESSING_ERROR:
    case MlKitErrorCode.RESPONSE_GENERATION_ERROR:
    case MlKitErrorCode.RESPONSE_PROCESSING_ERROR:
      return 'refused';
    case 'concurrentRequests':
    case 'rateLimited':
    case MlKitErrorCode.BUSY:
    case MlKitErrorCode.PER_APP_BATTERY_USE_QUOTA_EXCEEDED:
    case MlKitErrorCode.BACKGROUND_USE_BLOCKED:
      return 'busy';
    case 'timeout':
      return 'timeout';
    case 'assetsUnavailable':
    case 'unsupportedOS':
    case MlKitErrorCode.NOT_AVAILABLE:
    case MlKitErrorCode.NOT_ENOUGH_DISK_SPACE:
    case MlKitErrorCode.NEEDS_SYSTEM_UPDATE:
    case MlKitErrorCode.AICORE_INCOMPATIBLE:
      return 'unavailable';
    default:
      return 'modelError';
  }
}
