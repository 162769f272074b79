import type {
  LocationService,
  Position,
  Unsubscribe,
} from '@/shared/services/deviceServices';
import {deviceStore} from './deviceStore';
import {FakePermissionService} from './FakePermissionService';
import type {DeviceState} from '../previewControls';

function selectPosition({permissions, position}: DeviceState): Position | null {
  return permissions.location === 'granted' ? position : null;
}

export class FakeLocationService
  extends FakePermissionService
  implements LocationService
{
  constructor() {
    super('location');
  }

  watchPosition(
    onPosition: (position: Position) => void,
    onUnavailable: () => void,
  ): Unsubscribe {
    const emitPosition = (position: Position | null): void =>
      position ? onPosition(position) : onUnavailable();

    emitPosition(selectPosition(deviceStore.getState()));
    return deviceStore.subscribe((state, previousState) => {
      if (selectPosition(state) !== selectPosition(previousState)) {
        emitPosition(selectPosition(state));
      }
    });
  }

  async startBackgroundUpdates(): Promise<void> {
    deviceStore.setState({isBackgroundLocationActive: true});
  }

  async stopBackgroundUpdates(): Promise<void> {
    deviceStore.setState({isBackgroundLocationActive: false});
  }
}
