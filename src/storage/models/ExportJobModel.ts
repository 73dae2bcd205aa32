import { Model } from '@nozbe/watermelondb';
import { field, json } from '@nozbe/watermelondb/decorators';
import type { BatchSettings, ExportJob } from '../../domain/batchExport';

export class ExportJobModel extends Model {
  static table = 'export_jobs';

  @field('project_id') projectId!: string;
  @field('project_name') projectName!: string;
  @field('queue_index') queueIndex!: number;
  @json('settings_json', (settings: BatchSettings) => settings) settings!: BatchSettings;
  @field('state') state!: ExportJob['state'];
  @field('error') error!: string | null;

  toExportJob(): ExportJob {
    const { id, projectId, projectName, settings, state, error } = this;
    return { id, projectId, projectName, settings, state, error };
  }
}
