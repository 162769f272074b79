import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {NewAccountScreen} from '@/features/new-account/ui/NewAccountScreen';
import {createSignedInServices} from '../../fakes/createSignedInServices';
import {renderScreen} from '../renderScreen';

async function renderDriverForm() {
  const {callFunction} = renderScreen(NewAccountScreen, {
    user: null,
    services: createSignedInServices(),
  });
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Karim Fathy');
  await userEvent.press(screen.getByRole('radio', {name: /Captain/}));
  return callFunction;
}

function submitForm() {
  return userEvent.press(screen.getByRole('button', {name: 'Create account'}));
}

it('requires a plate from a driver', async () => {
  const callFunction = await renderDriverForm();

  await submitForm();

  expect(screen.getByRole('alert')).toHaveTextContent('This is required.');
  expect(callFunction).not.toHaveBeenCalled();
});

it('ignores an invalid plate after the role changes to customer', async () => {
  const callFunction = await renderDriverForm();
  fireEvent.changeText(screen.getByLabelText('Plate number'), '1'.repeat(17));
  await userEvent.press(screen.getByRole('radio', {name: /Customer/}));

  await submitForm();

  expect(callFunction).toHaveBeenCalledWith('createAccount', {
    role: 'customer',
    name: 'Karim Fathy',
    language: 'en',
  });
});
