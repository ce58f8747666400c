import { useState, type ReactElement, type ReactNode } from 'react';

import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { useProfile } from '../../context/ProfileContext';
import type { RecordForm } from '../../hooks/useRecordForm';
import { confirmDraftDiscard } from '../../stores/draftStore';
import { Button } from '../Button';
import { ErrorText } from '../inputs/FieldFrame';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { PendingInputContext, type CommitInput } from './PendingInputContext';

type FormScreenProps<Values extends FieldValues> = { form: RecordForm<Values>; saveLabel: string; children: ReactNode };

/** A Screen with the restored-draft notice and a pinned Save button. */
export function FormScreen<Values extends FieldValues>({
  form,
  saveLabel,
  children,
}: FormScreenProps<Values>): ReactElement {
  const { formatter, today } = useProfile();
  const { draftRestoredAt } = form;
  const [pendingInputs] = useState(() => new Set<CommitInput>());

  async function discardDraft(): Promise<void> {
    if (await confirmDraftDiscard()) await form.discardDraft();
  }

  async function submitForm(): Promise<void> {
    for (const commitInput of [...pendingInputs]) await commitInput();
    await form.submitForm();
  }

  const footer = (
    <>
      <FormErrorSummary control={form.control} />
      <Button variant="save" icon="checkmark-circle" label={saveLabel} onPress={submitForm} />
    </>
  );
  return (
    <Screen title={form.title} footer={footer}>
      {draftRestoredAt && (
        <Notice
          icon="create"
          tone="caution"
          title="Draft restored"
          message={`Last changed ${formatter.formatListInstant(draftRestoredAt, today)}. It isn’t saved yet.`}
          action={{ label: 'Discard draft', onPress: discardDraft }}
        />
      )}
      <PendingInputContext value={pendingInputs}>{children}</PendingInputContext>
    </Screen>
  );
}

export function FormErrorSummary<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactElement | null {
  const { errors } = useFormState({ control });
  if (Object.keys(errors).length === 0) return null;
  return <ErrorText message={errors.root?.message ?? 'Not saved yet. Check the marked fields.'} />;
}
