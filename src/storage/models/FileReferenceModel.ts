import { Model } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

/** Records that the row `ownerId`, of any table, needs the file at `path`. */
export class FileReferenceModel extends Model {
  static table = 'file_references';

  @field('owner_id') ownerId!: string;
  @field('path') path!: string;
}
