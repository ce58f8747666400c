import type { EntityType, RecordOf } from './records';

type RecordUpgrade = (entityType: EntityType, record: object) => object;

/**
 * Element `n` converts a record from version `n + 1` to `n + 2`. A migration that changes a record's fields appends
 * the equivalent conversion here, because audit payloads and history snapshots are never rewritten.
 */
const RECORD_UPGRADES: RecordUpgrade[] = [];

export const RECORD_SCHEMA_VERSION = RECORD_UPGRADES.length + 1;

/** Converts a record parsed from an audit payload or a history snapshot to the current version. */
export function upgradeRecord<Type extends EntityType>(
  entityType: Type,
  record: object,
  schemaVersion: number,
): RecordOf<Type> {
  return RECORD_UPGRADES.slice(schemaVersion - 1).reduce(
    (current, applyUpgrade) => applyUpgrade(entityType, current),
    record,
  ) as RecordOf<Type>;
}
