import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CappedCollection } from '../lib/limits';

export type PaywallReason = CappedCollection | 'restore';

export type TabParamList = {
  /** `openedAt` changes when another screen loads inputs, which scrolls to the result. */
  Calculate: { openedAt: number } | undefined;
  MySips: undefined;
  Saved: undefined;
  Ask: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  YearTable: undefined;
  Share: undefined;
  Compare: { planIds: string[] };
  SipForm: { sipId: string } | undefined;
  SipDetail: { sipId: string };
  Paywall: { reason: PaywallReason } | undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
