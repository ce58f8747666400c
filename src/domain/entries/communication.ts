import { z } from 'zod';

import { countMinutesBetween, type Instant } from '../dates';
import type { RecordDefinition, Stored } from '../recordDefinition';
import { formatDuration } from '../text';
import { createKeySchema, instantSchema, textSchema } from '../validation';

export const CHANNEL_LABELS = {
  call: 'Call',
  inPerson: 'In person',
  messageSent: 'Message sent',
  messageReceived: 'Message received',
  messageIgnored: 'Message ignored',
};

/** Null without a reply; negative when `repliedAt` precedes `sentAt`. */
export function calculateResponseMinutes(times: { sentAt: Instant; repliedAt: Instant | null }): number | null {
  return times.repliedAt === null ? null : countMinutesBetween(times.sentAt, times.repliedAt);
}

export const communicationSchema = z
  .object({
    channel: createKeySchema(CHANNEL_LABELS, 'Choose how you were in touch.'),
    topic: z.array(textSchema),
    tone: z.array(textSchema),
    redFlags: z.array(textSchema),
    sentAt: instantSchema,
    repliedAt: instantSchema.nullable(),
    summary: textSchema,
  })
  .refine((communication) => (calculateResponseMinutes(communication) ?? 0) >= 0, {
    path: ['repliedAt'],
    error: 'The reply can’t be earlier than the time it was sent.',
  })
  .transform((communication) => ({ ...communication, responseMinutes: calculateResponseMinutes(communication) }));

export type Communication = Stored<typeof communicationSchema>;

export const communicationDefinition: RecordDefinition<typeof communicationSchema> = {
  schema: communicationSchema,
  typeLabel: 'Communication',
  dateField: 'sentAt',
  getTitle: (communication) => CHANNEL_LABELS[communication.channel],
  fields: [
    { label: 'Channel', kind: 'choice', formatValue: ({ channel }) => CHANNEL_LABELS[channel] },
    { label: 'When', kind: 'formatted', formatValue: ({ sentAt }, { formatter }) => formatter.formatInstant(sentAt) },
    {
      label: 'Replied',
      kind: 'formatted',
      formatValue: ({ repliedAt }, { formatter }) => (repliedAt ? formatter.formatInstant(repliedAt) : ''),
    },
    {
      label: 'Response time',
      kind: 'formatted',
      formatValue: ({ responseMinutes }) => (responseMinutes === null ? '' : formatDuration(responseMinutes)),
    },
    { label: 'Topics', kind: 'choice', formatValue: ({ topic }) => topic.join(', ') },
    { label: 'Tone', kind: 'choice', formatValue: ({ tone }) => tone.join(', ') },
    { label: 'Red flags', kind: 'choice', formatValue: ({ redFlags }) => redFlags.join(', ') },
    { label: 'Summary or quote', kind: 'freeText', formatValue: ({ summary }) => summary },
  ],
};
