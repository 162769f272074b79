import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';
import type {PhotoPicker, PhotoResult} from '@/shared/services/deviceServices';

/**
 * The picker keeps a PNG as PNG and re-encodes HEIC and WebP as JPEG. Its `type` field can name
 * the original format, so the format is read from the data.
 */
const IMAGE_FORMATS = [
  {mimeType: 'image/jpeg', base64Signature: '/9j/'},
  {mimeType: 'image/png', base64Signature: 'iVBORw0KGgo'},
];

function convertToPhotoResult(base64: string | undefined): PhotoResult {
  const format = IMAGE_FORMATS.find(({base64Signature}) =>
    base64?.startsWith(base64Signature),
  );
  return format
    ? {status: 'picked', photoUrl: `data:${format.mimeType};base64,${base64}`}
    : {status: 'failed'};
}

/** Android delegates to the camera app, which needs no permission from this app. */
async function requestCameraAccess(): Promise<boolean> {
  return (
    Platform.OS === 'android' ||
    (await request(PERMISSIONS.IOS.CAMERA)) === 'granted'
  );
}

export const photoPicker: PhotoPicker = {
  async pickPhoto({source, maxDimensionPixels, quality}) {
    if (source === 'camera' && !(await requestCameraAccess())) {
      return {status: 'denied'};
    }
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker({
      mediaType: 'photo',
      maxWidth: maxDimensionPixels,
      maxHeight: maxDimensionPixels,
      quality,
      includeBase64: true,
    });
    return response.didCancel
      ? {status: 'cancelled'}
      : convertToPhotoResult(response.assets?.[0]?.base64);
  },
};
