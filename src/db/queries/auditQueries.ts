import { desc } from 'drizzle-orm';

import {
  buildChainInput,
  EMPTY_CHAIN_HEAD,
  serializeCanonically,
  type AuditAction,
  type ChainHead,
} from '../../domain/audit';
import type { RecordMetadata } from '../../domain/recordDefinition';
import type { EntityType } from '../../domain/records';
import { RECORD_SCHEMA_VERSION } from '../../domain/recordUpgrades';
import type { DatabaseHandle, Transaction } from '../Repository';
import { auditEvents } from '../schema/commonTables';

export async function selectChainHead({ db }: DatabaseHandle): Promise<ChainHead> {
  const [head] = await db
    .select({ sequence: auditEvents.sequence, chainDigest: auditEvents.chainDigest })
    .from(auditEvents)
    .orderBy(desc(auditEvents.sequence))
    .limit(1);
  return head ?? EMPTY_CHAIN_HEAD;
}

/** Appends the event that follows `head`. */
export async function insertAuditEvent(
  transaction: Transaction,
  head: ChainHead,
  change: { entityType: EntityType; action: AuditAction; record: RecordMetadata },
): Promise<void> {
  const event = {
    sequence: head.sequence + 1,
    entityType: change.entityType,
    entityId: change.record.id,
    action: change.action,
    recordedAt: transaction.now,
    schemaVersion: RECORD_SCHEMA_VERSION,
    payload: serializeCanonically(change.record),
  };
  const chainDigest = await transaction.cryptoProvider.hashText(buildChainInput(head.chainDigest, event));
  await transaction.db.insert(auditEvents).values({ ...event, chainDigest });
}
