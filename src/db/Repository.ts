import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Instant } from '../domain/dates';
import type { EntityType } from '../domain/records';
import type { CryptoProvider } from '../platform/CryptoProvider';
import type { SqlConnection } from '../platform/SqlDriver';

/** `reset` means that every table was replaced, by delete all or by restore. */
export type ChangeTopic = EntityType | 'settings' | 'reset';

export type ChangeListener = (topics: ReadonlySet<ChangeTopic>) => void;

/** Exclusive access to the connection, valid until the operation that received it settles. */
export type DatabaseHandle = { db: SqliteRemoteDatabase; connection: SqlConnection };

export type Transaction = DatabaseHandle & {
  /** The timestamp of every write in this transaction. */
  now: Instant;
  cryptoProvider: CryptoProvider;
  /** Published to listeners after the commit. */
  changedTopics: Set<ChangeTopic>;
};

/**
 * Runs operations one at a time on one connection. An operation must use the handle that it receives: calling
 * `runQuery` or `runTransaction` from inside an operation deadlocks.
 */
export type Repository = {
  runQuery<Result>(operation: (handle: DatabaseHandle) => Promise<Result>): Promise<Result>;
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Returns the function that removes `listener`. */
  subscribeToChanges(listener: ChangeListener): () => void;
  closeConnection(): Promise<void>;
};
