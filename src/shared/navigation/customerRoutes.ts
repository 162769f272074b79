import type {NavigatorScreenParams} from '@react-navigation/native';
import type {ServiceType} from '@domain/order';

export type CustomerTabRoutes = {
  Home: undefined;
  Orders: undefined;
  Wallet: undefined;
  SupportTab: undefined;
};

export type CustomerRoutes = {
  CustomerTabs: NavigatorScreenParams<CustomerTabRoutes> | undefined;
  /** `sourceOrderId` prefills the form from an earlier order. */
  NewRequest: {serviceType: ServiceType; sourceOrderId?: string};
  Offers: {orderId: string};
  AcceptOffer: {orderId: string; offerId: string};
  Tracking: {orderId: string};
  CancelOrder: {orderId: string};
  OrderDetail: {orderId: string};
  Rate: {orderId: string};
  TopUp: {suggestedAmount: number} | undefined;
};
