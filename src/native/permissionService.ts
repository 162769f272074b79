import type {PermissionStatus as SystemStatus} from 'react-native-permissions';
import type {
  PermissionService,
  PermissionStatus,
} from '@/shared/services/deviceServices';

interface SystemPermission {
  check(): Promise<SystemStatus>;
  request(): Promise<SystemStatus>;
}

const PERMISSION_STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  // In react-native-permissions, `denied` means that the prompt can still be shown.
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

export function createPermissionService(
  permission: SystemPermission,
): PermissionService {
  // Android reports `blocked` only for a request, never for a check.
  let wasRequestBlocked = false;

  return {
    async checkPermission() {
      const status = PERMISSION_STATUSES[await permission.check()];
      return status === 'undetermined' && wasRequestBlocked ? 'denied' : status;
    },

    async requestPermission() {
      const systemStatus = await permission.request();
      wasRequestBlocked = systemStatus === 'blocked';
      return PERMISSION_STATUSES[systemStatus];
    },
  };
}
