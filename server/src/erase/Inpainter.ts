/** Two PNG or JPEG files of `width` × `height` pixels. The mask is white where the image is to be filled in. */
export interface EraseFiles {
  width: number;
  height: number;
  imageFile: Uint8Array;
  maskFile: Uint8Array;
}

export interface Inpainter {
  /** Resolves with a PNG file that fills the mask and is transparent outside it. `signal` skips work that has not started. */
  createPatch(files: EraseFiles, signal: AbortSignal): Promise<Uint8Array>;
}
