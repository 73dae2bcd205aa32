import { Model } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';
import type { Folder } from '../../domain/project';

export class FolderModel extends Model {
  static table = 'folders';

  @field('name') name!: string;
  @field('created_at') createdAt!: number;

  toFolder(): Folder {
    return { id: this.id, name: this.name, createdAt: this.createdAt };
  }
}
