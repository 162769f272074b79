import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {DomainError} from '@domain/errors';
import {SignInScreen} from '@/features/sign-in/ui/SignInScreen';
import {getCurrentRoute, renderScreen} from '../renderScreen';

function renderSignIn() {
  const callFunction = jest.fn().mockResolvedValue({resendAfterSeconds: 60});
  renderScreen(SignInScreen, {user: null, otherRoutes: ['Code'], callFunction});
  return callFunction;
}

async function submitPhone(text) {
  fireEvent.changeText(screen.getByLabelText('Mobile number'), text);
  await userEvent.press(screen.getByRole('button', {name: 'Send code'}));
}

it.each([
  '01012345678',
  '1012345678',
  '010-1234-5678',
  '+20 10 1234 5678',
  '00201012345678',
  '٠١٠١٢٣٤٥٦٧٨',
])('requests a code for %s', async text => {
  const callFunction = renderSignIn();

  await submitPhone(text);

  expect(callFunction).toHaveBeenCalledWith('requestCode', {
    phone: '+201012345678',
    language: 'en',
  });
});

it.each(['010 1234', '02 2345 6789', '+44 7911 123456'])(
  'rejects %s, which is not an Egyptian mobile number',
  async text => {
    const callFunction = renderSignIn();

    await submitPhone(text);

    expect(screen.getByRole('alert')).toHaveTextContent(/Egyptian mobile/);
    expect(callFunction).not.toHaveBeenCalled();
  },
);

it('lets a rate-limited number enter its last code', async () => {
  renderSignIn().mockRejectedValue(
    new DomainError('CODE_RATE_LIMITED', 'Rate limited', {
      retryAfterSeconds: 600,
    }),
  );
  await submitPhone('01012345678');

  await userEvent.press(
    screen.getByRole('button', {name: 'I already have a code'}),
  );

  expect(getCurrentRoute()).toMatchObject({
    name: 'Code',
    params: {phone: '+201012345678'},
  });
});

it('switches the language and keeps the number', async () => {
  renderSignIn();
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '010 12');

  await userEvent.press(screen.getByRole('button', {name: 'العربية'}));

  expect(screen.getByLabelText('رقم الموبايل')).toHaveDisplayValue('010 12');
});
