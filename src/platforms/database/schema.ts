import { appSchema, tableSchema, type TableSchemaSpec } from '@nozbe/watermelondb/Schema';
import {
  createTable,
  schemaMigrations,
  unsafeExecuteSql,
} from '@nozbe/watermelondb/Schema/migrations';
import { FORMAT_1 } from '../../ports/storage';

const DOCUMENTS: TableSchemaSpec = {
  name: 'documents',
  columns: [
    { name: 'key', type: 'string', isIndexed: true },
    { name: 'part_index', type: 'number' },
    { name: 'part_count', type: 'number' },
    { name: 'text', type: 'string' },
  ],
};

/** Every kind of document shares the one table, so a new kind changes nothing here. */
export const schema = appSchema({ version: 2, tables: [tableSchema(DOCUMENTS)] });

export const INSERT = 'insert into documents (id, key, part_index, part_count, text)';

const FORMAT_1_TABLES = ['preferences', 'channels', 'groups', 'saved_commands', 'sequences'];

export const SELECT_FORMAT_1 = FORMAT_1_TABLES.map(
  (table) =>
    `select '${table}/' || id, '${FORMAT_1}${table}/' || document_id as key, part_index, part_count, text from "${table}"`,
).join(' union all ');

export const migrations = schemaMigrations({
  migrations: [
    {
      toVersion: 2,
      steps: [
        createTable(DOCUMENTS),
        unsafeExecuteSql(`${INSERT} ${SELECT_FORMAT_1};`),
        ...FORMAT_1_TABLES.map((table) => unsafeExecuteSql(`drop table "${table}";`)),
      ],
    },
  ],
});
