import {fireEvent, screen} from '@testing-library/react-native';
import {DomainError} from '@domain/errors';
import {AcceptOfferSheet} from '@/features/offers/ui/AcceptOfferSheet';
import {useConnectionStore} from '@/shared/lib/connection';
import {buildOffer, buildOrder} from '../../factories/models';
import {getCurrentRoute, renderScreen} from '../renderScreen';

function renderSheet({order = buildOrder(), ...options} = {}) {
  return renderScreen(AcceptOfferSheet, {
    params: {orderId: order.id, offer: buildOffer()},
    orders: [order],
    otherRoutes: ['TopUp'],
    ...options,
  });
}

it('shows the split before anything is held', () => {
  renderSheet();
  expect(
    screen.getByLabelText('Held from your wallet: 150 EGP'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Cash on delivery: 100 EGP')).toBeOnTheScreen();
});

it('announces the cancellation fee', () => {
  renderSheet();
  expect(screen.getByText(/After that the fee is 10 EGP/)).toBeOnTheScreen();
});

it('sends one call with the shown cash amount when Accept is tapped five times', () => {
  const {callFunction} = renderSheet({
    callFunction: jest.fn(() => new Promise(() => {})),
  });
  const button = screen.getByRole('button', {name: 'Accept for 250 EGP'});

  for (let tapCount = 0; tapCount < 5; tapCount++) {
    fireEvent.press(button);
  }

  expect(callFunction.mock.calls).toEqual([
    ['acceptOffer', {offerId: 'offer-1', expectedCashAmount: 10_000}],
  ]);
});

it.each([
  [{balance: 20_000, held: 0}, 5_000],
  [{balance: 24_800, held: 0}, 1_000],
  [{balance: -1_000, held: 0}, 26_000],
])(
  'with wallet %j and a full wallet payment, suggests a top-up of %i',
  (wallet, suggestedAmount) => {
    renderSheet({order: buildOrder({paymentMode: 'wallet_full'}), wallet});
    fireEvent.press(screen.getByRole('button', {name: 'Top up'}));
    expect(getCurrentRoute()).toMatchObject({
      name: 'TopUp',
      params: {suggestedAmount},
    });
  },
);

it('names the new cash amount when the split has changed', async () => {
  renderSheet({
    callFunction: jest
      .fn()
      .mockRejectedValue(
        new DomainError('PAYMENT_SPLIT_CHANGED', '', {cashAmount: 20_000}),
      ),
  });
  fireEvent.press(screen.getByRole('button', {name: 'Accept for 250 EGP'}));
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /the cash part is now 200 EGP/,
  );
});

it('disables Accept while offline', () => {
  useConnectionStore.setState({isDeviceConnected: false});
  renderSheet();
  expect(
    screen.getByRole('button', {name: 'Accept for 250 EGP'}),
  ).toBeDisabled();
});
