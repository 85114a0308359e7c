import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Today: undefined;
  Calendar: undefined;
  /** A question arrives in the text box, ready to send. */
  Chat: { question?: string } | undefined;
  Insights: undefined;
};

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Health: undefined;
  Import: undefined;
  Settings: undefined;
  Summary: undefined;
  Reminders: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainRoutes {}
  }
}
