import { appSchema, tableSchema } from '@nozbe/watermelondb/Schema';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { COLLECTIONS } from '../../ports/storage';

/** Any change here, a new collection included, needs a higher version and a migration to it. */
export const schema = appSchema({
  version: 1,
  tables: COLLECTIONS.map((name) =>
    tableSchema({
      name,
      columns: [
        { name: 'document_id', type: 'string' },
        { name: 'part_index', type: 'number' },
        { name: 'part_count', type: 'number' },
        { name: 'text', type: 'string' },
      ],
    }),
  ),
});

export const migrations = schemaMigrations({ migrations: [] });
