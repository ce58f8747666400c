export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs any number of statements without parameters. */
  executeScript(sql: string): Promise<void>;
  closeConnection(): Promise<void>;
};

export type SqlDriver = { openConnection(): Promise<SqlConnection> };
