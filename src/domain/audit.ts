import canonicalize from 'canonicalize';

import type { Instant } from './dates';
import type { EntityType } from './records';

export type AuditAction = 'create' | 'update' | 'delete' | 'undelete';

export type AuditEvent = {
  /** Starts at 1 and has no gaps. */
  sequence: number;
  entityType: EntityType;
  entityId: string;
  action: AuditAction;
  recordedAt: Instant;
  /** The RECORD_SCHEMA_VERSION with which `payload` was written. */
  schemaVersion: number;
  /** The saved record as RFC 8785 JSON. Never rewritten. */
  payload: string;
  chainDigest: string;
};

export type ChainHead = Pick<AuditEvent, 'sequence' | 'chainDigest'>;

export const EMPTY_CHAIN_HEAD: ChainHead = { sequence: 0, chainDigest: '0'.repeat(64) };

/** Serializes `value` as RFC 8785 JSON. */
export function serializeCanonically(value: object): string {
  return canonicalize(value) as string;
}

/** Returns the text whose SHA-256 is the event's `chainDigest`. No component contains a line feed. */
export function buildChainInput(previousDigest: string, event: Omit<AuditEvent, 'chainDigest'>): string {
  const { sequence, entityType, entityId, action, recordedAt, schemaVersion, payload } = event;
  return [previousDigest, sequence, entityType, entityId, action, recordedAt, schemaVersion, payload].join('\n');
}
