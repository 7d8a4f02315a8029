import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';

/** The name of the tab that is selected within the `Tabs` route. */
export function getActiveTab(tabsRoute: Partial<Route<string>> = {}): string {
  return getFocusedRouteNameFromRoute(tabsRoute) ?? 'Inbox';
}

/** Whether a tablet shows the selected conversation beside this tab. */
export function hasConversationPane(tabName: string): boolean {
  return tabName === 'Inbox' || tabName === 'Calls';
}
