import {
  getTrackingPermissionsAsync,
  type PermissionResponse,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';
import { Linking } from 'react-native';
import type { TrackingStatus } from '../../types/models';
import type { TrackingPrompt } from '../trackingPrompt';

function toTrackingStatus({ status, granted }: PermissionResponse): TrackingStatus {
  if (status === 'undetermined') return 'unasked';
  return granted ? 'granted' : 'denied';
}

/** App Tracking Transparency. iOS only: on Android the package reports "granted" without asking. */
export const systemTrackingPrompt: TrackingPrompt = {
  status: () => getTrackingPermissionsAsync().then(toTrackingStatus),
  request: () => requestTrackingPermissionsAsync().then(toTrackingStatus),
  openSystemSettings: () => Linking.openSettings(),
};
