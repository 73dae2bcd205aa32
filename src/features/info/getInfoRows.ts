import type { TFunction } from 'i18next';
import { CAMERA_ENCODINGS } from '../../domain/color/cameraEncodings';
import { formatExposure, getCameraName, getCaptureDate } from '../../domain/media/describeCapture';
import { getFormatName } from '../../domain/name';
import type { Project } from '../../domain/project';

const COLOR_SPACE_NAMES = { srgb: 'sRGB', rec709: 'Rec.709', log: 'Log' };

function describeFormat(t: TFunction, { sourceUri, rawUri, metadata }: Project): string {
  if (metadata.embeddedIn !== undefined) return t('raw.embeddedIn', { variant: metadata.embeddedIn });
  return [...new Set([rawUri ?? sourceUri, sourceUri])].map(getFormatName).join(' + ');
}

function describeEncoding(t: TFunction, { raw, sourceEncoding, colorSpace }: Project): string {
  if (raw?.isSelected) return t('info.rawEncoding');
  return sourceEncoding ? CAMERA_ENCODINGS[sourceEncoding].name : COLOR_SPACE_NAMES[colorSpace];
}

/** Returns the labelled facts that are known about `project`. */
export function getInfoRows(t: TFunction, language: string, project: Project): { label: string; value: string }[] {
  const { metadata, width, height } = project;
  const date = getCaptureDate(metadata);
  const megapixels = ((width * height) / 1e6).toLocaleString(language, { maximumFractionDigits: 1 });
  return [
    { label: t('info.name'), value: project.name },
    { label: t('info.captured'), value: date ? t('info.captureDate', { date }) : '' },
    { label: t('info.camera'), value: getCameraName(metadata) },
    { label: t('info.lens'), value: metadata.lensModel ?? '' },
    { label: t('info.exposure'), value: formatExposure(metadata, language) },
    { label: t('info.dimensions'), value: `${width} × ${height} · ${megapixels} MP` },
    { label: t('info.format'), value: describeFormat(t, project) },
    { label: t('info.encoding'), value: describeEncoding(t, project) },
  ].filter(({ value }) => value !== '');
}
