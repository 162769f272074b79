import type {
  PhotoPicker,
  PhotoRequest,
  PhotoResult,
} from '@/shared/services/deviceServices';
import {ILLUSTRATION_COLORS} from '@/shared/theme/colors';
import {FakePermissionService} from './FakePermissionService';

const DRAWING_SIZE = 100;
/** A cardboard box on a table, as colours and SVG paths. */
const DRAWING_SHAPES = [
  [ILLUSTRATION_COLORS.blueLight, 'M0 0H100V100H0Z'],
  [ILLUSTRATION_COLORS.gray, 'M0 60H100V100H0Z'],
  [ILLUSTRATION_COLORS.amberLight, 'M50 22L78 34L50 46L22 34Z'],
  [ILLUSTRATION_COLORS.amber, 'M22 34L50 46V80L22 68Z'],
  [ILLUSTRATION_COLORS.amberDark, 'M78 34L50 46V80L78 68Z'],
  [ILLUSTRATION_COLORS.white, 'M33 29.3L39 26.7L67 38.7V50L61 52.6V41.3Z'],
] as const;

function drawPhoto({maxDimensionPixels, quality}: PhotoRequest): PhotoResult {
  const canvas = document.createElement('canvas');
  canvas.width = maxDimensionPixels;
  canvas.height = maxDimensionPixels;
  const context = canvas.getContext('2d');
  if (!context) {
    return {status: 'failed'};
  }
  const scale = maxDimensionPixels / DRAWING_SIZE;
  context.scale(scale, scale);
  for (const [color, path] of DRAWING_SHAPES) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return {status: 'picked', photoUrl: canvas.toDataURL('image/jpeg', quality)};
}

export class FakePhotoPicker implements PhotoPicker {
  private readonly camera = new FakePermissionService('camera');

  async pickPhoto(request: PhotoRequest): Promise<PhotoResult> {
    const isDenied =
      request.source === 'camera' &&
      (await this.camera.requestPermission()) === 'denied';
    return isDenied ? {status: 'denied'} : drawPhoto(request);
  }
}
