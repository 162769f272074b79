import {fireEvent, screen} from '@testing-library/react-native';
import {DomainError} from '@domain/errors';
import {QuoteScreen} from '@/features/driver-requests/ui/QuoteScreen';
import {buildPositionNorthOfPickup} from '../../factories/driverModels';
import {buildOffer, buildOrder} from '../../factories/models';
import {pressButton} from '../formActions';
import {renderDriverScreen} from '../renderDriverScreen';

const PURCHASE = buildOrder({serviceType: 'purchase', goodsEstimate: 18_000});

function renderQuote(options = {}) {
  return renderDriverScreen(QuoteScreen, {
    params: {orderId: 'order-1'},
    requests: [buildOrder()],
    ...options,
  });
}

function getPriceField() {
  return screen.getByLabelText('Your price in EGP');
}

it.each([
  ['5', 500],
  ['٩٩٫٥', 9_950],
  ['50,000', 5_000_000],
])('sends the price “%s” as %i piastres', async (text, price) => {
  const {callFunction} = renderQuote();
  fireEvent.changeText(getPriceField(), text);

  await pressButton(/^Offer/);

  expect(callFunction).toHaveBeenCalledWith(
    'createOffer',
    expect.objectContaining({orderId: 'order-1', price, etaMinutes: 3}),
  );
});

it.each([
  ['4.99', /5 EGP/],
  ['50001', /50,000 EGP/],
])(
  'rejects the price “%s” and names the limit',
  async (text, expectedError) => {
    const {callFunction} = renderQuote();
    fireEvent.changeText(getPriceField(), text);

    await pressButton(/offer/i);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(callFunction).not.toHaveBeenCalled();
  },
);

it('suggests an arrival time beyond the presets for a distant pickup', () => {
  renderQuote({position: buildPositionNorthOfPickup(4_500)});

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('15');
});

it('retries a failed offer with the same price and idempotency key', async () => {
  const callFunction = jest
    .fn()
    .mockRejectedValue(new DomainError('TRANSACTION_ABORTED', 'aborted'));
  renderQuote({callFunction});
  fireEvent.changeText(getPriceField(), '250');
  await pressButton('Offer 250 EGP');

  await pressButton('Offer 250 EGP');

  expect(callFunction).toHaveBeenNthCalledWith(
    2,
    ...callFunction.mock.calls[0],
  );
});

it.each([
  ['180', /includes the goods, about 180 EGP/],
  ['179', /less than the goods, about 180 EGP/],
])(
  'compares a purchase price of %s EGP with the goods estimate',
  (text, expectedNotice) => {
    renderQuote({requests: [PURCHASE]});

    fireEvent.changeText(getPriceField(), text);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  },
);

it('steps a purchase price up from the goods estimate', async () => {
  renderQuote({requests: [PURCHASE]});

  await pressButton('Increase');

  expect(getPriceField()).toHaveDisplayValue('185');
});

it.each([
  ['It has closed, or it’s more than 5 km from you.', {requests: []}],
  ['Go online first.', {requests: undefined, profile: {online: false}}],
  [
    'The customer cancelled the request.',
    {
      requests: [],
      rejectedOffers: [buildOffer({closeReason: 'order_cancelled'})],
    },
  ],
])('explains an unavailable request with “%s”', (expectedText, options) => {
  renderQuote(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
