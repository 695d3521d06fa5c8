import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

import type { TabRoutes } from './routes';

export type Container = NavigationContainerRefWithCurrent<TabRoutes>;

/** On a phone, the navigators and dialogs handle the system's back themselves. The web twin has to. */
export function useSystemBack(_container: Container): void {}
