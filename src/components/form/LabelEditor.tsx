import { useContext, useEffect, useState, type ReactElement } from 'react';

import useLatestCallback from 'use-latest-callback';

import { getUserMessage } from '../../domain/errors';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TextBox } from '../inputs/TextBox';
import { Column } from '../Layout';
import { PendingInputContext } from './PendingInputContext';

type LabelEditorProps = {
  label: string;
  initialText?: string;
  submitLabel: string;
  /** A rejection is shown below the input, and the text is kept. */
  onSubmit(text: string): Promise<unknown>;
  onClose(): void;
};

/** An inline input that adds or renames a custom option. In a form, Save also submits its text. */
export function LabelEditor({
  label,
  initialText = '',
  submitLabel,
  onSubmit,
  onClose,
}: LabelEditorProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  const pendingInputs = useContext(PendingInputContext);
  const hasText = text.trim() !== '';
  const commitText = useLatestCallback(() => onSubmit(text).then(onClose));
  const submitText = (): Promise<void> =>
    commitText().catch((error: unknown) => setErrorMessage(getUserMessage(error)));

  useEffect(() => {
    if (hasText) pendingInputs?.add(commitText);
    return () => void pendingInputs?.delete(commitText);
  }, [pendingInputs, hasText, commitText]);

  return (
    <Column gap="sm">
      <TextBox
        label={label}
        value={text}
        error={errorMessage}
        onChangeText={setText}
        onSubmitEditing={() => void submitText()}
        returnKeyType="done"
        autoFocus
      />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <Button label={submitLabel} onPress={submitText} />
      </ButtonRow>
    </Column>
  );
}
