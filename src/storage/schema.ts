import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

// Columns that end in `_uri` or `path` hold paths relative to the documents directory.
export const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: 'folders',
      columns: [
        { name: 'name', type: 'string' },
        { name: 'created_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'projects',
      columns: [
        { name: 'folder_id', type: 'string', isOptional: true, isIndexed: true },
        { name: 'type', type: 'string' },
        { name: 'name', type: 'string' },
        { name: 'source_uri', type: 'string' },
        { name: 'raw_uri', type: 'string', isOptional: true },
        { name: 'raw_json', type: 'string', isOptional: true },
        { name: 'content_hash', type: 'string', isOptional: true, isIndexed: true },
        { name: 'paired_content_hash', type: 'string', isOptional: true, isIndexed: true },
        { name: 'exposure_key', type: 'string', isOptional: true, isIndexed: true },
        { name: 'width', type: 'number' },
        { name: 'height', type: 'number' },
        { name: 'duration_ms', type: 'number', isOptional: true },
        { name: 'color_space', type: 'string' },
        { name: 'source_encoding', type: 'string', isOptional: true },
        { name: 'signal_range', type: 'string' },
        { name: 'video_json', type: 'string', isOptional: true },
        { name: 'metadata_json', type: 'string' },
        { name: 'edit_stack_id', type: 'string' },
        { name: 'created_at', type: 'number', isIndexed: true },
        // WatermelonDB would set a column named `updated_at` on every write, such as a move to another Folder.
        { name: 'edited_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'edit_stacks',
      columns: [
        { name: 'format_version', type: 'number' },
        { name: 'history_json', type: 'string' },
      ],
    }),
    tableSchema({
      name: 'user_luts',
      columns: [
        { name: 'name', type: 'string' },
        { name: 'file_uri', type: 'string' },
        { name: 'size', type: 'number' },
        { name: 'imported_at', type: 'number' },
        { name: 'pack_name', type: 'string', isOptional: true },
        { name: 'input_encoding', type: 'string', isOptional: true },
        { name: 'suggested_input', type: 'string', isOptional: true },
      ],
    }),
    tableSchema({
      name: 'file_references',
      columns: [
        { name: 'owner_id', type: 'string', isIndexed: true },
        { name: 'path', type: 'string', isIndexed: true },
      ],
    }),
    tableSchema({
      name: 'users',
      columns: [
        { name: 'email', type: 'string', isOptional: true },
        { name: 'tier', type: 'string' },
        { name: 'pro_expires_at', type: 'number', isOptional: true },
        { name: 'camera_captures_this_month', type: 'number' },
        { name: 'captures_month', type: 'string' },
        { name: 'created_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'assets',
      columns: [
        { name: 'kind', type: 'string', isIndexed: true },
        { name: 'category', type: 'string' },
        { name: 'remote_path', type: 'string' },
        { name: 'local_uri', type: 'string', isOptional: true },
        { name: 'premium', type: 'boolean' },
      ],
    }),
    tableSchema({
      name: 'grade_presets',
      columns: [
        { name: 'name', type: 'string' },
        { name: 'grade_json', type: 'string' },
        { name: 'created_at', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'export_jobs',
      columns: [
        { name: 'project_id', type: 'string', isIndexed: true },
        { name: 'project_name', type: 'string' },
        { name: 'queue_index', type: 'number' },
        { name: 'settings_json', type: 'string' },
        { name: 'state', type: 'string' },
        { name: 'error', type: 'string', isOptional: true },
      ],
    }),
  ],
});

/** WatermelonDB erases a database that lacks a migration, so every schema version after 1 needs an entry. */
export const migrations = schemaMigrations({ migrations: [] });
