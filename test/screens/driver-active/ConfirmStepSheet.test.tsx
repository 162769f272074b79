import {CollectCashSheet} from '@/features/driver-active/ui/CollectCashSheet';
import {ConfirmArrivalSheet} from '@/features/driver-active/ui/ConfirmArrivalSheet';
import {buildOrderAtStop} from '../../factories/driverModels';
import {buildAssignedOrder, buildDeliveredOrder} from '../../factories/models';
import {pressButton} from '../formActions';
import {renderDriverScreen} from '../renderDriverScreen';
import {advanceTime, emitOrders, getCurrentRoute} from '../renderScreen';

it('sends Arrived when the driver confirms the arrival', async () => {
  const {callFunction} = renderDriverScreen(ConfirmArrivalSheet, {
    orders: [buildAssignedOrder()],
  });
  advanceTime(1_000);

  await pressButton('Yes, I’m here');

  expect(callFunction).toHaveBeenCalledWith('advanceStatus', {
    orderId: 'order-1',
    expectedStatus: 'assigned',
    expectedStopSeq: 1,
  });
});

it('sends Delivered when the driver confirms the cash', async () => {
  const {callFunction} = renderDriverScreen(CollectCashSheet, {
    orders: [buildOrderAtStop(4)],
  });
  advanceTime(1_000);

  await pressButton('I’ve collected 100 EGP');

  expect(callFunction).toHaveBeenCalledWith('advanceStatus', {
    orderId: 'order-1',
    expectedStatus: 'in_progress',
    expectedStopSeq: 4,
  });
});

it('closes once its step is complete', () => {
  renderDriverScreen(CollectCashSheet, {orders: [buildOrderAtStop(4)]});

  emitOrders(buildDeliveredOrder());

  expect(getCurrentRoute()).toMatchObject({name: 'Previous'});
});
