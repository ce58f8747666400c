import { selectChainHead } from '../../db/queries/auditQueries';
import { buildLogIndexRow } from '../../db/queries/logQueries';
import {
  selectAuditBatch,
  selectLogIndexBatch,
  selectRecordBatch,
  type BatchRequest,
  type StoredRow,
} from '../../db/queries/recordCheckQueries';
import type { DatabaseHandle } from '../../db/Repository';
import { EMPTY_CHAIN_HEAD, type ChainHead } from '../../domain/audit';
import type { Instant } from '../../domain/dates';
import { ENTRY_TYPES, isEntryType, type EntryType } from '../../domain/entries/logEntry';
import { AuditReplay, type AuditBatch, type ExpectedVersion } from '../../domain/recordCheck/AuditReplay';
import { evaluateCheckCode, type CheckCode, type CheckCodeStatus } from '../../domain/recordCheck/checkCode';
import { getDifferenceKey, isDeepEqual, type Difference } from '../../domain/recordCheck/differences';
import { ENTITY_TYPES, type EntityType, type RecordOf } from '../../domain/records';
import { throwIfCanceled, type TaskControl } from '../../domain/taskControl';
import { getCurrentInstant } from '../../platform/Clock';
import type { Services } from '../Services';

const BATCH_SIZE = 250;
/** Below every rowid, including a non-positive one that the app did not write. */
const INITIAL_CURSOR = -Number.MAX_SAFE_INTEGER;

const STAGE_LABELS = {
  chain: 'Checking the change log…',
  records: 'Checking records…',
  logIndex: 'Checking the Log…',
  files: 'Checking attachments…',
};

export type RecordCheckResult = {
  differences: Difference[];
  checkedAt: Instant;
  head: ChainHead;
  /** Excludes attachments, and includes soft-deleted records. */
  recordCount: number;
  fileCount: number;
  /** Null when no `earlierCode` was given. */
  earlierCodeStatus: CheckCodeStatus | null;
};

type CheckContext = Services & {
  replay: AuditReplay;
  reportDifference(difference: Difference): void;
  /** Throws TaskCanceledError once the check is canceled. */
  reportProgress(stage: keyof typeof STAGE_LABELS, doneCount: number, totalCount: number): void;
};

type TableCheck = {
  subject: 'record' | 'logIndex';
  entityTypes: readonly EntityType[];
  selectBatch(handle: DatabaseHandle, request: BatchRequest): Promise<StoredRow[]>;
  /** Returns null when the table must have no row for `version`. */
  buildExpectedRow(version: ExpectedVersion): Record<string, unknown> | null;
  reportRowCount(checkedCount: number): void;
};

function listVersions({ replay }: CheckContext, entityTypes: readonly EntityType[]): ExpectedVersion[] {
  return entityTypes.flatMap((entityType) => [...replay.getVersions(entityType).values()]);
}

function selectUnappliedEvents(handle: DatabaseHandle, replay: AuditReplay, limit = -1): Promise<AuditBatch> {
  return selectAuditBatch(handle, { cursor: replay.head?.sequence ?? INITIAL_CURSOR, limit });
}

/** Replays the whole chain, and returns the stored link with `linkSequence`. */
async function checkChain(context: CheckContext, linkSequence: number | undefined): Promise<ChainHead | null> {
  const { repository, replay } = context;
  const eventCount = (await repository.runQuery(selectChainHead)).sequence;
  let link = linkSequence === EMPTY_CHAIN_HEAD.sequence ? EMPTY_CHAIN_HEAD : null;
  let batch: AuditBatch;
  do {
    context.reportProgress('chain', replay.head?.sequence ?? 0, eventCount);
    batch = await repository.runQuery((handle) => selectUnappliedEvents(handle, replay, BATCH_SIZE));
    await replay.applyBatch(batch);
    link ??= batch.events.find((event) => event.sequence === linkSequence) ?? null;
  } while (batch.events.length === BATCH_SIZE);
  return link;
}

function checkRow({ replay, reportDifference }: CheckContext, table: TableCheck, row: StoredRow): void {
  const { subject } = table;
  const version = replay.getVersions(row.entityType).get(row.entityId);
  // An altered event is already reported, and gives no expected value to compare with.
  if (version?.fields === null) return;
  const expectedRow = version && table.buildExpectedRow(version);
  if (!expectedRow) {
    reportDifference({ subject, problem: 'unexpected', sequence: null, record: version ?? row });
  } else if (!isDeepEqual(expectedRow, row.fields)) {
    const { sequence } = version;
    reportDifference({ subject, problem: 'changed', sequence, record: version, storedFields: row.fields });
  }
}

