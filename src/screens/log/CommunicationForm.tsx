import type { ReactElement } from 'react';

import { useWatch, type Control } from 'react-hook-form';

import {
  AttachmentField,
  DateTimeField,
  FormCard,
  FormScreen,
  IconChoiceField,
  listChoices,
  OptionField,
  TextField,
  WritingTip,
  type IconName,
} from '../../components';
import { calculateResponseMinutes, CHANNEL_LABELS, type Communication } from '../../domain/entries/communication';
import { formatDuration } from '../../domain/text';
import { useEntryForm, type EntryFormProps, type EntryFormValues } from './useEntryForm';

const CHANNEL_ICONS: Record<Communication['channel'], IconName> = {
  call: 'call',
  inPerson: 'people',
  messageSent: 'paper-plane',
  messageReceived: 'chatbubble',
  messageIgnored: 'hourglass',
};

const CHANNEL_CHOICES = listChoices(CHANNEL_LABELS).map((choice) => ({ ...choice, icon: CHANNEL_ICONS[choice.value] }));

export function CommunicationForm(props: EntryFormProps<'communication'>): ReactElement {
  const form = useEntryForm('communication', props, (now) => ({
    channel: null,
    topic: [],
    tone: [],
    redFlags: [],
    sentAt: now,
    repliedAt: null,
    summary: '',
  }));
  const { control } = form;

  return (
    <FormScreen form={form} saveLabel="Save communication">
      <FormCard heading={{ overline: 'Channel', title: 'How were you in touch?' }}>
        <IconChoiceField control={control} name="channel" label="Channel" choices={CHANNEL_CHOICES} />
        <DateTimeField control={control} name="sentAt" label="Sent or started" mode="instant" />
        <ReplyField control={control} />
      </FormCard>
      <WritingTip message="Quote the exact words, and attach a screenshot that shows the date and the sender." />
      <FormCard>
        <TextField control={control} name="summary" label="Summary or quote" multiline hasWritingHints />
        <AttachmentField form={form} />
      </FormCard>
      <FormCard>
        <OptionField control={control} name="topic" label="Topics" list="topic" />
        <OptionField control={control} name="tone" label="Tone" list="tone" />
        <OptionField control={control} name="redFlags" label="Red flags" list="redFlag" />
      </FormCard>
    </FormScreen>
  );
}

function ReplyField({ control }: { control: Control<EntryFormValues<'communication'>> }): ReactElement {
  const [sentAt, repliedAt] = useWatch({ control, name: ['sentAt', 'repliedAt'] });
  const responseMinutes = calculateResponseMinutes({ sentAt, repliedAt });
  const hint =
    responseMinutes !== null && responseMinutes >= 0 ? `Response time: ${formatDuration(responseMinutes)}` : undefined;
  return (
    <DateTimeField
      control={control}
      name="repliedAt"
      label="Reply time"
      mode="instant"
      emptyLabel="No reply"
      hint={hint}
    />
  );
}
