import type { ReactElement, ReactNode } from 'react';

import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { useProfile } from '../../context/ProfileContext';
import type { RecordForm } from '../../hooks/useRecordForm';
import { requestConfirmation } from '../../stores/dialogStore';
import { Button } from '../Button';
import { ErrorText } from '../inputs/FieldFrame';
import { Notice } from '../Notice';
import { Screen } from '../Screen';

type FormScreenProps<Values extends FieldValues> = { form: RecordForm<Values>; saveLabel: string; children: ReactNode };

/** A Screen with the restored-draft notice and a pinned Save button. */
export function FormScreen<Values extends FieldValues>({
  form,
  saveLabel,
  children,
}: FormScreenProps<Values>): ReactElement {
  const { formatter, today } = useProfile();
  const { draftRestoredAt } = form;

  async function confirmDiscard(): Promise<void> {
    const message = 'What you entered here and haven’t saved will be removed.';
    if (
      await requestConfirmation({ title: 'Discard this draft?', message, confirmLabel: 'Discard', isDestructive: true })
    ) {
      await form.discardDraft();
    }
  }

  const footer = (
    <>
      <FormErrorSummary control={form.control} />
      <Button variant="save" icon="checkmark-circle" label={saveLabel} onPress={form.submitForm} />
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
          action={{ label: 'Discard draft', onPress: confirmDiscard }}
        />
      )}
      {children}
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
