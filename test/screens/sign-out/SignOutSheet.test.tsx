import {screen, userEvent} from '@testing-library/react-native';
import {DomainError} from '@domain/errors';
import {useDriverProfileStore} from '@/entities/driver/model/driverStore';
import {useOutboxStore} from '@/entities/message/model/outboxStore';
import {SignOutSheet} from '@/features/sign-out/ui/SignOutSheet';
import {useConnectionStore} from '@/shared/lib/connection';
import {buildUser} from '../../factories/models';
import {createSignedInServices} from '../../fakes/createSignedInServices';
import {renderScreen} from '../renderScreen';

function renderSignOut(user = buildUser()) {
  const services = createSignedInServices();
  renderScreen(SignOutSheet, {user, services});
  return services.firebase;
}

function renderForOnlineDriver(activeOrderId = null) {
  useDriverProfileStore.setState({data: {online: true, activeOrderId}});
  return renderSignOut(buildUser({role: 'driver'}));
}

function pressSignOut() {
  return userEvent.press(screen.getByRole('button', {name: 'Sign out'}));
}

it('signs a customer out without a connection', async () => {
  useConnectionStore.setState({isDeviceConnected: false});
  const {auth} = renderSignOut();

  await pressSignOut();

  expect(auth.signOut).toHaveBeenCalledTimes(1);
});

it('warns about unsent chat messages', () => {
  useOutboxStore.setState({
    messages: [{status: 'pending'}, {status: 'pending'}],
  });

  renderSignOut();

  expect(
    screen.getByText(/^2 chat messages haven’t been sent/),
  ).toBeOnTheScreen();
});

it('keeps a driver signed in when going offline fails', async () => {
  const {auth, callFunction} = renderForOnlineDriver();
  callFunction.mockRejectedValue(new DomainError('INTERNAL', 'Handler failed'));

  await pressSignOut();

  expect(screen.getByRole('alert')).toHaveTextContent(/went wrong/);
  expect(auth.signOut).not.toHaveBeenCalled();
});

it('blocks a driver with an active order', () => {
  renderForOnlineDriver('order-1');

  expect(screen.getByText(/your active order first/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Sign out'})).toBeNull();
});

it('blocks an online driver without a connection', () => {
  useConnectionStore.setState({isDeviceConnected: false});

  renderForOnlineDriver();

  expect(screen.getByText(/^We need a connection/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Sign out'})).toBeNull();
});
