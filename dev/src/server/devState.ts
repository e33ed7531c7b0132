import type { Database } from '@podyezd/server/db/database';
import { sql } from 'drizzle-orm';

/** Keeps the stand-ins' state across restarts, in a schema apart from the product's tables. */
export interface DevState {
  loadValue<Value>(key: string): Promise<Value | undefined>;
  saveValue(key: string, value: unknown): Promise<void>;
}

export async function openDevState(db: Database): Promise<DevState> {
  await db.execute(sql`create schema if not exists dev`);
  await db.execute(
    sql`create table if not exists dev.state (key text primary key, value jsonb not null)`,
  );
  return {
    async loadValue<Value>(key: string) {
      const { rows } = await db.execute<{ value: Value }>(
        sql`select value from dev.state where key = ${key}`,
      );
      return rows[0]?.value;
    },
    async saveValue(key, value) {
      await db.execute(sql`
        insert into dev.state values (${key}, ${JSON.stringify(value)})
        on conflict (key) do update set value = excluded.value`);
    },
  };
}
