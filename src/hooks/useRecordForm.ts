import { useEffect, useRef, useState } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import type { z } from 'zod';

import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import type { AttachmentFile } from '../domain/attachments';
import { getInstantDate, type Instant } from '../domain/dates';
import { findStaleDate } from '../domain/drafts';
import { getUserMessage, UserError } from '../domain/errors';
import { getCurrentInstant } from '../platform/Clock';
import { requestConfirmation } from '../stores/dialogStore';
import { useFormDraft } from './useFormDraft';

/** Assignable to RecordWrite when the form's schema is the record's. */
export type FormSubmission<Fields> = { id: string; fields: Fields; attachments?: AttachmentFile[] };

type RecordFormOptions<Values, Fields> = {
  /** The screen's title, also used for the draft's row. */
  title: string;
  schema: z.ZodType<Fields, FieldValues>;
  /** The id of the record being edited. Omit it for a new record. */
  recordId?: string;
  /** Read on the first render only. Must be JSON-serializable. */
  defaultValues: Values;
  /** The field that defaults to the current date or time. Its value from an old draft must be confirmed. */
  dateField?: string;
  /**
   * On success the draft is removed and the screen closes. Return `canceled` to stay on the form. A thrown
   * UserError is shown at its `fieldName`; any other error is shown above the Save button.
   */
  onSubmit(submission: FormSubmission<Fields>): Promise<'canceled' | void>;
  /** Replaces going back after a successful submit. */
  onSaved?(recordId: string): void;
};

export type RecordForm<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setValue'> & {
  title: string;
  control: Control<Values>;
  /** When the restored draft was last changed, or null when the form did not start from a draft. */
  draftRestoredAt: Instant | null;
  submitForm(): Promise<void>;
  discardDraft(): Promise<void>;
  /** Writes the draft now. `forcedField` is stored even when it is unchanged. */
  persistDraft(forcedField?: string): Promise<void>;
  /** Makes `submitForm` wait for `task`, which is about to change a value. */
  deferSubmit(task: Promise<unknown>): void;
};

/** Form state with validation, a persistent draft, and a record id that is stable across repeated submits. */
export function useRecordForm<Values extends FieldValues, Fields>(
  options: RecordFormOptions<Values, Fields>,
): RecordForm<Values> {
  const { title, schema, dateField, onSubmit, onSaved } = options;
  const { clock } = useServices();
  const { formatter, today } = useProfile();
  const navigation = useNavigation();
  const draft = useFormDraft(title, options.recordId, options.defaultValues);
  const [draftRestoredAt, setDraftRestoredAt] = useState(draft.restoredDraft?.updatedAt ?? null);
  const pendingTaskRef = useRef<Promise<unknown> | null>(null);
  const { control, getValues, setValue, setError, handleSubmit, reset, subscribe, trigger } = useForm<
    Values,
    unknown,
    Fields
  >({
    defaultValues: { ...draft.initialValues, ...draft.restoredDraft?.formValues } as DefaultValues<Values>,
    resolver: zodResolver(schema as z.ZodType<Fields, Values>),
  });

  const persistDraft = useLatestCallback((forcedField?: string) => draft.syncDraft(getValues(), forcedField));
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ errors = {} }) {
          void persistDraft();
          // react-hook-form revalidates only the changed field, but a change can also resolve or hide another's error.
          const invalidFields = Object.keys(errors).filter((name) => name !== 'root');
          if (invalidFields.length > 0) void trigger(invalidFields as FieldPath<Values>[]);
        },
      }),
    [subscribe, persistDraft, trigger],
  );

  async function confirmDraftDate(): Promise<boolean> {
    if (!dateField || options.recordId) return true;
    const field = { name: dateField, value: getValues()[dateField], defaultValue: draft.initialValues[dateField] };
    const staleDate = findStaleDate(draft.restoredDraft, field, getCurrentInstant(clock));
    if (!staleDate) return true;
    const formatDate = staleDate === getInstantDate(staleDate) ? formatter.formatListDate : formatter.formatListInstant;
    return requestConfirmation({
      title: 'Is the date right?',
      message: `This comes from an earlier draft, so it’s dated ${formatDate(staleDate, today)}.`,
      confirmLabel: 'Keep date',
    });
  }

  function showSubmitError(error: unknown): void {
    const fieldName = (error instanceof UserError ? error.fieldName : null) as FieldPath<Values> | null;
    const message = getUserMessage(
      error,
      'This couldn’t be saved. What you entered is still here, so please try again.',
    );
    if (fieldName && getValues(fieldName) !== undefined) setError(fieldName, { message }, { shouldFocus: true });
    else setError('root', { message });
  }

  async function saveFields(fields: Fields): Promise<void> {
    if (!(await confirmDraftDate())) return;
    // A draft written after the commit would carry the saved record's id into the next new-record form.
    await draft.setSyncPaused(true);
    const submission = {
      id: draft.recordId,
      fields,
      attachments: getValues().attachments as AttachmentFile[] | undefined,
    };
    const outcome = await onSubmit(submission).catch((error: unknown) => {
      showSubmitError(error);
      return 'canceled';
    });
    if (outcome === 'canceled') {
      await draft.setSyncPaused(false);
      return persistDraft();
    }
    void draft.removeDraft();
    if (onSaved) onSaved(draft.recordId);
    else if (navigation.isFocused()) navigation.goBack();
  }

  return {
    title,
    control: control as unknown as Control<Values>,
    getValues,
    setValue,
    draftRestoredAt,
    persistDraft,
    async submitForm() {
      await pendingTaskRef.current;
      await handleSubmit(saveFields)();
    },
    discardDraft() {
      reset(draft.initialValues);
      setDraftRestoredAt(null);
      return draft.removeDraft();
    },
    deferSubmit(task) {
      pendingTaskRef.current = Promise.allSettled([pendingTaskRef.current, task]);
    },
  };
}
