import {usePositionStore} from '@/entities/position/model/positionStore';
import {NewRequestScreen} from '@/features/new-request/ui/NewRequestScreen';
import {fillField, pressButton} from '../formActions';
import {renderScreen} from '../renderScreen';

beforeEach(() => usePositionStore.setState(usePositionStore.getInitialState()));

export function renderRequest(serviceType = 'delivery', options = {}) {
  return renderScreen(NewRequestScreen, {
    params: {serviceType},
    otherRoutes: ['Offers'],
    callFunction: jest.fn().mockResolvedValue({orderId: 'order-9'}),
    ...options,
  });
}

export async function selectPlace(
  buttonName: string | RegExp,
  placeName: string,
) {
  await pressButton(buttonName);
  await fillField('Search for a place', placeName);
  await pressButton(new RegExp(`^${placeName}`));
}

export async function addStop(buttonName: string | RegExp, placeName: string) {
  await selectPlace(buttonName, placeName);
  await pressButton('Save stop');
}

/** Renders a request from Cairo Tower to Tahrir Square. */
export async function renderRequestWithStops(
  serviceType = 'delivery',
  options = {},
) {
  const result = renderRequest(serviceType, options);
  await addStop(/Where from/, 'Cairo Tower');
  await addStop(/Where to/, 'Tahrir Square');
  return result;
}

/** Returns the input of the last call. */
export async function submitRequest(callFunction: jest.Mock) {
  await pressButton('Get offers');
  return callFunction.mock.lastCall[1];
}
