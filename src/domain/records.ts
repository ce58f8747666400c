import type { z } from 'zod';

import { attachmentDefinition } from './attachments';
import { courtEventDefinition } from './court/courtEvent';
import { communicationDefinition } from './entries/communication';
import { exchangeDefinition } from './entries/exchange';
import { incidentDefinition } from './entries/incident';
import { noteDefinition } from './entries/note';
import { expenseDefinition } from './money/expense';
import { paymentDefinition } from './money/payment';
import { supportOrderDefinition } from './money/supportOrder';
import { customOptionDefinition } from './options/customOption';
import { personDefinition } from './people';
import type { DisplayContext, FieldDescriptor, RecordDefinition, Stored } from './recordDefinition';
import { dayRecordDefinition } from './schedule/dayRecord';
import { holidayRuleDefinition } from './schedule/holidayRule';
import { overrideDefinition } from './schedule/override';
import { patternDefinition } from './schedule/pattern';

const RECORD_DEFINITIONS = {
  person: personDefinition,
  incident: incidentDefinition,
  exchange: exchangeDefinition,
  communication: communicationDefinition,
  note: noteDefinition,
  attachment: attachmentDefinition,
  customOption: customOptionDefinition,
  pattern: patternDefinition,
  holidayRule: holidayRuleDefinition,
  override: overrideDefinition,
  dayRecord: dayRecordDefinition,
  expense: expenseDefinition,
  payment: paymentDefinition,
  supportOrder: supportOrderDefinition,
  courtEvent: courtEventDefinition,
};

export type EntityType = keyof typeof RECORD_DEFINITIONS;
type SchemaOf<Type extends EntityType> = (typeof RECORD_DEFINITIONS)[Type]['schema'];
export type RecordOf<Type extends EntityType> = { [Key in EntityType]: Stored<SchemaOf<Key>> }[Type];
export type InputOf<Type extends EntityType> = { [Key in EntityType]: z.input<SchemaOf<Key>> }[Type];

export const ENTITY_TYPES = Object.keys(RECORD_DEFINITIONS) as EntityType[];

export function getRecordDefinition<Type extends EntityType>(
  entityType: Type,
): RecordDefinition<z.ZodType<RecordOf<Type>>> {
  return RECORD_DEFINITIONS[entityType] as unknown as RecordDefinition<z.ZodType<RecordOf<Type>>>;
}

/** Returns the LocalDate or Instant in the record's `dateField`. */
export function getRecordDate<Type extends EntityType>(entityType: Type, record: RecordOf<Type>): string {
  return record[getRecordDefinition(entityType).dateField] as string;
}

export type DescribedField = { label: string; value: string; kind: FieldDescriptor<unknown>['kind'] };

/** Formats every field of `record`, including empty ones, in display order. */
export function describeRecord<Type extends EntityType>(
  entityType: Type,
  record: RecordOf<Type>,
  display: DisplayContext,
): DescribedField[] {
  return getRecordDefinition(entityType).fields.map((field) => ({
    label: field.label,
    kind: field.kind,
    value: field.formatValue(record, display),
  }));
}
