export type SqlValue = string | number | null;

/** One connection to the app's SQLite database. Only `openStorage` uses it directly. */
export interface DatabaseConnection {
  /** Runs one statement and returns its rows, each as an array in column order. */
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
}
