import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DateRange } from '@/src/types/common';

export type TabParamList = {
  Home: undefined;
  Sessions: undefined;
  Insights: undefined;
  Coping: undefined;
  Settings: undefined;
};

export type StackParamList = {
  /** `stepIndex` defaults to 0. */
  Onboarding: { stepIndex: number } | undefined;
  /** The restore screen under a route without a link, so that no link bypasses onboarding. */
  OnboardingRestore: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `date` defaults to today. */
  CheckIn: { date?: string } | undefined;
  /** Edits `sessionId`, or starts a session: a copy of `repeatSessionId`, or one on `date`. */
  SessionEditor: { sessionId?: string; repeatSessionId?: string; date?: string } | undefined;
  /** `draftId` is the session draft to fill in. Without it, a new session is started. */
  Scanner: { draftId?: string } | undefined;
  WhatHelps: { conditionId?: string; rangePreset?: string } | undefined;
  WhatHelpsSessions: {
    conditionId: string;
    range: DateRange | null;
    grouping: 'product' | 'method';
    groupKey: string;
  };
  History: undefined;
  Report: undefined;
  CrisisHelp: undefined;
  ToleranceBreak: undefined;
  EmergencyCard: undefined;
  Triggers: undefined;
  Products: undefined;
  ProductEditor: { productId: string };
  Backup: undefined;
  Restore: undefined;
  DeleteAll: undefined;
  Tip: undefined;
  About: undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;
