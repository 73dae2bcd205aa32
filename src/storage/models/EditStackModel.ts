import { Model } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

export class EditStackModel extends Model {
  static table = 'edit_stacks';

  @field('format_version') formatVersion!: number;
  /** A `History<EditStack>`: the stack with its undo and redo steps. */
  @field('history_json') historyJson!: string;
}
