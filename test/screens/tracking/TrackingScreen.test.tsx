import {fireEvent, screen} from '@testing-library/react-native';
import {TrackingScreen} from '@/features/tracking/ui/TrackingScreen';
import {
  buildAssignedOrder,
  buildDeliveredOrder,
  buildOrder,
  NOW_MS,
} from '../../factories/models';
import {
  advanceTime,
  emitOrders,
  getCurrentRoute,
  renderScreen,
} from '../renderScreen';

function renderTracking(overrides = {}) {
  renderScreen(TrackingScreen, {
    routeName: 'Tracking',
    params: {orderId: 'order-1'},
    orders: [buildAssignedOrder(overrides)],
    otherRoutes: ['Offers', 'Rate', 'OrderDetail'],
  });
  fireEvent(screen.getByText('Mahmoud Adel'), 'layout', {
    nativeEvent: {layout: {height: 360}},
  });
}

function emitLocation(overrides) {
  emitOrders(
    buildAssignedOrder({
      driverLocation: {
        lat: 30.055,
        lng: 31.215,
        heading: null,
        updatedAt: NOW_MS,
        ...overrides,
      },
    }),
  );
}

it.each([
  ['assigned', 'Cancel order · free'],
  ['driver_arriving', 'Cancel order · 10 EGP fee'],
  ['in_progress', 'Cancel through support'],
])('in %s the cancel button reads “%s”', (status, name) => {
  renderTracking({status});
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

it('shows the location as delayed after 60 s without an update', () => {
  renderTracking();
  advanceTime(60_000);
  expect(screen.getByText('Location delayed · 1 min')).toBeOnTheScreen();
});

it('shows a parked driver who keeps reporting as live', () => {
  renderTracking();
  advanceTime(120_000);
  emitLocation({updatedAt: NOW_MS + 115_000});
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

it('counts down the promised ETA', () => {
  renderTracking();
  advanceTime(120_000);
  expect(screen.getByLabelText('4 min')).toBeOnTheScreen();
});

it('says how late the driver is', () => {
  renderTracking();
  advanceTime(540_000);
  expect(screen.getByText('3 min late')).toBeOnTheScreen();
});

it('never calls a passenger delivered', () => {
  renderTracking({serviceType: 'ride'});
  expect(screen.queryByText('Delivered')).toBeNull();
});

it('fits the stops and the moving driver', () => {
  renderTracking();
  emitLocation({lat: 30.058});
  expect(screen.getByTestId('map').props.camera.points).toEqual([
    {lat: 30.0609, lng: 31.2197},
    {lat: 30.0444, lng: 31.2357},
    {lat: 30.058, lng: 31.215},
  ]);
});

it('stops following once the user pans', () => {
  renderTracking();
  fireEvent.press(screen.getByTestId('map-pan'));
  emitLocation({lat: 30.058});
  expect(screen.getByTestId('map').props.camera).toBeNull();
});

it('follows again after recentring', () => {
  renderTracking();
  fireEvent.press(screen.getByTestId('map-pan'));
  fireEvent.press(screen.getByRole('button', {name: 'Recentre the map'}));
  expect(screen.getByTestId('map').props.camera.kind).toBe('fit');
});

it.each([
  ['Rate', buildDeliveredOrder()],
  ['Offers', buildOrder({cancelledDriverIds: ['driver-1']})],
  ['OrderDetail', buildAssignedOrder({status: 'cancelled', isFinished: true})],
])('moves to %s when the assignment ends that way', (expectedRoute, order) => {
  renderTracking();
  emitOrders(order);
  expect(getCurrentRoute().name).toBe(expectedRoute);
});
