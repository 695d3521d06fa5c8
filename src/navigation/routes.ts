import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { HandRef } from '../state/createDesk';

export type TabRoutes = {
  solve: undefined;
  saved: undefined;
  settings: undefined;
};

/** The Solve and Saved tabs each have this stack. A route names a problem in hand, and holds none of it. */
export type StackRoutes = {
  List: undefined;
  Form: HandRef;
  Result: HandRef;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
