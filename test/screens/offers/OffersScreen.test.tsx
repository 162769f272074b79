import {screen} from '@testing-library/react-native';
import {OffersScreen} from '@/features/offers/ui/OffersScreen';
import {useClockStore} from '@/shared/lib/serverClock';
import {buildAssignedOrder, buildOrder, NOW_MS} from '../../factories/models';
import {
  advanceTime,
  emitOrders,
  getCurrentRoute,
  renderScreen,
  resumeAppAfter,
} from '../renderScreen';

function renderOffers(order = buildOrder()) {
  renderScreen(OffersScreen, {
    routeName: 'Offers',
    params: {orderId: order.id},
    orders: [order],
    otherRoutes: ['Tracking'],
  });
}

it('counts down to the expiry', () => {
  renderOffers(buildOrder({expiresAt: NOW_MS + 465_000}));
  advanceTime(3_000);
  expect(screen.getByRole('timer')).toHaveTextContent('7:42 left');
});

it('shows the right countdown after the screen has slept', () => {
  renderOffers();
  resumeAppAfter(240_000);
  expect(screen.getByRole('timer')).toHaveTextContent('6:00 left');
});

it('shows the right countdown when the device clock is an hour ahead', () => {
  jest.setSystemTime(NOW_MS + 3_600_000);
  useClockStore.setState({offsetMs: -3_600_000});
  renderOffers();
  expect(screen.getByRole('timer')).toHaveTextContent('10:00 left');
});

it('offers to post again at the deadline, before the server has expired the order', () => {
  renderOffers(buildOrder({expiresAt: NOW_MS + 3_000}));
  advanceTime(3_000);
  expect(screen.getByRole('button', {name: 'Post again'})).toBeOnTheScreen();
});

it('explains a reopened request', () => {
  renderOffers(buildOrder({cancelledDriverIds: ['driver-1']}));
  expect(screen.getByText(/Your captain had to cancel/)).toBeOnTheScreen();
});

it('moves to Tracking when the order is assigned', () => {
  renderOffers();
  emitOrders(buildAssignedOrder());
  expect(getCurrentRoute().name).toBe('Tracking');
});
