import { useRef, useState } from 'react';

import { useRoute } from '@react-navigation/native';

import { useServices } from '../context/ServicesContext';
import { serializeCanonically } from '../domain/audit';
import type { Draft } from '../domain/drafts';
import { getCurrentInstant } from '../platform/Clock';
import { findDraft, storeDraft, waitForDraftWrites } from '../stores/draftStore';

type FormValues = Draft['formValues'];

type FormDraft<Values> = {
  recordId: string;
  /** The `defaultValues` of the first render. */
  initialValues: Values;
  restoredDraft: Draft | undefined;
  /** Stores `values`, or removes the draft when they equal `initialValues` and `forcedField` is absent. */
  syncDraft(values: FormValues, forcedField?: string): Promise<void>;
  removeDraft(): Promise<void>;
  /** While paused, `syncDraft` does nothing. Resolves when the earlier writes have finished. */
  setSyncPaused(isPaused: boolean): Promise<void>;
};

/** Binds a form to the draft of the current route. `existingId` is undefined for a new record. */
export function useFormDraft<Values extends FormValues>(
  title: string,
  existingId: string | undefined,
  defaultValues: Values,
): FormDraft<Values> {
  const services = useServices();
  const { name, params } = useRoute();
  const isPausedRef = useRef(false);
  const [{ key, route, recordId, initialValues, restoredDraft }] = useState(() => {
    const draftKey = serializeCanonically({ name, params: params ?? {} });
    const draft = findDraft(draftKey);
    return {
      key: draftKey,
      route: { name, params },
      recordId: existingId ?? draft?.recordId ?? services.cryptoProvider.generateUuid(),
      initialValues: defaultValues,
      restoredDraft: draft,
    };
  });

  const removeDraft = (): Promise<void> => storeDraft(services, key, null);

  async function syncDraft(values: FormValues, forcedField?: string): Promise<void> {
    if (isPausedRef.current) return;
    const changedFields = Object.entries(values).filter(
      ([field, value]) => field === forcedField || JSON.stringify(value) !== JSON.stringify(initialValues[field]),
    );
    if (changedFields.length === 0) return removeDraft();
    // A new record keeps every value, including its default time. An edit keeps only the changed fields, so
    // restoring it cannot revert a later change to the others.
    const formValues = existingId ? Object.fromEntries(changedFields) : { ...values };
    return storeDraft(services, key, {
      key,
      recordId,
      title,
      route,
      formValues,
      updatedAt: getCurrentInstant(services.clock),
    });
  }

  function setSyncPaused(isPaused: boolean): Promise<void> {
    isPausedRef.current = isPaused;
    return waitForDraftWrites();
  }

  return { recordId, initialValues, restoredDraft, syncDraft, removeDraft, setSyncPaused };
}
