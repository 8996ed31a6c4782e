import {
  computeCenteredSquare,
  LIMITS,
  LOGO_SIZE_PIXELS,
  validateLogoFile,
  type LogoFileErrorCode,
} from '@varsity99/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

export type LogoErrorCode = LogoFileErrorCode | 'accessDenied' | 'unreadable';

type LogoPickResult =
  | { status: 'picked'; logoUrl: string }
  | { status: 'failed'; errorCode: LogoErrorCode }
  | { status: 'canceled' };

export interface PhotoLibrary {
  /** Lets the user choose a picture, and returns it as a square data URL. Never rejects. */
  pickLogo(): Promise<LogoPickResult>;
}

/** With editing, compression or transcoding, the picker reports the type and size of its own output. */
const ORIGINAL_FILE_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  allowsEditing: false,
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

async function createLogoUrl({ uri, mimeType }: ImagePickerAsset): Promise<string> {
  // PNG keeps transparency. JPEG keeps a photo small.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's `width` and `height` can be 0, so the decoded image is measured.
    const original = await context.renderAsync();
    const cropRectangle = computeCenteredSquare(original);
    original.release();

    const logo = await context
      .crop(cropRectangle)
      .resize({ width: LOGO_SIZE_PIXELS, height: LOGO_SIZE_PIXELS })
      .renderAsync();
    const { base64 } = await logo.saveAsync({ format, base64: true });
    logo.release();

    const logoUrl = `data:image/${format};base64,${base64}`;
    if (!base64 || logoUrl.length > LIMITS.maxLogoUrlLength) {
      throw new Error('base64 is empty, or logoUrl exceeds maxLogoUrlLength');
    }
    return logoUrl;
  } finally {
    context.release();
  }
}

async function pickLogo(): Promise<LogoPickResult> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return { status: 'failed', errorCode: 'accessDenied' };

  const asset = (await launchImageLibraryAsync(ORIGINAL_FILE_OPTIONS)).assets?.[0];
  if (!asset) return { status: 'canceled' };

  const errorCode = validateLogoFile(asset);
  if (errorCode) return { status: 'failed', errorCode };
  return { status: 'picked', logoUrl: await createLogoUrl(asset) };
}

export const devicePhotoLibrary: PhotoLibrary = {
  pickLogo: () => pickLogo().catch(() => ({ status: 'failed', errorCode: 'unreadable' })),
};
