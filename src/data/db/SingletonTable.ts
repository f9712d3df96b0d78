import type { SqlExecutor } from '../../platform/DatabaseDriver';

/** A table that holds at most one value, as JSON. */
export class SingletonTable<Value> {
  constructor(private readonly name: string) {}

  async findValue(sql: SqlExecutor): Promise<Value | null> {
    const [row] = await sql.queryRows<{ content: string }>(`SELECT content FROM ${this.name}`);
    return row ? (JSON.parse(row.content) as Value) : null;
  }

  saveValue(sql: SqlExecutor, value: Value): Promise<void> {
    return sql.runStatement(`INSERT OR REPLACE INTO ${this.name} (id, content) VALUES (1, ?)`, [
      JSON.stringify(value),
    ]);
  }

  deleteValue(sql: SqlExecutor): Promise<void> {
    return sql.runStatement(`DELETE FROM ${this.name}`);
  }
}
