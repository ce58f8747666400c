import { serializeCanonically } from '../audit';

/** A record as it was read from storage. Any part of it can have been altered, so none of it is validated. */
type UnverifiedRecord = { entityType: string; entityId: string; fields: unknown };

export type Difference = {
  subject: 'auditEvent' | 'priorVersion' | 'record' | 'logIndex' | 'file';
  problem: 'changed' | 'missing' | 'unexpected';
  /** The audit event that the subject should agree with. Null when there is none. */
  sequence: number | null;
  /** The record that the subject belongs to. Null for a missing audit event. */
  record: UnverifiedRecord | null;
  /** The current row of a changed record. */
  storedFields?: unknown;
  /** The length of a run of missing audit events that starts at `sequence`. */
  eventCount?: number;
};

export function getDifferenceKey({ subject, problem, sequence, record }: Difference): string {
  return [subject, problem, sequence, record?.entityType, record?.entityId].join();
}

/** Returns null when `json` is not the JSON text of an object. */
export function parseJsonObject(json: string): Record<string, unknown> | null {
  try {
    const value: unknown = JSON.parse(json);
    return typeof value === 'object' ? (value as Record<string, unknown> | null) : null;
  } catch {
    return null;
  }
}

/** Deep equality that serializes only nested values, since most fields are primitives. */
export function hasSameFields(expected: Record<string, unknown>, actual: Record<string, unknown> | null): boolean {
  const fieldNames = Object.keys(expected);
  if (!actual || Object.keys(actual).length !== fieldNames.length) return false;
  return fieldNames.every(
    (name) =>
      expected[name] === actual[name] ||
      serializeCanonically({ value: expected[name] }) === serializeCanonically({ value: actual[name] }),
  );
}
