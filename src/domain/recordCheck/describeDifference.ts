import type { DisplayContext } from '../recordDefinition';
import {
  describeRecord,
  ENTITY_TYPES,
  getRecordDate,
  getRecordDefinition,
  type EntityType,
  type RecordOf,
} from '../records';
import { joinDetails } from '../text';
import { localDateSchema } from '../validation';
import type { Difference } from './differences';

const EXPLANATIONS: Record<Difference['subject'], Partial<Record<Difference['problem'], string>>> = {
  auditEvent: {
    changed: 'Its item in the change log has been altered',
    missing: 'This part of the change log is missing',
  },
  priorVersion: {
    changed: 'An earlier version in its History differs from what was saved',
    missing: 'An earlier version is missing from its History',
    unexpected: 'Its History has a version that the change log doesn’t have',
  },
  record: {
    changed: 'This differs from what was last saved',
    missing: 'This was saved, but is no longer in your records',
    unexpected: 'The change log doesn’t show this being saved',
  },
  logIndex: {
    changed: 'The Log lists this incorrectly, so a search or a filter can miss it',
    missing: 'This is missing from the Log',
    unexpected: 'The Log lists an entry that was deleted or that the change log doesn’t have',
  },
  file: {
    changed: 'The file differs from the one that was attached',
    missing: 'The file is missing or can’t be read',
  },
};

type DifferenceDescription = { title: string; subtitle: string; explanation: string };

/** Formatters assume a valid record. Returns an empty string when `formatText` fails on an altered one. */
function formatUnverified(formatText: () => unknown): string {
  try {
    const text = formatText();
    return typeof text === 'string' ? text : '';
  } catch {
    return '';
  }
}

export function describeDifference(difference: Difference, display: DisplayContext): DifferenceDescription {
  const { subject, problem, sequence, record, storedFields, eventCount = 1 } = difference;
  const explanation = EXPLANATIONS[subject][problem];
  const entityType = ENTITY_TYPES.find((type) => type === record?.entityType);
  if (!entityType) {
    const title = eventCount > 1 ? `Changes ${sequence} to ${Number(sequence) + eventCount - 1}` : `Change ${sequence}`;
    return { title: sequence === null ? 'Unknown entry' : title, subtitle: '', explanation: `${explanation}.` };
  }

  const { typeLabel, getTitle } = getRecordDefinition(entityType);
  const fields = record?.fields as RecordOf<EntityType>;
  const date = formatUnverified(() =>
    display.formatter.formatDate(localDateSchema.parse(getRecordDate(entityType, fields).slice(0, 10))),
  );
  const changedLabels = formatUnverified(() => {
    if (subject !== 'record' || !storedFields) return '';
    const storedValues = describeRecord(entityType, storedFields as RecordOf<EntityType>, display);
    return describeRecord(entityType, fields, display)
      .filter(({ value }, index) => value !== storedValues[index]?.value)
      .map(({ label }) => label)
      .join(', ');
  });
  return {
    title: formatUnverified(() => getTitle(fields)) || typeLabel,
    subtitle: joinDetails(typeLabel, date),
    explanation: changedLabels ? `${explanation}: ${changedLabels}.` : `${explanation}.`,
  };
}
