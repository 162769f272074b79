import {createStore} from 'zustand';
import {persist} from 'zustand/middleware';
import {DEFAULT_POSITION} from '../../data/samplePlaces';
import type {DeviceState} from '../previewControls';

const INITIAL_STATE: DeviceState = {
  position: DEFAULT_POSITION,
  permissions: {
    location: 'undetermined',
    camera: 'undetermined',
    notifications: 'undetermined',
  },
  promptResult: 'granted',
  isAirplaneMode: false,
  isBackgroundLocationActive: false,
  notifications: [],
  externalAppLaunches: [],
};

export const deviceStore = createStore<DeviceState>()(
  persist(() => INITIAL_STATE, {name: 'preview-device'}),
);
