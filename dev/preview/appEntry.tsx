import './browserPatches';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {createRoot} from 'react-dom/client';
import {signInAsUser} from '../connectEmulators';
import {deviceStore} from './fakes/deviceStore';
import {PreviewApp} from './PreviewApp';
import {LAUNCH_PARAMETER, type LaunchOptions} from './previewControls';
import {previewServices} from './previewServices';

const {firebase, pushService, localNotifications} = previewServices;

async function applyLaunchOptions(): Promise<void> {
  const {userId, device = {}}: LaunchOptions = JSON.parse(
    new URLSearchParams(location.search).get(LAUNCH_PARAMETER) ?? '{}',
  );
  // A reload is an app restart: it keeps the current state and does not apply the options again.
  history.replaceState(null, '', location.pathname);
  deviceStore.setState(device);
  if (deviceStore.getState().isAirplaneMode) {
    await disableNetwork(firebase.firestore);
  }
  if (userId) {
    await signInAsUser(firebase.auth, userId);
  }
}

deviceStore.subscribe((state, previousState) => {
  if (state.permissions !== previousState.permissions) {
    // A permission changes outside the app, so AppState then reports a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }
  if (state.isAirplaneMode !== previousState.isAirplaneMode) {
    const switchNetwork = state.isAirplaneMode ? disableNetwork : enableNetwork;
    switchNetwork(firebase.firestore);
  }
});

window.previewControls = {
  auth: firebase.auth,
  deviceStore,
  emitPush: payload => pushService.emitPush(payload),
  pressNotification: notification =>
    localNotifications.pressNotification(notification),
};

await Promise.all([
  applyLaunchOptions(),
  ...[...document.fonts].map(font => font.load()),
]);
createRoot(document.getElementById('root') as HTMLElement).render(
  <PreviewApp />,
);
