import {screen} from '@testing-library/react-native';
import {DomainError} from '@domain/errors';
import {RequestsScreen} from '@/features/driver-requests/ui/RequestsScreen';
import {buildOffer, buildOrder, NOW_MS} from '../../factories/models';
import {pressButton} from '../formActions';
import {
  emitPosition,
  emitProfile,
  renderDriverScreen,
} from '../renderDriverScreen';
import {getCurrentRoute} from '../renderScreen';

const OFFLINE = {online: false};

it('leaves “Waiting for approval” when the driver is approved', async () => {
  renderDriverScreen(RequestsScreen, {profile: {...OFFLINE, approved: false}});
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();

  await emitProfile(OFFLINE);

  expect(screen.getByRole('switch', {name: 'Online'})).toBeEnabled();
});

it('leads a rejected driver to a ticket about the approval', async () => {
  renderDriverScreen(RequestsScreen, {
    profile: {...OFFLINE, approved: false, rejectedAt: NOW_MS},
    otherRoutes: ['NewTicket'],
  });

  await pressButton('Contact support');

  expect(getCurrentRoute()).toMatchObject({
    name: 'NewTicket',
    params: {topic: 'approval'},
  });
});

it.each([
  [
    'Location is needed to go online',
    {profile: OFFLINE, permission: 'denied' as const},
  ],
  ['Finding your location…', {profile: OFFLINE, position: null}],
  ['Finish your order to go offline', {profile: {activeOrderId: 'order-1'}}],
])('disables the toggle with the reason “%s”', (reason, options) => {
  renderDriverScreen(RequestsScreen, options);

  expect(screen.getByRole('switch', {name: 'Online'})).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

it('explains background location before it requests the permission', () => {
  const {services} = renderDriverScreen(RequestsScreen, {
    profile: OFFLINE,
    permission: 'undetermined',
  });

  expect(screen.getByText(/even with the screen off/)).toBeOnTheScreen();
  expect(services.locationService.requestPermission).not.toHaveBeenCalled();
});

it('requests the precise location', async () => {
  const {services} = renderDriverScreen(RequestsScreen, {
    profile: OFFLINE,
    permission: 'undetermined',
  });

  await pressButton('Allow location');

  expect(services.locationService.requestPermission).toHaveBeenCalledWith(
    'precise',
  );
});

it('stays offline and shows the cause when going online fails', async () => {
  const callFunction = jest
    .fn()
    .mockRejectedValue(new DomainError('TRANSACTION_ABORTED', 'aborted'));
  renderDriverScreen(RequestsScreen, {profile: OFFLINE, callFunction});

  await pressButton('Go online');

  expect(screen.getByRole('switch', {name: 'Online'})).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'We’re busy right now. Try again.',
  );
});

it('keeps the list while the fix is lost', async () => {
  renderDriverScreen(RequestsScreen, {requests: [buildOrder()]});

  await emitPosition(null);

  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  expect(screen.getByText('Tahrir Square')).toBeOnTheScreen();
});

it.each([
  ['other_offer_accepted', 'The customer chose another captain.'],
  ['order_cancelled', 'The customer cancelled the request.'],
  ['order_expired', 'The customer didn’t choose in time.'],
])('explains an offer closed with %s', (closeReason, expectedText) => {
  renderDriverScreen(RequestsScreen, {
    rejectedOffers: [buildOffer({closeReason, closedAt: NOW_MS})],
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('removes the notice of a rejected offer when it is dismissed', async () => {
  renderDriverScreen(RequestsScreen, {
    rejectedOffers: [
      buildOffer({closeReason: 'order_expired', closedAt: NOW_MS}),
    ],
  });

  await pressButton('Dismiss');

  expect(screen.queryByText('Your 250 EGP offer has closed')).toBeNull();
});
