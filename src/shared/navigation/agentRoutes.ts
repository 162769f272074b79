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
};
