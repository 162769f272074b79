import {DriverOrderScreen} from '@/features/earnings/ui/DriverOrderScreen';
import {buildDeliveredOrder} from '../../factories/models';
import {pressButton} from '../formActions';
import {renderDriverScreen} from '../renderDriverScreen';
import {getCurrentRoute} from '../renderScreen';

it.each([
  ['Chat', 'Chat'],
  ['Get help', 'NewTicket'],
])('leads from “%s” to the order’s %s route', async (label, name) => {
  const params = {orderId: 'order-1'};
  renderDriverScreen(DriverOrderScreen, {
    params,
    orders: [buildDeliveredOrder()],
    otherRoutes: [name],
  });

  await pressButton(label);

  expect(getCurrentRoute()).toMatchObject({name, params});
});
