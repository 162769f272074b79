import {screen, userEvent} from '@testing-library/react-native';
import {DomainError} from '@domain/errors';
import {useWalletHistoryStore} from '@/entities/wallet/model/walletStore';
import {DeleteAccountScreen} from '@/features/delete-account/ui/DeleteAccountScreen';
import {buildOrder} from '../../factories/models';
import {buildPendingTopUpTxn} from '../../factories/walletTxns';
import {createSignedInServices} from '../../fakes/createSignedInServices';
import {getCurrentRoute, renderScreen} from '../renderScreen';

function getButton(name) {
  return screen.getByRole('button', {name});
}

it('blocks deletion while an order is open', () => {
  renderScreen(DeleteAccountScreen, {orders: [buildOrder()]});

  expect(screen.getByText('You have an unfinished order')).toBeOnTheScreen();
  expect(getButton('Delete my account')).toBeDisabled();
});

it('blocks deletion while a top-up is pending', () => {
  useWalletHistoryStore.setState({items: [buildPendingTopUpTxn()]});

  renderScreen(DeleteAccountScreen);

  expect(screen.getByText('A top-up is still pending')).toBeOnTheScreen();
  expect(getButton('Delete my account')).toBeDisabled();
});

it('offers a support ticket about a remaining balance', async () => {
  renderScreen(DeleteAccountScreen, {otherRoutes: ['NewTicket']});

  await userEvent.press(getButton('Contact support'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'NewTicket',
    params: {topic: 'remaining_balance'},
  });
});

it('allows deletion of a wallet in debt, with no balance warning', () => {
  renderScreen(DeleteAccountScreen, {wallet: {balance: -1_000, held: 0}});

  expect(screen.queryByText(/You’ll lose/)).toBeNull();
  expect(getButton('Delete my account')).toBeEnabled();
});

it('stays signed in when the server refuses', async () => {
  const services = createSignedInServices(
    jest
      .fn()
      .mockRejectedValue(
        new DomainError('ACCOUNT_HAS_UNFINISHED_ORDER', 'Refused'),
      ),
  );
  renderScreen(DeleteAccountScreen, {services});
  await userEvent.press(getButton('Delete my account'));

  await userEvent.press(getButton('Delete for good'));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Finish or cancel your current order first.',
  );
  expect(services.firebase.auth.signOut).not.toHaveBeenCalled();
});
