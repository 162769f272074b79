import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {EditProfileScreen} from '@/features/profile/ui/EditProfileScreen';
import {getCurrentRoute, renderScreen} from '../renderScreen';

function renderWithTypedName(name) {
  renderScreen(EditProfileScreen);
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
}

it.each([
  ['a blank name', '  ', 'This is required.'],
  ['a name of 61 characters', 'n'.repeat(61), 'Use 60 characters or fewer.'],
])('rejects %s', async (_description, name, message) => {
  renderWithTypedName(name);

  await userEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it('asks before it discards a typed name', async () => {
  renderWithTypedName('Salma Fathy');

  await userEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(screen.getByRole('button', {name: 'Discard'})).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Subject');
});
