import type {NavigatorScreenParams} from '@react-navigation/native';

export type DriverTabRoutes = {
  Requests: undefined;
  Active: undefined;
  Earnings: undefined;
  ProfileTab: undefined;
};

export type DriverRoutes = {
  DriverTabs: NavigatorScreenParams<DriverTabRoutes> | undefined;
  Quote: {orderId: string};
  DriverOrder: {orderId: string};
  ConfirmArrival: undefined;
  CollectCash: undefined;
  DriverCancel: undefined;
};
