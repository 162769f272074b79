import {fireEvent, screen} from '@testing-library/react-native';
import {usePositionStore} from '@/entities/position/model/positionStore';
import {HomeScreen} from '@/features/home/ui/HomeScreen';
import {buildAssignedOrder, buildOrder} from '../../factories/models';
import {getCurrentRoute, renderScreen} from '../renderScreen';

const otherRoutes = [
  'NewRequest',
  'Profile',
  'CustomerTabs',
  'Offers',
  'Tracking',
];

beforeEach(() => usePositionStore.setState(usePositionStore.getInitialState()));

it.each([
  ['Buy for me', {name: 'NewRequest', params: {serviceType: 'purchase'}}],
  ['Profile', {name: 'Profile'}],
  [
    'Wallet balance 200 EGP',
    {name: 'CustomerTabs', params: {screen: 'Wallet'}},
  ],
])('"%s" opens %j', (name, expectedRoute) => {
  renderScreen(HomeScreen, {otherRoutes});

  fireEvent.press(screen.getByRole('button', {name}));

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

it.each([
  ['Offers', buildOrder()],
  ['Tracking', buildAssignedOrder()],
])('resumes an unfinished order on %s', (expectedRoute, order) => {
  renderScreen(HomeScreen, {otherRoutes, orders: [order]});

  fireEvent.press(screen.getByRole('button', {name: /To Tahrir Square/}));

  expect(getCurrentRoute()).toMatchObject({
    name: expectedRoute,
    params: {orderId: 'order-1'},
  });
});

it('has a card for each of five unfinished orders', () => {
  renderScreen(HomeScreen, {
    orders: ['a', 'b', 'c', 'd', 'e'].map(id => buildOrder({id})),
  });

  expect(screen.getAllByText('To Tahrir Square')).toHaveLength(5);
});

it.each([
  [{permission: 'undetermined'}, /Share your location/],
  [{permission: 'denied'}, /Location is off/],
  [{permission: 'granted', isUnavailable: true}, /We can’t find you/],
  [
    {permission: 'granted', position: {lat: 31.2, lng: 29.92}},
    /outside our map/,
  ],
] as const)('explains the location state %j', (state, expectedText) => {
  usePositionStore.setState(state);

  renderScreen(HomeScreen);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens the system settings when location is denied', () => {
  usePositionStore.setState({permission: 'denied'});
  const {services} = renderScreen(HomeScreen);

  fireEvent.press(screen.getByRole('button', {name: 'Settings'}));

  expect(services.externalApps.openSettings).toHaveBeenCalledTimes(1);
});
