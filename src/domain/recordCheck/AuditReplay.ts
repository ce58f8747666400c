import { buildChainInput, EMPTY_CHAIN_HEAD, type AuditEvent, type ChainHead } from '../audit';
import { ENTITY_TYPES, type EntityType, type RecordOf } from '../records';
import { upgradeRecord } from '../recordUpgrades';
import { isDeepEqual, parseJsonObject, type Difference } from './differences';

type HistoryRow = Pick<AuditEvent, 'entityType' | 'entityId' | 'schemaVersion'> & {
  auditSequence: number;
  snapshot: string;
  editedAt: string;
};

/** Consecutive audit events, and the history rows in the same span of sequences. */
export type AuditBatch = { events: AuditEvent[]; historyRows: HistoryRow[] };

/** The latest version of a record according to the audit chain. `fields` is null when its event was altered. */
export type ExpectedVersion<Type extends EntityType = EntityType> = {
  entityType: Type;
  entityId: string;
  sequence: number;
  fields: RecordOf<Type> | null;
};

/** Verifies audit events and history rows in sequence order, and derives the expected state of every record. */
export class AuditReplay {
  /** The last event that was applied. */
  head: ChainHead | null = null;
  private computedHeadDigest = EMPTY_CHAIN_HEAD.chainDigest;
  private readonly versionsByType = new Map(ENTITY_TYPES.map((type) => [type, new Map<string, ExpectedVersion>()]));
  private readonly attachmentIdsByParent = new Map<string, Set<string>>();

  constructor(
    private readonly hashText: (text: string) => Promise<string>,
    private readonly reportDifference: (difference: Difference) => void,
  ) {}

  /** Returns a live view, keyed by record id. */
  getVersions<Type extends EntityType>(entityType: Type): ReadonlyMap<string, ExpectedVersion<Type>> {
    return (this.versionsByType.get(entityType) ?? new Map()) as Map<string, ExpectedVersion<Type>>;
  }

  async applyBatch({ events, historyRows }: AuditBatch): Promise<void> {
    const digests = await Promise.all(
      events.map((event, index) => {
        const previous = events[index - 1] ?? this.head ?? EMPTY_CHAIN_HEAD;
        return this.hashText(buildChainInput(previous.chainDigest, event));
      }),
    );
    const unmatchedRows = new Map(historyRows.map((row) => [row.auditSequence, row]));
    for (const [index, event] of events.entries()) {
      const isLinkValid = await this.appendLink(event, digests[index] as string);
      if (event.action !== 'create') {
        if (isLinkValid) this.verifyHistoryRow(event, unmatchedRows.get(event.sequence));
        unmatchedRows.delete(event.sequence);
      }
      this.storeVersion(event, isLinkValid);
    }
    for (const { auditSequence, entityType, entityId, snapshot } of unmatchedRows.values()) {
      const record = { entityType, entityId, fields: parseJsonObject(snapshot)?.record };
      this.reportDifference({ subject: 'priorVersion', problem: 'unexpected', sequence: auditSequence, record });
    }
  }

  /** Returns false when `event` was altered. The event after a gap cannot be verified, and is accepted. */
  private async appendLink(event: AuditEvent, computedDigest: string): Promise<boolean> {
    const sequence = (this.head ?? EMPTY_CHAIN_HEAD).sequence + 1;
    const computedPreviousDigest = this.computedHeadDigest;
    this.head = { sequence: event.sequence, chainDigest: event.chainDigest };
    this.computedHeadDigest = computedDigest;
    if (event.sequence > sequence) {
      const eventCount = event.sequence - sequence;
      this.reportDifference({ subject: 'auditEvent', problem: 'missing', sequence, record: null, eventCount });
      return true;
    }
    // The second comparison passes when the mismatch is caused by an altered chainDigest in the previous event.
    return (
      event.chainDigest === computedDigest ||
      event.chainDigest === (await this.hashText(buildChainInput(computedPreviousDigest, event)))
    );
  }

  /** Runs before `event` is stored, when the expected state is still the version that `event` replaced. */
  private verifyHistoryRow(event: AuditEvent, row: HistoryRow | undefined): void {
    const { sequence, entityType, entityId, schemaVersion, recordedAt } = event;
    const replaced = this.getVersions(entityType).get(entityId);
    if (!replaced?.fields) return;
    const snapshot = row && parseJsonObject(row.snapshot);
    const isIntact =
      snapshot &&
      isDeepEqual({ ...row, entityType, entityId, schemaVersion, editedAt: recordedAt }, row) &&
      isDeepEqual(replaced.fields, upgradeRecord(entityType, snapshot.record as object, schemaVersion)) &&
      this.hasExpectedAttachments(event, snapshot.attachments);
    if (isIntact) return;
    this.reportDifference({
      subject: 'priorVersion',
      problem: row ? 'changed' : 'missing',
      sequence,
      record: replaced,
    });
  }

  private hasExpectedAttachments({ entityId, schemaVersion }: AuditEvent, snapshotAttachments: unknown): boolean {
    if (!Array.isArray(snapshotAttachments)) return false;
    const attachmentIds = [...(this.attachmentIdsByParent.get(entityId) ?? [])];
    const expectedAttachments = attachmentIds
      .flatMap((id) => this.getVersions('attachment').get(id)?.fields ?? [])
      .filter((attachment) => attachment.deletedAt === null);
    const storedAttachments = snapshotAttachments.map((stored) => upgradeRecord('attachment', stored, schemaVersion));
    return (
      storedAttachments.length === expectedAttachments.length &&
      expectedAttachments.every((expected) => storedAttachments.some((stored) => isDeepEqual(expected, stored)))
    );
  }

  private storeVersion(event: AuditEvent, isLinkValid: boolean): void {
    const { sequence, entityType, entityId, schemaVersion } = event;
    const payload = parseJsonObject(event.payload);
    const versions = this.versionsByType.get(entityType);
    const fields = isLinkValid && payload && versions ? upgradeRecord(entityType, payload, schemaVersion) : null;
    versions?.set(entityId, { entityType, entityId, sequence, fields });
    if (!fields) {
      const record = { entityType, entityId, fields: payload };
      this.reportDifference({ subject: 'auditEvent', problem: 'changed', sequence, record });
    } else if (entityType === 'attachment') {
      const { parentId } = fields as RecordOf<'attachment'>;
      const attachmentIds = this.attachmentIdsByParent.get(parentId) ?? new Set();
      this.attachmentIdsByParent.set(parentId, attachmentIds.add(entityId));
    }
  }
}
