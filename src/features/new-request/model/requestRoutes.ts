import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {StopTarget} from './draftStops';

export type RequestRoutes = {
  RequestForm: undefined;
  StopEditor: StopTarget;
};

export type RequestScreenProps<Name extends keyof RequestRoutes> =
  NativeStackScreenProps<RequestRoutes, Name>;
