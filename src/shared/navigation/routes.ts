import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AccountRoutes, SignInRoutes} from './accountRoutes';
import type {AgentRoutes} from './agentRoutes';
import type {ConversationRoutes} from './conversationRoutes';
import type {CustomerRoutes} from './customerRoutes';
import type {DriverRoutes} from './driverRoutes';

export type AppRoutes = SignInRoutes &
  AccountRoutes &
  ConversationRoutes &
  CustomerRoutes &
  DriverRoutes &
  AgentRoutes;

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<
  AppRoutes,
  Name
>;
