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

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns null when `json` is not the JSON text of an object. */
export function parseJsonObject(json: string): Record<string, unknown> | null {
  try {
    const value: unknown = JSON.parse(json);
    return isObject(value) ? value : null;
  } catch {
    return null;
  }
}

/** Deep equality of JSON values that ignores key order. Unlike canonical serialization, it accepts any `actual`. */
export function isDeepEqual(expected: unknown, actual: unknown): boolean {
  if (!isObject(expected) || !isObject(actual)) return expected === actual;
  const keys = Object.keys(expected);
  return (
    Array.isArray(expected) === Array.isArray(actual) &&
    keys.length === Object.keys(actual).length &&
    keys.every((key) => isDeepEqual(expected[key], actual[key]))
  );
}
