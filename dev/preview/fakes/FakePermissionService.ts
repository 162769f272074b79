import type {
  PermissionService,
  PermissionStatus,
} from '@/shared/services/deviceServices';
import type {PermissionName} from '../previewControls';
import {deviceStore} from './deviceStore';

export class FakePermissionService implements PermissionService {
  constructor(private readonly permissionName: PermissionName) {}

  async checkPermission(): Promise<PermissionStatus> {
    return deviceStore.getState().permissions[this.permissionName];
  }

  async requestPermission(): Promise<PermissionStatus> {
    if ((await this.checkPermission()) === 'undetermined') {
      deviceStore.setState(({permissions, promptResult}) => ({
        permissions: {...permissions, [this.permissionName]: promptResult},
      }));
    }
    return this.checkPermission();
  }
}
