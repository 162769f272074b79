import {formatAmountInput} from '@domain/input/amount';
import type {
  Order,
  OrderContacts,
  ParcelSize,
  PaymentMode,
  ServiceType,
} from '@domain/order';
import type {DraftStop} from './draftStops';

/** Holds the details of every service, so that a change of service loses no input. */
export interface RequestValues {
  serviceType: ServiceType;
  stops: DraftStop[];
  description: string;
  items: {name: string}[];
  goodsEstimate: string;
  parcelSize: ParcelSize;
  parcelPhotoUrl: string | null;
  passengerCount: number;
  paymentMode: PaymentMode;
  requestedWalletAmount: string;
}

/** An earlier order with the documents that are stored apart from it. */
export interface SourceOrder {
  order: Order;
  contacts: OrderContacts;
  parcelPhotoUrl: string | null;
}

function formatOptionalAmount(amount: number | null): string {
  return amount ? formatAmountInput(amount) : '';
}

export function createEmptyValues(
  serviceType: ServiceType,
  availableAmount: number,
): RequestValues {
  return {
    serviceType,
    stops: [{kind: 'pickup'}, {kind: 'dropoff'}],
    description: '',
    items: [{name: ''}],
    goodsEstimate: '',
    parcelSize: 'small',
    parcelPhotoUrl: null,
    passengerCount: 1,
    paymentMode: availableAmount > 0 ? 'wallet_full' : 'cash',
    requestedWalletAmount: '',
  };
}

export function createValuesFromOrder(
  {order, contacts, parcelPhotoUrl}: SourceOrder,
  availableAmount: number,
): RequestValues {
  const {serviceType} = order;
  const defaults = createEmptyValues(serviceType, availableAmount);
  const itemNames = order.stops.flatMap(stop => stop.items);

  return {
    serviceType,
    stops: order.stops.map(({seq, kind, lat, lng, address}) => {
      const contact = contacts.stops.find(candidate => candidate.seq === seq);
      return contact
        ? {
            kind,
            lat,
            lng,
            address,
            contactName: contact.contactName,
            contactPhone: contact.contactPhone,
            note: contact.note ?? '',
          }
        : {kind};
    }),
    description: serviceType === 'delivery' ? itemNames.join(', ') : '',
    items:
      serviceType === 'purchase'
        ? itemNames.map(name => ({name}))
        : defaults.items,
    goodsEstimate: formatOptionalAmount(order.goodsEstimate),
    parcelSize: order.parcelSize ?? defaults.parcelSize,
    parcelPhotoUrl,
    passengerCount: order.passengerCount ?? defaults.passengerCount,
    paymentMode: availableAmount > 0 ? order.paymentMode : 'cash',
    requestedWalletAmount: formatOptionalAmount(
      Math.min(order.requestedWalletAmount, availableAmount),
    ),
  };
}
