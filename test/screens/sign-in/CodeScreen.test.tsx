import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {DomainError} from '@domain/errors';
import {signInWithToken} from '@/entities/session/api/authApi';
import {CodeScreen} from '@/features/sign-in/ui/CodeScreen';
import {NOW_MS} from '../../factories/models';
import {advanceTime, renderScreen, resumeAppAfter} from '../renderScreen';

jest.mock('@/entities/session/api/authApi', () => ({
  signInWithToken: jest.fn().mockResolvedValue(null),
}));

const PHONE = '+201012345678';

function renderCodeScreen() {
  const callFunction = jest.fn().mockResolvedValue({token: 'custom-token'});
  jest.mocked(signInWithToken).mockClear();
  renderScreen(CodeScreen, {
    user: null,
    params: {phone: PHONE, resendAllowedAt: NOW_MS + 60_000},
    callFunction,
  });
  return callFunction;
}

async function changeCode(text) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Sign-in code'), text),
  );
}

it.each([
  '482913',
  '٤٨٢٩١٣',
  '482 913',
  'Your Bikam code is 482913. Do not share it with anyone.',
])('submits "%s" without a press', async text => {
  const callFunction = renderCodeScreen();

  await changeCode(text);

  expect(callFunction.mock.calls).toEqual([
    ['verifyCode', {phone: PHONE, code: '482913'}],
  ]);
});

it('replaces typed digits with a pasted code', async () => {
  renderCodeScreen();
  await changeCode('48');

  await changeCode('48482913');

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('482913');
});

it.each([
  ['CODE_INCORRECT', 'That code isn’t right. Tries left: 4.'],
  ['CODE_EXPIRED', 'That code has expired. Ask for a new one.'],
  ['CODE_LOCKED', 'Too many wrong tries. Ask for a new code.'],
] as const)(
  'explains %s and does not resubmit that code',
  async (errorCode, message) => {
    renderCodeScreen().mockRejectedValue(
      new DomainError(errorCode, 'Rejected', {remainingAttemptCount: 4}),
    );

    await changeCode('482913');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
  },
);

it('retries a failed sign-in without verifying the used code again', async () => {
  const callFunction = renderCodeScreen();
  jest
    .mocked(signInWithToken)
    .mockResolvedValueOnce(new DomainError('NETWORK_UNAVAILABLE', 'Timeout'));
  await changeCode('482913');

  await userEvent.press(screen.getByRole('button', {name: 'Continue'}));

  expect(signInWithToken).toHaveBeenCalledTimes(2);
  expect(callFunction).toHaveBeenCalledTimes(1);
});

it('keeps the resend countdown right after the app was in the background', () => {
  renderCodeScreen();

  resumeAppAfter(45_000);

  expect(
    screen.getByText('You can ask for a new code in 0:15'),
  ).toBeOnTheScreen();
});

it('clears the field and restarts the countdown after a resend', async () => {
  renderCodeScreen().mockResolvedValue({resendAfterSeconds: 60});
  await changeCode('482');
  advanceTime(60_000);

  await userEvent.press(screen.getByRole('button', {name: 'Send a new code'}));

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  expect(
    screen.getByText('You can ask for a new code in 1:00'),
  ).toBeOnTheScreen();
});
