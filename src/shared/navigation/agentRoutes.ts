import type {NavigatorScreenParams} from '@react-navigation/native';

export type AgentTabRoutes = {
  TicketQueue: undefined;
  OrderLookup: undefined;
  Reviews: undefined;
  ProfileTab: undefined;
};

export type AgentRoutes = {
  AgentTabs: NavigatorScreenParams<AgentTabRoutes> | undefined;
  AgentOrder: {orderId: string};
  Transcript: {orderId: string};
  AgentCancel: {orderId: string};
  AgentRefund: {orderId: string};
  CustomerWallet: {customerId: string};
  AdjustWallet: {customerId: string};
  RejectDriver: {driverId: string};
};
