import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

export interface PhotoLibrary {
  pickPhoto(): Promise<ImagePickerAsset | null>;
}

export const devicePhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return result.assets?.[0] ?? null;
  },
};
