import {Linking, Platform} from 'react-native';
import type {ExternalAppLauncher} from '@/shared/services/deviceServices';

export const externalApps: ExternalAppLauncher = {
  openDialer: e164Phone => Linking.openURL(`tel:${e164Phone}`),
  openDirections: ({lat, lng}) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
        : `geo:0,0?q=${lat},${lng}`,
    ),
  openSettings: () => Linking.openSettings(),
};
