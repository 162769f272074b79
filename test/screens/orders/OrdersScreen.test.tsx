import {fireEvent, screen} from '@testing-library/react-native';
import {DAY_MS} from '@domain/limits';
import {OrdersScreen} from '@/features/orders/ui/OrdersScreen';
import {buildDeliveredOrder, buildOrder, NOW_MS} from '../../factories/models';
import {getCurrentRoute, renderScreen} from '../renderScreen';

it('opens a new request from the empty state', () => {
  renderScreen(OrdersScreen, {otherRoutes: ['NewRequest']});

  fireEvent.press(screen.getByRole('button', {name: 'Make a request'}));

  expect(getCurrentRoute()).toMatchObject({name: 'NewRequest'});
});

it('has a section for active orders and one for past orders', () => {
  renderScreen(OrdersScreen, {
    orders: [buildOrder({id: 'order-2'}), buildDeliveredOrder()],
  });

  expect(screen.getByRole('heading', {name: 'Active'})).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Past'})).toBeOnTheScreen();
});

it.each([
  [/Delivered/, 'OrderDetail'],
  ['Rate Mahmoud', 'Rate'],
])('%s on a delivered order opens %s', (name, expectedRoute) => {
  renderScreen(OrdersScreen, {
    orders: [buildDeliveredOrder()],
    otherRoutes: [expectedRoute],
  });

  fireEvent.press(screen.getByRole('button', {name}));

  expect(getCurrentRoute()).toMatchObject({
    name: expectedRoute,
    params: {orderId: 'order-1'},
  });
});

it.each([
  ['is already rated', {ratingStars: 4}],
  ['was delivered 8 days ago', {finishedAt: NOW_MS - 8 * DAY_MS}],
])('has no Rate button for an order that %s', (_description, overrides) => {
  renderScreen(OrdersScreen, {orders: [buildDeliveredOrder(overrides)]});

  expect(screen.getByText('Delivered')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Rate Mahmoud'})).toBeNull();
});
