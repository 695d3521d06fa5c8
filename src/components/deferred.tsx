import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useLocale } from '../hooks/useLocale';
import { shellText } from '../text/strings/shell';
import { surface, tints } from '../theme/tokens';

export interface Deferred<Module> {
  load: () => Promise<Module>;
  component: <Props extends object>(pick: (module: Module) => ComponentType<Props>) => ComponentType<Props>;
}

/** Code that loads after start-up. Unlike React.lazy, it renders at once when loaded, and can be retried. */
export function deferred<Module>(importModule: () => Promise<Module>): Deferred<Module> {
  let loaded: Module | undefined;
  const load = async (): Promise<Module> => (loaded ??= await importModule());
  return {
    load,
    component<Props extends object>(pick: (module: Module) => ComponentType<Props>) {
      return function Loaded(props: Props): ReactElement {
        const locale = useLocale();
        const [outcome, setOutcome] = useState<{ module?: Module; error?: unknown }>({ module: loaded });
        useEffect(() => {
          if (outcome.module) return;
          load().then(
            (module) => setOutcome({ module }),
            (error: unknown) => setOutcome({ error }),
          );
        }, [outcome.module]);
        if (outcome.error) throw outcome.error;
        if (!outcome.module)
          return (
            <ActivityIndicator
              aria-label={shellText.loading[locale]}
              color={tints.action.text}
              style={styles.waiting}
            />
          );
        const Component = pick(outcome.module);
        return <Component {...props} />;
      };
    },
  };
}

const styles = StyleSheet.create({
  waiting: { flex: 1, backgroundColor: surface.page },
});