async function checkTable(context: CheckContext, table: TableCheck): Promise<void> {
  const { repository, replay, reportDifference } = context;
  const initialVersions = listVersions(context, table.entityTypes);
  const seenIds = new Set<string>();
  for (let cursor: number | undefined = INITIAL_CURSOR; cursor !== undefined;) {
    table.reportRowCount(seenIds.size);
    const request: BatchRequest = { cursor, limit: BATCH_SIZE };
    // One operation reads the rows and the events of saves made since the last batch, so both show the same state.
    const { auditBatch, rows } = await repository.runQuery(async (handle) => ({
      auditBatch: await selectUnappliedEvents(handle, replay),
      rows: await table.selectBatch(handle, request),
    }));
    await replay.applyBatch(auditBatch);
    for (const row of rows) {
      seenIds.add(row.entityId);
      checkRow(context, table, row);
    }
    cursor = rows[BATCH_SIZE - 1]?.rowId;
  }
  for (const version of initialVersions) {
    if (seenIds.has(version.entityId) || !table.buildExpectedRow(version)) continue;
    // A save during the scan can delete a logIndex row or move it behind the cursor.
    if (replay.getVersions(version.entityType).get(version.entityId) !== version) continue;
    reportDifference({ subject: table.subject, problem: 'missing', sequence: version.sequence, record: version });
  }
}

async function checkRecordTables(context: CheckContext): Promise<void> {
  const totalCount = listVersions(context, ENTITY_TYPES).length;
  let previousCount = 0;
  for (const entityType of ENTITY_TYPES) {
    await checkTable(context, {
      subject: 'record',
      entityTypes: [entityType],
      selectBatch: (handle, request) => selectRecordBatch(handle, entityType, request),
      buildExpectedRow: (version) => version.fields,
      reportRowCount: (checkedCount) => context.reportProgress('records', previousCount + checkedCount, totalCount),
    });
    previousCount += context.replay.getVersions(entityType).size;
  }
}

function checkLogIndex(context: CheckContext): Promise<void> {
  const totalCount = listVersions(context, ENTRY_TYPES).length;
  return checkTable(context, {
    subject: 'logIndex',
    entityTypes: ENTRY_TYPES,
    selectBatch: selectLogIndexBatch,
    buildExpectedRow: ({ entityType, fields, sequence }) =>
      isEntryType(entityType) && fields?.deletedAt === null
        ? buildLogIndexRow(entityType, fields as RecordOf<EntryType>, sequence)
        : null,
    reportRowCount: (checkedCount) => context.reportProgress('logIndex', checkedCount, totalCount),
  });
}

/** Hashes the original of every attachment that is not erased, and returns their number. */
async function checkFiles(context: CheckContext): Promise<number> {
  const { repository, fileStore, cryptoProvider, replay, reportDifference } = context;
  const attachments = replay.getVersions('attachment');
  const versions = [...attachments.values()].filter(({ fields }) => fields?.erasedAt === null);
  for (const [index, version] of versions.entries()) {
    context.reportProgress('files', index, versions.length);
    const { fileUri, sha256 } = version.fields as RecordOf<'attachment'>;
    const bytes = await fileStore.readFile(fileUri).catch(() => null);
    if (bytes && (await cryptoProvider.hashBytes(bytes)) === sha256) continue;
    // "Erase file" commits its event before it deletes the file.
    await replay.applyBatch(await repository.runQuery((handle) => selectUnappliedEvents(handle, replay)));
    if (attachments.get(version.entityId)?.fields?.erasedAt) continue;
    const problem = bytes ? 'changed' : 'missing';
    reportDifference({ subject: 'file', problem, sequence: version.sequence, record: version });
  }
  return versions.length;
}

/**
 * Verifies the audit chain, then compares every history row, record, logIndex row and attachment file with it.
 * Holds the database for one batch at a time, so the user can save while it runs.
 */
export async function checkRecords(
  services: Services,
  control: TaskControl = {},
  earlierCode: CheckCode | null = null,
): Promise<RecordCheckResult> {
  // Keyed because a history row beyond the last event is read again with every batch.
  const differencesByKey = new Map<string, Difference>();
  const reportDifference = (difference: Difference): void =>
    void differencesByKey.set(getDifferenceKey(difference), difference);
  const replay = new AuditReplay((text) => services.cryptoProvider.hashText(text), reportDifference);
  const context: CheckContext = {
    ...services,
    replay,
    reportDifference,
    reportProgress(stage, doneCount, totalCount) {
      const stages = Object.keys(STAGE_LABELS);
      const fraction = (stages.indexOf(stage) + doneCount / Math.max(1, doneCount, totalCount)) / stages.length;
      control.reportProgress?.({ label: STAGE_LABELS[stage], fraction });
      throwIfCanceled(control);
    },
  };

  const storedLink = await checkChain(context, earlierCode?.sequence);
  await checkRecordTables(context);
  await checkLogIndex(context);
  const fileCount = await checkFiles(context);

  const differences = [...differencesByKey.values()];
  const head = replay.head ?? EMPTY_CHAIN_HEAD;
  return {
    differences,
    checkedAt: getCurrentInstant(services.clock),
    head,
    recordCount: listVersions(context, ENTITY_TYPES).length - replay.getVersions('attachment').size,
    fileCount,
    earlierCodeStatus: earlierCode && evaluateCheckCode(earlierCode, { head, storedLink, differences }),
  };
}
