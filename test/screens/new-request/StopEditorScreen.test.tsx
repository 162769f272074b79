import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Coordinates} from '@domain/geo';
import {usePositionStore} from '@/entities/position/model/positionStore';
import {fillField, pressButton, selectOption} from '../formActions';
import {
  addStop,
  renderRequest,
  renderRequestWithStops,
  selectPlace,
  submitRequest,
} from './requestActions';

const CAIRO_TOWER = {lat: 30.0459, lng: 31.2243};
const ALEXANDRIA = {lat: 31.2, lng: 29.92};

function emitMapCenter(center: Coordinates) {
  const map = screen.getByTestId('map');
  return act(async () => fireEvent(map, 'centerChange', center));
}

function panMap(center: Coordinates) {
  fireEvent.press(screen.getByTestId('map-pan'));
  return emitMapCenter(center);
}

async function renderEditor() {
  renderRequest();
  await selectPlace(/Where from/, 'Tahrir Square');
}

describe('address', () => {
  it('follows the pin', async () => {
    await renderEditor();

    await panMap(CAIRO_TOWER);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      /^Near Cairo Tower/,
    );
  });

  it('keeps typed text when the pin moves', async () => {
    await renderEditor();
    await fillField('Address', '12 Brazil St');

    await panMap(CAIRO_TOWER);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('12 Brazil St');
  });

  it('ignores a map move that the user did not make', async () => {
    await renderEditor();

    await emitMapCenter(CAIRO_TOWER);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      /^Tahrir Square/,
    );
  });

  it('cannot be saved while the map is moving', async () => {
    await renderEditor();

    fireEvent.press(screen.getByTestId('map-pan'));

    expect(screen.getByRole('button', {name: 'Save stop'})).toBeDisabled();
  });

  it('is saved from where the map stopped', async () => {
    await renderEditor();
    await panMap(CAIRO_TOWER);

    await pressButton('Save stop');

    expect(screen.getByText(/^Near Cairo Tower/)).toBeOnTheScreen();
  });

  it('cannot be saved with the pin outside the map', async () => {
    await renderEditor();

    await panMap(ALEXANDRIA);

    expect(screen.getByText(/This spot is outside our map/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save stop'})).toBeDisabled();
  });

  it('is kept when Back closes a second search', async () => {
    await renderEditor();
    await pressButton('Search for a place');

    await pressButton('Back');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      /^Tahrir Square/,
    );
  });

  it('is listed under recent places once saved', async () => {
    await renderEditor();
    await fillField('Address', '12 Brazil St');
    await pressButton('Save stop');

    await pressButton(/Where to/);
    await pressButton('12 Brazil St');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('12 Brazil St');
  });
});

describe('my location', () => {
  it('requests the permission and selects the first position', async () => {
    usePositionStore.setState({permission: 'undetermined'});
    renderRequest();
    await pressButton(/Where from/);
    await pressButton(/My location/);

    await act(async () => usePositionStore.setState({position: CAIRO_TOWER}));

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      /^Near Cairo Tower/,
    );
  });

  it('replaces the address of the previously selected place', async () => {
    usePositionStore.setState({permission: 'granted', position: CAIRO_TOWER});
    await renderEditor();
    await fillField('Address', '12 Brazil St');
    await pressButton('Search for a place');

    await pressButton(/My location/);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(
      /^Near Cairo Tower/,
    );
  });

  it('does not select a position outside the map', async () => {
    usePositionStore.setState({permission: 'granted', position: ALEXANDRIA});
    renderRequest();
    await pressButton(/Where from/);

    await pressButton(/My location/);

    expect(screen.getByText('You’re outside our map.')).toBeOnTheScreen();
  });
});

describe('contact', () => {
  it('rejects an incomplete phone number', async () => {
    await renderEditor();
    await selectOption('Someone else');
    await fillField('Contact phone', '011 23');

    await pressButton('Save stop');

    expect(screen.getByText(/Enter a full phone number/)).toBeOnTheScreen();
  });

  it('normalizes a phone number typed in Arabic digits', async () => {
    await renderEditor();
    await selectOption('Someone else');
    await fillField('Contact name', 'Omar');
    await fillField('Contact phone', '٠١١٢٣٤٥٦٧٨٩');

    await pressButton('Save stop');

    expect(screen.getByText('Pickup · Omar · 011 2345 6789')).toBeOnTheScreen();
  });
});

describe('existing stop', () => {
  it('moves up', async () => {
    const {callFunction} = await renderRequestWithStops();
    await addStop('Add a stop: Drop-off', 'Ramses Square');
    await pressButton(/Ramses Square/);

    await pressButton('Move up');
    await pressButton('Save stop');

    expect((await submitRequest(callFunction)).stops[1].address).toMatch(
      /^Ramses Square/,
    );
  });

  it('reports a drop-off that becomes the first stop', async () => {
    await renderRequestWithStops();
    await pressButton(/Cairo Tower/);

    await selectOption('Drop-off');
    await pressButton('Save stop');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The first stop must be a pickup.',
    );
  });

  it('leaves an empty row when one of two stops is removed', async () => {
    await renderRequestWithStops();
    await pressButton(/Cairo Tower/);

    await pressButton('Remove stop');

    expect(screen.getByText('Where from?')).toBeOnTheScreen();
    expect(screen.queryByText(/Cairo Tower/)).toBeNull();
  });

  it('is unchanged after its edits are discarded', async () => {
    await renderRequestWithStops();
    await pressButton(/Cairo Tower/);
    await fillField('Address', '12 Brazil St');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByText(/Cairo Tower/)).toBeOnTheScreen();
  });
});
