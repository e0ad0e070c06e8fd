import type { AssistantAvailability, AssistantFailureReason } from '../../assistant';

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

export function getFailureReason(code: string): AssistantFailureReason {
  switch (code) {
    case 'guardrailViolation':
    case 'refusal':
      return 'refused';
    // ML Kit documents each of these as a failed policy check.
    case 'REQUEST_PROCESSING_ERROR':
    case 'RESPONSE_GENERATION_ERROR':
    case 'RESPONSE_PROCESSING_ERROR':
      return 'refused';
    case 'concurrentRequests':
    case 'rateLimited':
    case 'BUSY':
    case 'PER_APP_BATTERY_USE_QUOTA_EXCEEDED':
    case 'BACKGROUND_USE_BLOCKED':
      return 'busy';
    case 'timeout':
      return 'timeout';
    case 'assetsUnavailable':
    case 'unsupportedOS':
    case 'NOT_AVAILABLE':
    case 'NOT_ENOUGH_DISK_SPACE':
    case 'NEEDS_SYSTEM_UPDATE':
    case 'AICORE_INCOMPATIBLE':
      return 'unavailable';
    default:
      return 'modelError';
  }
}
