import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { deferred } from '../../components/deferred';
import { EmptyState } from '../../components/EmptyState';
import { Note } from '../../components/Note';
import { Page, pageStyles } from '../../components/Page';
import { Box } from '../../components/primitives';
import { SearchField } from '../../components/SearchField';
import { useDisplay } from '../../hooks/useDisplay';
import type { StackProps } from '../../navigation/routes';
import { findModel } from '../../solver';
import { resumeEditing } from '../../state/drafts';
import { useSaved } from '../../state/saved';
import { problemOf, type SavedEntry } from '../../storage/savedRecords';
import type { Locale } from '../../text/locale';
import { translate } from '../../text/phrase';
import { matcherFor } from '../../text/search';
import { savedText as text } from '../../text/strings/screens';
import { shellText } from '../../text/strings/shell';
import { space, tints } from '../../theme/tokens';
import { moveEntry } from './entryActions';
import { RowMenu } from './RowMenu';
import { rowHeightAt, SavedRow, titleOf } from './SavedRow';
import { SwipeActions } from './SwipeActions';

const SEARCH_FROM = 8;

const gestures = deferred(() => import('./gestures/GestureList'));
const GestureList = gestures.component((module) => module.GestureList<SavedEntry>);

export const preloadGestures = gestures.load;

function matching(entries: SavedEntry[], query: string, locale: Locale): SavedEntry[] {
  if (query.trim() === '') return entries;
  const matches = matcherFor(query);
  return entries.filter((entry) =>
    matches(`${titleOf(entry, locale)} ${entry.problem ? findModel(entry.problem.modelId)!.title[locale] : ''}`),
  );
}

export function SavedScreen({ navigation }: StackProps<'List'>): ReactElement {
  const display = useDisplay();
  const { locale } = display;
  const { fontScale, height } = useWindowDimensions();
  const { entries, isLoaded, hasUnwritten, retry } = useSaved();
  const [query, setQuery] = useState('');
  const [menuEntry, setMenuEntry] = useState<SavedEntry>();
  const shown = useMemo(() => matching(entries, query, locale), [entries, query, locale]);

  const open = useCallback(
    ({ key, problem }: SavedEntry) => navigation.navigate('Result', { problem: problemOf(problem!), savedKey: key }),
    [navigation],
  );
  const renderRow = useCallback(
    (entry: SavedEntry) => <SavedRow entry={entry} display={display} onOpen={open} onMenu={setMenuEntry} />,
    [display, open],
  );
  const edit = ({ key, problem }: SavedEntry): void => {
    const model = findModel(problem!.modelId)!;
    resumeEditing(model, key, problemOf(problem!));
    navigation.navigate('Form', { modelId: model.id, savedKey: key });
  };

  const count = entries.length === 1 ? text.one[locale] : translate(text.many, locale, { count: entries.length });
  return (
    <Page
      context={count}
      title={text.heading[locale]}
      subtitle={entries.length > 0 ? text.gestures[locale] : undefined}
    >
      <Box style={[pageStyles.column, styles.above]}>
        {hasUnwritten && (
          <Note heading={shellText.couldNotSave[locale]} message={text.unwritten[locale]} tint={tints.danger}>
            <Button testID="retry" label={shellText.retry[locale]} onPress={retry} />
          </Note>
        )}
        {(entries.length >= SEARCH_FROM || query !== '') && (
          <SearchField testID="saved-search" label={text.search[locale]} query={query} onChange={setQuery} />
        )}
        {isLoaded && entries.length === 0 && (
          <EmptyState
            testID="saved-empty"
            icon="saved"
            title={text.emptyTitle[locale]}
            advice={text.emptyAdvice[locale]}
            actionLabel={text.goSolve[locale]}
            onAction={() => navigation.getParent()?.navigate('solve')}
          />
        )}
        {entries.length > 0 && shown.length === 0 && (
          <EmptyState
            icon="search"
            title={shellText.noMatch[locale]}
            advice={shellText.noMatchAdvice[locale]}
            actionLabel={shellText.clearSearch[locale]}
            onAction={() => setQuery('')}
          />
        )}
      </Box>
      {shown.length > 0 && (
        <GestureList
          items={shown}
          rowHeight={rowHeightAt(fontScale)}
          screenHeight={height}
          renderRow={renderRow}
          renderActions={(entry, close) => <SwipeActions entry={entry} onDone={close} />}
          canMove={({ problem }) => problem !== undefined}
          onMove={(from, to) => moveEntry(shown, from, to)}
        />
      )}
      {menuEntry && <RowMenu entry={menuEntry} shown={shown} onEdit={edit} onClose={() => setMenuEntry(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  above: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm },
});
