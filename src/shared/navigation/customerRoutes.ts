import type {NavigatorScreenParams} from '@react-navigation/native';
import type {Offer} from '@domain/offer';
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
  /** An offer's terms never change, so the sheet opens with them and listens only for its withdrawal. */
  AcceptOffer: {orderId: string; offer: Offer};
  Tracking: {orderId: string};
  CancelOrder: {orderId: string};
  OrderDetail: {orderId: string};
  Rate: {orderId: string};
  TopUp: {suggestedAmount: number} | undefined;
};
