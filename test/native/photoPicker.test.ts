import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {photoPicker} from '@/native/photoPicker';
import type {PhotoResult} from '@/shared/services/deviceServices';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

function pickPhoto(source: 'camera' | 'library') {
  return photoPicker.pickPhoto({source, maxDimensionPixels: 256, quality: 0.6});
}

it.each<[string, ImagePickerResponse, PhotoResult]>([
  [
    'labels a re-encoded HEIC as JPEG',
    {assets: [{type: 'image/heic', base64: '/9j/4AAQ'}]},
    {status: 'picked', photoUrl: 'data:image/jpeg;base64,/9j/4AAQ'},
  ],
  [
    'labels a PNG as PNG',
    {assets: [{type: 'image/png', base64: 'iVBORw0KGgoA'}]},
    {status: 'picked', photoUrl: 'data:image/png;base64,iVBORw0KGgoA'},
  ],
  ['fails for a GIF', {assets: [{base64: 'R0lGODlh'}]}, {status: 'failed'}],
  ['fails for a picker error', {errorCode: 'others'}, {status: 'failed'}],
  ['reports a dismissed picker', {didCancel: true}, {status: 'cancelled'}],
])('%s', async (_title, response, expectedResult) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(await pickPhoto('library')).toEqual(expectedResult);
});

it.each([
  ['denied', 'ios'],
  ['picked', 'android'],
] as const)(
  'returns %s on %s without the camera permission',
  async (expectedStatus, platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(request).mockResolvedValue('blocked');
    jest
      .mocked(launchCamera)
      .mockResolvedValue({assets: [{base64: '/9j/4AAQ'}]});

    expect(await pickPhoto('camera')).toMatchObject({status: expectedStatus});
  },
);
