import { Model } from '@nozbe/watermelondb';
import { field, json } from '@nozbe/watermelondb/decorators';
import { getPresetGrade, type GradePreset, type PresetGrade } from '../../domain/editStack/gradePreset';

export class GradePresetModel extends Model {
  static table = 'grade_presets';

  @field('name') name!: string;
  @json('grade_json', getPresetGrade) grade!: PresetGrade;
  @field('created_at') createdAt!: number;

  toGradePreset(): GradePreset {
    return { id: this.id, name: this.name, grade: this.grade };
  }
}
