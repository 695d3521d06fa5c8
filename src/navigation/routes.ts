import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Problem } from '../solver/types';

export type TabRoutes = {
  solve: undefined;
  saved: undefined;
  settings: undefined;
};

/** The Solve and Saved tabs each have this stack. `savedKey` names the saved problem that is open. */
export type StackRoutes = {
  List: undefined;
  Form: { modelId: string; savedKey?: string };
  Result: { problem: Problem; savedKey?: string };
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
