import { type ReactElement, useEffect, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FormulaStrip } from '../../components/FormulaStrip';
import { Page, pageStyles } from '../../components/Page';
import { Box } from '../../components/primitives';
import { useDisplay } from '../../hooks/useDisplay';
import { useSavedTitle } from '../../hooks/useSavedTitle';
import type { StackProps } from '../../navigation/routes';
import { findModel, write } from '../../solver';
import { draftStoreFor } from '../../state/drafts';
import { topicNames } from '../../text/strings/modelIndex';
import { space } from '../../theme/tokens';
import { Examples } from './Examples';
import { FormActions } from './FormActions';
import { FormSession, SessionContext } from './formSession';
import { ParamFields } from './ParamFields';
import { PayoffEditor } from './PayoffEditor';
import { withdrawOffer } from './replaceDraft';
import { useRehearsal } from './useRehearsal';

export function FormScreen({ navigation, route }: StackProps<'Form'>): ReactElement {
  const { modelId, savedKey } = route.params;
  const display = useDisplay();
  const model = findModel(modelId)!;
  const session = useMemo(() => new FormSession(draftStoreFor(model, savedKey)), [model, savedKey]);
  const options = useStore(session.drafts, ({ draft }) => draft.options);
  const equations = model.equations(options).map((equation) => write(equation, display));
  useEffect(() => navigation.addListener('blur', withdrawOffer), [navigation]);
  useEffect(() => withdrawOffer, []);
  useRehearsal(model);
  const { attachScroller, attachContent } = session;
  return (
    <SessionContext value={session}>
      <Page
        context={useSavedTitle(savedKey) ?? topicNames[model.topic][display.locale]}
        title={model.title[display.locale]}
        onBack={navigation.goBack}
        actions={
          <FormActions
            savedKey={savedKey}
            onSolve={(problem) => navigation.navigate('Result', { problem, savedKey })}
          />
        }
      >
        <ScrollView
          ref={attachScroller}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => session.scrolledTo(nativeEvent.contentOffset.y)}
          onLayout={({ nativeEvent }) => session.resizedTo(nativeEvent.layout.height)}
        >
          <View ref={attachContent} collapsable={false} style={pageStyles.content}>
            <FormulaStrip testID="equations" text={equations.join('\n')} />
            <Box style={styles.examples}>
              <Examples />
            </Box>
            {model.hasPayoffs ? <PayoffEditor /> : <ParamFields />}
          </View>
        </ScrollView>
      </Page>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
