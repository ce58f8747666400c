import { useState, type ReactElement } from 'react';

import { getUserMessage } from '../../domain/errors';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TextBox } from '../inputs/TextBox';
import { Column } from '../Layout';

type LabelEditorProps = {
  label: string;
  initialText?: string;
  submitLabel: string;
  /** A rejection is shown below the input, and the text is kept. */
  onSubmit(text: string): Promise<unknown>;
  onClose(): void;
};

/** An inline input that adds or renames a custom option. */
export function LabelEditor({
  label,
  initialText = '',
  submitLabel,
  onSubmit,
  onClose,
}: LabelEditorProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  const submitText = (): Promise<void> =>
    onSubmit(text).then(onClose, (error: unknown) => setErrorMessage(getUserMessage(error)));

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
