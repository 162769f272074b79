import {waitFor} from '@testing-library/react-native';
import {useLocationSharing} from '@/features/driver-location/model/useLocationSharing';
import {createFakeServices} from '../../fakes/createFakeServices';
import {renderDriverScreen} from '../renderDriverScreen';

function LocationSharing() {
  useLocationSharing();
  return null;
}

it('takes a driver with only the approximate location offline', async () => {
  const services = createFakeServices();
  services.locationService.checkPermission.mockImplementation(async accuracy =>
    accuracy === 'precise' ? 'undetermined' : 'granted',
  );

  const {callFunction} = renderDriverScreen(LocationSharing, {services});

  await waitFor(() =>
    expect(callFunction).toHaveBeenCalledWith('setDriverOnline', {
      online: false,
    }),
  );
});
