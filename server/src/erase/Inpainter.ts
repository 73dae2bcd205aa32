export interface InpaintingInput {
  width: number;
  height: number;
  /** 8-bit RGB. */
  image: Uint8Array;
  /** One byte per pixel: 255 to fill in, and 0 to keep. */
  mask: Uint8Array;
}

export interface Inpainter {
  /** Resolves with 8-bit RGBA pixels that fill the mask and are transparent outside it. */
  createPatch(input: InpaintingInput): Promise<Uint8Array>;
}
