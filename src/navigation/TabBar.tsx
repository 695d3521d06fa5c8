import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '../components/Icon';
import { pageStyles } from '../components/Page';
import { Touchable } from '../components/Touchable';
import { useLocale } from '../hooks/useLocale';
import { shellText } from '../text/strings/shell';
import { corner, ink, line, space, surface, tints, type } from '../theme/tokens';
import type { TabRoutes } from './routes';

const LABELS = { solve: shellText.solveTab, saved: shellText.savedTab, settings: shellText.settingsTab };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const locale = useLocale();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[pageStyles.column, styles.tabs]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          const colour = isSelected ? tints.action.text : ink.supporting;
          const select = (): void => {
            // The event takes the selected tab's stack back to its list.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              testID={`tab-${name}`}
              role="tab"
              aria-selected={isSelected}
              aria-label={LABELS[name][locale]}
              onPress={select}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Icon meaning={name} colour={colour} />
              <Text style={[type.label, { color: colour }]} maxFontSizeMultiplier={1.1}>
                {LABELS[name][locale]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: line.faint, backgroundColor: surface.card },
  tabs: { flexDirection: 'row', gap: space.xs, padding: space.sm },
  tab: { flex: 1, minHeight: 51, alignItems: 'center', justifyContent: 'center', borderRadius: corner.control },
  selected: { backgroundColor: tints.action.fill },
});
