import {screen, userEvent} from '@testing-library/react-native';
import {useDriverProfileStore} from '@/entities/driver/model/driverStore';
import {ProfileScreen} from '@/features/profile/ui/ProfileScreen';
import {useConnectionStore} from '@/shared/lib/connection';
import {buildDriverSummary, buildUser} from '../../factories/models';
import {getCurrentRoute, renderScreen} from '../renderScreen';

function renderProfile(role) {
  renderScreen(ProfileScreen, {
    user: buildUser({role}),
    otherRoutes: ['Support'],
  });
}

it('shows a driver their vehicle, plate and rating', () => {
  useDriverProfileStore.setState({
    data: buildDriverSummary({plate: 'س ط ر 482'}),
  });

  renderProfile('driver');

  expect(screen.getByText('Motorbike')).toBeOnTheScreen();
  expect(screen.getByText('س ط ر 482')).toBeOnTheScreen();
  expect(screen.getByText('4.9')).toBeOnTheScreen();
  expect(screen.getByText('312 ratings')).toBeOnTheScreen();
});

it('leads a driver to Support', async () => {
  renderProfile('driver');

  await userEvent.press(screen.getByRole('button', {name: 'Support'}));

  expect(getCurrentRoute().name).toBe('Support');
});

it('disables the language switch while offline', () => {
  useConnectionStore.setState({isDeviceConnected: false});

  renderProfile('customer');

  expect(screen.getByRole('radio', {name: 'العربية'})).toBeDisabled();
});

it.each(['customer', 'agent'])('has no Support row for role=%s', role => {
  renderProfile(role);

  expect(screen.queryByRole('button', {name: 'Support'})).toBeNull();
});
