import { type ReactElement, useMemo, useState } from 'react';

import { Page } from '../../components/Page';
import { useDisplay } from '../../hooks/useDisplay';
import { useSavedTitle } from '../../hooks/useSavedTitle';
import type { StackProps } from '../../navigation/routes';
import { findModel } from '../../solver';
import { startEditing } from '../../state/drafts';
import { topicNames } from '../../text/strings/modelIndex';
import { ResultActions } from './ResultActions';
import { ResultBody } from './ResultBody';
import { vary } from './useWhatIf';

function ResultPage({ navigation, route }: StackProps<'Result'>): ReactElement {
  const { problem, savedKey } = route.params;
  const display = useDisplay();
  const model = findModel(problem.modelId)!;
  const [inputs, setInputs] = useState(problem.inputs);
  const settled = useMemo(() => vary(problem, inputs, display), [problem, inputs, display]);

  const edit = (): void => {
    const cameFromForm = navigation.getState().routes.some(({ name }) => name === 'Form');
    if (!cameFromForm) startEditing(model, savedKey, problem);
    navigation.popTo('Form', { modelId: model.id, savedKey });
  };
  return (
    <Page
      context={useSavedTitle(savedKey) ?? topicNames[model.topic][display.locale]}
      title={model.title[display.locale]}
      onBack={navigation.goBack}
      actions={<ResultActions model={model} shown={settled} display={display} savedKey={savedKey} onEdit={edit} />}
    >
      <ResultBody model={model} original={problem} settled={settled} onSettle={setInputs} display={display} />
    </Page>
  );
}

/** A quick second tap on another saved row changes this route's problem, and the slider's inputs must go with it. */
export function ResultScreen(props: StackProps<'Result'>): ReactElement {
  return <ResultPage key={props.route.params.savedKey} {...props} />;
}
