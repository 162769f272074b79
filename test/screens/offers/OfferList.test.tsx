import {act, fireEvent, screen} from '@testing-library/react-native';
import {create} from 'zustand';
import {OfferList} from '@/features/offers/ui/OfferList';
import {buildDriverSummary, buildOffer} from '../../factories/models';
import {advanceTime, renderScreen} from '../renderScreen';

const CHEAP_OFFER = buildOffer({
  id: 'cheap',
  price: 20_000,
  etaMinutes: 9,
  driver: buildDriverSummary({name: 'Karim', ratingAvg: 0, ratingCount: 0}),
});
const FAST_OFFER = buildOffer({
  id: 'fast',
  price: 30_000,
  etaMinutes: 2,
  driver: buildDriverSummary({name: 'Salma', ratingAvg: 4.2}),
});
const TOP_RATED_OFFER = buildOffer({
  id: 'top',
  price: 25_000,
  etaMinutes: 6,
  driver: buildDriverSummary({name: 'Mahmoud', ratingAvg: 4.9}),
});

function renderList(initialOffers) {
  const useOffers = create(() => ({offers: initialOffers}));
  renderScreen(function LiveOfferList() {
    return <OfferList offers={useOffers().offers} />;
  });
  return offers => act(() => useOffers.setState({offers}));
}

function getDriverNames() {
  return screen
    .getAllByText(/^(Karim|Salma|Mahmoud)$/)
    .map(text => text.children.join(''));
}

it.each([
  ['Lowest price', ['Karim', 'Mahmoud', 'Salma']],
  ['Fastest', ['Salma', 'Mahmoud', 'Karim']],
  ['Top rated', ['Mahmoud', 'Salma', 'Karim']],
])('sorts by “%s”', (name, expectedNames) => {
  renderList([FAST_OFFER, CHEAP_OFFER, TOP_RATED_OFFER]);
  fireEvent.press(screen.getByRole('radio', {name}));
  expect(getDriverNames()).toEqual(expectedNames);
});

it('labels a driver without ratings as new', () => {
  renderList([CHEAP_OFFER]);
  expect(screen.getByText('New')).toBeOnTheScreen();
});

it('does not call a single offer the best price', () => {
  renderList([CHEAP_OFFER]);
  expect(screen.queryByText('Best price')).toBeNull();
});

it('does not reorder under a finger', () => {
  const emitOffers = renderList([FAST_OFFER]);
  fireEvent(screen.getByText('Salma'), 'touchStart');
  emitOffers([FAST_OFFER, CHEAP_OFFER]);
  expect(getDriverNames()).toEqual(['Salma']);
});

it('catches up after the finger lifts', () => {
  const emitOffers = renderList([FAST_OFFER]);
  fireEvent(screen.getByText('Salma'), 'touchStart');
  emitOffers([FAST_OFFER, CHEAP_OFFER]);
  fireEvent(screen.getByText('Salma'), 'touchEnd');
  advanceTime(600);
  expect(getDriverNames()).toEqual(['Karim', 'Salma']);
});
