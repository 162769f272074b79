import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '@/app/App';
import {buildUser} from '../factories/models';
import {
  createFakeServices,
  createFakeStorage,
} from '../fakes/createFakeServices';

/** Starts the app on a device with a saved session, before Firebase Auth has reported. */
function createSavedSession() {
  const services = createFakeServices(jest.fn(() => new Promise(() => {})));
  const onAuthStateChanged = jest.fn().mockReturnValue(() => {});
  services.firebase.auth = {onAuthStateChanged};
  services.storage = createFakeStorage({
    storedUserId: 'customer-1',
    'session:customer-1': JSON.stringify({
      state: {user: buildUser()},
      version: 1,
    }),
  });
  return {
    services,
    emitAuthUser: user =>
      act(async () => onAuthStateChanged.mock.lastCall[0](user)),
  };
}

beforeEach(() => jest.useFakeTimers());

it('opens the saved session while Firebase Auth is still waiting for the network', async () => {
  render(<App services={createSavedSession().services} />);

  expect(await screen.findByText('What do you need, Nour?')).toBeOnTheScreen();
});

it('removes the saved data when the session turns out to have ended', async () => {
  const {services, emitAuthUser} = createSavedSession();
  render(<App services={services} />);
  await screen.findByText('What do you need, Nour?');

  await emitAuthUser(null);

  expect(
    await screen.findByRole('button', {name: 'Send code'}),
  ).toBeOnTheScreen();
  expect(services.storage.values.size).toBe(0);
});

it('offers a way back after a crash', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const {services} = createSavedSession();
  services.connectivity.watchConnectivity.mockImplementationOnce(() => {
    throw new Error('watchConnectivity failed');
  });
  render(<App services={services} />);

  fireEvent.press(screen.getByRole('button', {name: 'Back to Bikam'}));

  expect(await screen.findByText('What do you need, Nour?')).toBeOnTheScreen();
});
