import { LIMITS } from '../limits';

export const LOGO_SIZE_PIXELS = 256;

/** HEIC and HEIF are accepted for conversion, because an iPhone's camera saves them. */
const LOGO_MIME_TYPE = /^image\/(png|jpe?g|hei[cf])$/;

export type LogoFileErrorCode = 'wrongType' | 'tooLarge';

interface ImageSize {
  width: number;
  height: number;
}

/** Checks the original file. An unknown `fileSize` passes, because only a scaled copy is stored. */
export function validateLogoFile({
  mimeType,
  fileSize,
}: {
  mimeType?: string | null;
  fileSize?: number | null;
}): LogoFileErrorCode | null {
  if (!LOGO_MIME_TYPE.test(mimeType ?? '')) return 'wrongType';
  return (fileSize ?? 0) > LIMITS.maxLogoFileBytes ? 'tooLarge' : null;
}

export function computeCenteredSquare({
  width,
  height,
}: ImageSize): ImageSize & { originX: number; originY: number } {
  const sideLength = Math.min(width, height);
  return {
    originX: Math.floor((width - sideLength) / 2),
    originY: Math.floor((height - sideLength) / 2),
    width: sideLength,
    height: sideLength,
  };
}
