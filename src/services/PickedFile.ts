import type { CaptureMetadata } from '../domain/project';

/** A file outside the app's storage that the user chose. */
export interface PickedFile {
  /** The display name, with its extension. */
  name: string;
  /** The size that the file's origin reports. */
  byteCount?: number;
  /** Whether the import skips the file when the Library already holds its content. */
  skipsDuplicate?: boolean;
  /** Replaces the metadata in the file. */
  metadata?: CaptureMetadata;
  /** Copies the content to `destinationPath`, downloading it first if it is in the cloud. */
  copyTo(destinationPath: string): Promise<void>;
}
