/** A file outside the app's storage that the user chose. */
export interface PickedFile {
  /** The display name, with its extension. */
  name: string;
  /** Copies the content to `destinationPath`, downloading it first if it is in the cloud. */
  copyTo(destinationPath: string): Promise<void>;
}
