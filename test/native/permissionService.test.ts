import type {PermissionStatus} from 'react-native-permissions';
import {createPermissionService} from '@/native/permissionService';

function createService(checkStatus: PermissionStatus) {
  return createPermissionService({
    check: async () => checkStatus,
    request: async () => 'blocked',
  });
}

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)(
  'maps the system status %s to %s',
  async (systemStatus, expectedStatus) => {
    expect(await createService(systemStatus).checkPermission()).toBe(
      expectedStatus,
    );
  },
);

it.each([
  ['denied', 'denied'],
  ['granted', 'granted'],
] as const)(
  'maps the system status %s to %s after a blocked request',
  async (systemStatus, expectedStatus) => {
    const service = createService(systemStatus);
    await service.requestPermission();

    expect(await service.checkPermission()).toBe(expectedStatus);
  },
);
