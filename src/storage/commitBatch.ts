import { Q, type Model } from '@nozbe/watermelondb';
import { sanitizedRaw, type DirtyRaw } from '@nozbe/watermelondb/RawRecord';
import type { Storage } from './Storage';

async function reloadRecord(record: Model): Promise<void> {
  const rows = (await record.collection.query(Q.where('id', record.id)).unsafeFetchRaw()) as DirtyRaw[];
  if (rows.length > 0) record._raw = sanitizedRaw(rows[0], record.collection.schema);
}

/** Commits prepared `records` in one transaction. Must be called inside `database.write`. */
export async function commitBatch({ database }: Storage, records: Model[]): Promise<void> {
  try {
    await database.batch(records);
  } catch (error) {
    // SQLite has rolled back, but WatermelonDB's cached records keep their prepared values.
    for (const record of records) await reloadRecord(record);
    throw error;
  }
}
