import { Model } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';
import type { UserLut } from '../../domain/look';

export class UserLutModel extends Model {
  static table = 'user_luts';

  @field('name') name!: string;
  @field('file_uri') fileUri!: string;
  @field('size') size!: number;
  @field('imported_at') importedAt!: number;
  @field('pack_name') packName!: string | null;
  @field('input_encoding') inputEncoding!: UserLut['inputEncoding'];
  @field('suggested_input') suggestedInput!: UserLut['suggestedInput'];

  toUserLut(): UserLut {
    return {
      id: this.id,
      name: this.name,
      fileUri: this.fileUri,
      size: this.size,
      importedAt: this.importedAt,
      packName: this.packName,
      inputEncoding: this.inputEncoding,
      suggestedInput: this.suggestedInput,
    };
  }
}
