import {act, fireEvent, screen} from '@testing-library/react-native';
import {DomainError} from '@domain/errors';
import {DAY_MS} from '@domain/limits';
import {RateScreen} from '@/features/rate/ui/RateScreen';
import {buildDeliveredOrder, NOW_MS} from '../../factories/models';
import {fillField, pressButton} from '../formActions';
import {getCurrentRoute, renderScreen} from '../renderScreen';

const COMMENT_LABEL = 'Add a comment (optional)';

function renderRate(orderOverrides = {}) {
  return renderScreen(RateScreen, {
    params: {orderId: 'order-1'},
    orders: [buildDeliveredOrder(orderOverrides)],
  });
}

async function incrementStars(stepCount: number) {
  for (let step = 0; step < stepCount; step++) {
    const slider = screen.getByRole('adjustable', {name: 'Your rating'});
    await act(async () =>
      fireEvent(slider, 'accessibilityAction', {
        nativeEvent: {actionName: 'increment'},
      }),
    );
  }
}

it('disables sending until a star is selected', () => {
  renderRate();

  expect(screen.getByRole('button', {name: 'Send rating'})).toBeDisabled();
});

it('shows the wallet and cash parts of the payment', () => {
  renderRate();

  expect(screen.getByLabelText('From your wallet: 150 EGP')).toBeOnTheScreen();
  expect(screen.getByLabelText('In cash: 100 EGP')).toBeOnTheScreen();
  expect(screen.getByLabelText('You paid: 250 EGP')).toBeOnTheScreen();
});

it('sends the stars and the comment, and then closes', async () => {
  const {callFunction} = renderRate();
  await incrementStars(4);
  await fillField(COMMENT_LABEL, ' On time ');

  await pressButton('Send rating');

  expect(callFunction).toHaveBeenCalledWith('submitRating', {
    orderId: 'order-1',
    stars: 4,
    comment: 'On time',
  });
  expect(getCurrentRoute()).toMatchObject({name: 'Previous'});
});

it('limits the accessibility increment to 5 stars', async () => {
  renderRate();

  await incrementStars(6);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    now: 5,
    text: 'Excellent',
  });
});

it('keeps the comment when the call fails', async () => {
  const {callFunction} = renderRate();
  callFunction.mockRejectedValue(
    new DomainError('INTERNAL', 'submitRating failed'),
  );
  await incrementStars(1);
  await fillField(COMMENT_LABEL, 'Late');

  await pressButton('Send rating');

  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Late');
});

it('closes on Skip without a call', async () => {
  const {callFunction} = renderRate();

  await pressButton('Skip');

  expect(getCurrentRoute()).toMatchObject({name: 'Previous'});
  expect(callFunction).not.toHaveBeenCalled();
});

it('asks before Skip discards a comment', async () => {
  renderRate();
  await fillField(COMMENT_LABEL, 'On time');

  await pressButton('Skip');

  expect(screen.getByRole('button', {name: 'Keep editing'})).toBeOnTheScreen();
});

it.each([
  [{ratingStars: 4}, 'You’ve already rated this order.'],
  [{finishedAt: NOW_MS - 8 * DAY_MS}, 'Orders can be rated for 7 days only.'],
])(
  'replaces the form with the reason for an order with %j',
  (overrides, expectedText) => {
    renderRate(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Send rating'})).toBeNull();
  },
);
