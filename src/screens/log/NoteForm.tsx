import type { ReactElement } from 'react';

import { AttachmentField, DateTimeField, FormCard, FormScreen, TextField, WritingTip } from '../../components';
import { useEntryForm, type EntryFormProps } from './useEntryForm';

export function NoteForm(props: EntryFormProps<'note'>): ReactElement {
  const form = useEntryForm('note', props, (now) => ({ title: '', body: '', occurredAt: now }));
  const { control } = form;
  return (
    <FormScreen form={form} saveLabel="Save note">
      <WritingTip message="Keep to facts and dates. Good days are worth recording too." />
      <FormCard>
        <TextField control={control} name="title" label="Title" hasWritingHints />
        <TextField control={control} name="body" label="Note" multiline hasWritingHints />
        <DateTimeField control={control} name="occurredAt" label="When" mode="instant" />
        <AttachmentField form={form} />
      </FormCard>
    </FormScreen>
  );
}
