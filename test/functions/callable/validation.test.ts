import type {CallableName} from '@domain/callables';
import {
  CALLABLE_NAMES,
  invokeHandler,
} from '../../../functions/src/callable/handlers';
import {expectRejection, setUpBackend} from '../support/assertions';
import {buildStops} from '../support/orders';
import {VALID_INPUTS} from './validInputs';

const backend = setUpBackend();
const [PICKUP_STOP, DROPOFF_STOP] = buildStops('pickup', 'dropoff');

const INVALID_FIELDS: [CallableName, string, object][] = [
  ['requestCode', 'phone', {phone: '+14155552671'}],
  ['verifyCode', 'code', {code: '12345'}],
  ['createAccount', 'role', {role: 'agent'}],
  ['createAccount', 'name', {name: 'x'.repeat(61)}],
  ['createAccount', 'plate', {role: 'driver', vehicleType: 'car'}],
  ['setDriverOnline', 'lat', {online: true, lng: 31}],
  ['updateDriverLocation', 'lat', {lat: 91}],
  ['setDriverApproval', 'approved', {approved: 'true'}],
  ['createOrder', 'stops', {stops: undefined}],
  ['createOrder', 'stops', {stops: null}],
  ['createOrder', 'stops', {stops: 'Tahrir'}],
  ['createOrder', 'stops', {stops: [null, null]}],
  [
    'createOrder',
    'stops',
    {stops: [...Array(6).fill(PICKUP_STOP), DROPOFF_STOP]},
  ],
  [
    'createOrder',
    'stops[1].lat',
    {stops: [PICKUP_STOP, {...DROPOFF_STOP, lat: '30'}]},
  ],
  [
    'createOrder',
    'parcelPhotoUrl',
    {parcelPhotoUrl: `data:image/jpeg;base64,${'A'.repeat(310_000)}`},
  ],
  ['createOffer', 'price', {price: 4_99}],
  ['createOffer', 'price', {price: 50_000_01}],
  ['createOffer', 'etaMinutes', {etaMinutes: 181}],
  ['withdrawOffer', 'offerId', {offerId: 'a/b/c'}],
  ['acceptOffer', 'expectedCashAmount', {expectedCashAmount: undefined}],
  ['advanceStatus', 'expectedStatus', {expectedStatus: 'delivered'}],
  ['submitRating', 'stars', {stars: 4.5}],
  ['cancelOrder', 'orderId', {orderId: '__name__'}],
  ['cancelOrder', 'expectedFee', {expectedFee: -1}],
  ['topUp', 'amount', {amount: '20000'}],
  ['topUp', 'amount', {amount: 9_99}],
  ['topUp', 'idempotencyKey', {idempotencyKey: ''}],
  ['agentRefund', 'amount', {amount: 10.5}],
  ['agentRefund', 'reason', {reason: '  '}],
  ['adjustWallet', 'amount', {amount: 0}],
  ['markCancellationReviewed', 'cancellationId', {cancellationId: {}}],
  ['markMessagesRead', 'orderId', {orderId: null}],
  ['createTicket', 'subject', {subject: 'x'.repeat(121)}],
  ['replyToTicket', 'text', {text: 'x'.repeat(2001)}],
  ['closeTicket', 'ticketId', {ticketId: ['a']}],
];

function expectInvalidArgument(
  name: CallableName,
  data: unknown,
  path: string,
) {
  const caller = {uid: 'customer-1', role: 'customer'} as const;
  return expectRejection(
    backend,
    'INVALID_ARGUMENT',
    () => invokeHandler(name, {...backend, caller}, data),
    {path},
  );
}

it.each(INVALID_FIELDS)(
  '%s names an invalid %s and writes nothing (case %#)',
  (name, path, fields) =>
    expectInvalidArgument(name, {...VALID_INPUTS[name], ...fields}, path),
);

it.each(CALLABLE_NAMES)('%s refuses input that is not an object', name =>
  expectInvalidArgument(name, 'text', ''),
);
