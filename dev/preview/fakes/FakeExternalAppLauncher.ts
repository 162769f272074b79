import type {Coordinates} from '@domain/geo';
import type {ExternalAppLauncher} from '@/shared/services/deviceServices';
import {GRANTED_PERMISSIONS, type ExternalAppLaunch} from '../previewControls';
import {deviceStore} from './deviceStore';

function recordLaunch(launch: ExternalAppLaunch): void {
  deviceStore.setState(({externalAppLaunches}) => ({
    externalAppLaunches: [...externalAppLaunches, launch],
  }));
}

export class FakeExternalAppLauncher implements ExternalAppLauncher {
  async openDialer(phone: string): Promise<void> {
    recordLaunch({app: 'dialer', phone});
  }

  async openDirections({lat, lng}: Coordinates): Promise<void> {
    recordLaunch({app: 'maps', destination: {lat, lng}});
  }

  /** Acts as a user who grants every permission in the system settings. */
  async openSettings(): Promise<void> {
    recordLaunch({app: 'settings'});
    deviceStore.setState({permissions: GRANTED_PERMISSIONS});
  }
}
