import type { CaptureMetadata } from '../project';

/** Cameras show longer exposures as decimal seconds. */
const MAX_FRACTIONAL_SECONDS = 0.25;

/** Returns the make and model, without the repetition of makers whose model already includes the brand. */
export function getCameraName({ cameraMake = '', cameraModel = '' }: CaptureMetadata): string {
  const [brand] = cameraMake.split(' ');
  return cameraModel.toLowerCase().startsWith(brand.toLowerCase()) ? cameraModel : `${brand} ${cameraModel}`.trim();
}

/** Returns the known settings in camera notation, such as "35 mm · f/2.8 · 1/250 s · ISO 100". */
export function formatExposure(metadata: CaptureMetadata, language: string): string {
  const { focalLengthMm, fNumber, exposureSeconds, iso } = metadata;
  const formatNumber = (value: number) => value.toLocaleString(language, { maximumFractionDigits: 1 });
  const formatSeconds = (seconds: number) =>
    seconds > MAX_FRACTIONAL_SECONDS ? formatNumber(seconds) : `1/${Math.round(1 / seconds)}`;
  return [
    focalLengthMm && `${formatNumber(focalLengthMm)} mm`,
    fNumber && `f/${formatNumber(fNumber)}`,
    exposureSeconds && `${formatSeconds(exposureSeconds)} s`,
    iso && `ISO ${iso}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the time on the camera's clock as a local date, or null if the camera recorded none. */
export function getCaptureDate({ captureDate = '' }: CaptureMetadata): Date | null {
  const [year, month, day, hours, minutes] = captureDate.split(/[: ]/).map(Number);
  const date = new Date(year, month - 1, day, hours, minutes);
  return year > 0 && !Number.isNaN(date.getTime()) ? date : null;
}
