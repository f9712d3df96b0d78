import type { SqlExecutor, SqlValue } from '../../platform/DatabaseDriver';

type ColumnEncoding = 'plain' | 'json' | 'boolean';
type Row = Record<string, SqlValue>;

export interface TableDefinition<Entity> {
  name: string;
  /** Each field is stored in the column of the same name. */
  columns: Record<keyof Entity & string, ColumnEncoding>;
  /** Written with each record for indexes and search, and never read back. */
  derivedColumns?: Record<string, (record: Entity) => SqlValue>;
}

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 200;

function encodeValue(value: unknown, encoding: ColumnEncoding): SqlValue {
  if (encoding === 'json') return JSON.stringify(value);
  if (encoding === 'boolean') return value ? 1 : 0;
  return value as SqlValue;
}

/** Maps one record type to one table. A repository adds the queries that are particular to the type. */
export class RecordTable<Entity extends { id: string }> {
  private readonly columns: [keyof Entity & string, ColumnEncoding][];
  private readonly derivedColumns: [string, (record: Entity) => SqlValue][];
  readonly name: string;

  constructor({ name, columns, derivedColumns = {} }: TableDefinition<Entity>) {
    this.name = name;
    this.columns = Object.entries(columns) as [keyof Entity & string, ColumnEncoding][];
    this.derivedColumns = Object.entries(derivedColumns);
  }

  /** `clause` is the constant SQL after `FROM`; values go in `parameters`. */
  async selectRecords(
    sql: SqlExecutor,
    clause = '',
    parameters: readonly SqlValue[] = [],
  ): Promise<Entity[]> {
    const columnList = this.columns.map(([column]) => `${this.name}.${column}`).join(', ');
    const rows = await sql.queryRows<Row>(`SELECT ${columnList} FROM ${this.name} ${clause}`, parameters);
    return this.decodeRows(rows);
  }

  async findRecord(sql: SqlExecutor, id: string): Promise<Entity | null> {
    const [record] = await this.selectRecords(sql, 'WHERE id = ?', [id]);
    return record ?? null;
  }

  async countRecords(sql: SqlExecutor, clause = '', parameters: readonly SqlValue[] = []): Promise<number> {
    const [row] = await sql.queryRows<{ rowCount: number }>(
      `SELECT count(*) AS rowCount FROM ${this.name} ${clause}`,
      parameters,
    );
    return row?.rowCount ?? 0;
  }

  saveRecord(sql: SqlExecutor, record: Entity): Promise<void> {
    return this.saveRecords(sql, [record]);
  }

  /** Inserts, or updates by `id`. `INSERT OR REPLACE` would fire the foreign keys' delete actions. */
  async saveRecords(sql: SqlExecutor, records: readonly Entity[]): Promise<void> {
    const columnNames = [...this.columns, ...this.derivedColumns].map(([column]) => column);
    const rowPlaceholder = `(${columnNames.map(() => '?').join(', ')})`;
    const assignments = columnNames
      .filter((column) => column !== 'id')
      .map((column) => `${column} = excluded.${column}`);

    for (let startIndex = 0; startIndex < records.length; startIndex += ROWS_PER_STATEMENT) {
      const batch = records.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
      await sql.runStatement(
        `INSERT INTO ${this.name} (${columnNames.join(', ')})
         VALUES ${batch.map(() => rowPlaceholder).join(', ')}
         ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
        batch.flatMap((record) => this.encodeRecord(record)),
      );
    }
  }

  deleteRecord(sql: SqlExecutor, id: string): Promise<void> {
    return sql.runStatement(`DELETE FROM ${this.name} WHERE id = ?`, [id]);
  }

  deleteAllRecords(sql: SqlExecutor): Promise<void> {
    return sql.runStatement(`DELETE FROM ${this.name}`);
  }

  private encodeRecord(record: Entity): SqlValue[] {
    return [
      ...this.columns.map(([column, encoding]) => encodeValue(record[column], encoding)),
      ...this.derivedColumns.map(([, deriveValue]) => deriveValue(record)),
    ];
  }

  private decodeRows(rows: Record<string, unknown>[]): Entity[] {
    for (const [column, encoding] of this.columns) {
      if (encoding === 'plain') continue;
      for (const row of rows) {
        row[column] = encoding === 'json' ? JSON.parse(row[column] as string) : row[column] === 1;
      }
    }
    return rows as Entity[];
  }
}
