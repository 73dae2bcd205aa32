import { Model } from '@nozbe/watermelondb';
import { field, json } from '@nozbe/watermelondb/decorators';
import type { CaptureMetadata, ColorSpace, Project, ProjectType, SignalRange } from '../../domain/project';
import type { RawSource } from '../../domain/raw/rawSource';

export class ProjectModel extends Model {
  static table = 'projects';

  @field('folder_id') folderId!: string | null;
  @field('type') type!: ProjectType;
  @field('name') name!: string;
  @field('source_uri') sourceUri!: string;
  @field('raw_uri') rawUri!: string | null;
  @json('raw_json', (raw: RawSource | null) => raw ?? undefined) raw!: RawSource | undefined;
  /** Of the imported file. */
  @field('content_hash') contentHash!: string | null;
  /** Of the file that completed a RAW+JPEG pair. */
  @field('paired_content_hash') pairedContentHash!: string | null;
  /** Equal for the RAW and the JPEG of one exposure. */
  @field('exposure_key') exposureKey!: string | null;
  @field('width') width!: number;
  @field('height') height!: number;
  @field('duration_ms') durationMs!: number | null;
  @field('color_space') colorSpace!: ColorSpace;
  @field('source_encoding') sourceEncoding!: Project['sourceEncoding'];
  @field('signal_range') signalRange!: SignalRange;
  @json('video_json', (video: Project['video']) => video) video!: Project['video'];
  @json('metadata_json', (metadata: CaptureMetadata) => metadata) metadata!: CaptureMetadata;
  @field('edit_stack_id') editStackId!: string;
  @field('created_at') createdAt!: number;
  @field('edited_at') editedAt!: number;

  prepareMove(folderId: string | null): this {
    return this.prepareUpdate(() => {
      this.folderId = folderId;
    });
  }

  toProject(): Project {
    return {
      id: this.id,
      folderId: this.folderId,
      type: this.type,
      name: this.name,
      sourceUri: this.sourceUri,
      rawUri: this.rawUri,
      raw: this.raw,
      width: this.width,
      height: this.height,
      durationMs: this.durationMs,
      colorSpace: this.colorSpace,
      sourceEncoding: this.sourceEncoding,
      signalRange: this.signalRange,
      video: this.video,
      metadata: this.metadata,
      editStackId: this.editStackId,
      createdAt: this.createdAt,
      updatedAt: this.editedAt,
    };
  }
}
