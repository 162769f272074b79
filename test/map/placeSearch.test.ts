import {
  findNearestPlace,
  searchPlaces,
} from '@/entities/place/model/placeSearch';

const TAHRIR = {lat: 30.0444, lng: 31.2357};
const DOKKI = {lat: 30.0381, lng: 31.2108};
const GIZA_ZOO = {lat: 30.0245, lng: 31.2135};
const ALEXANDRIA = {lat: 31.2, lng: 29.92};

describe('searchPlaces', () => {
  it.each([
    ['Zamalek', 'Zamalek'],
    ['  ZAMALEK, ', 'Zamalek'],
    ['zam', 'Zamalek'],
    ['الزمالك', 'Zamalek'],
    ['زمالك', 'Zamalek'],
    ['الزما', 'Zamalek'],
    ['الزَّمـالك', 'Zamalek'],
    ['zamalk', 'Zamalek'],
    ['zamlaek', 'Zamalek'],
    ['الزمالق', 'Zamalek'],
    ['zamalk club', 'Zamalek Sporting Club'],
    ['Maadi', 'Maadi'],
    ["Ma'adi", 'Maadi'],
    ['Ma’adi', 'Maadi'],
    ['El-Maadi', 'Maadi'],
    ['al maadi', 'Maadi'],
    ['elmaadi', 'Maadi'],
    ['المعادى', 'Maadi'],
    ['rehab', 'El Rehab'],
    ['امبابه', 'Imbaba'],
    ['حديقه الازهر', 'Al-Azhar Park'],
    ['مصر الجديده', 'Heliopolis'],
    ['Mohandeseen', 'Mohandessin'],
    ['Doqqi', 'Dokki'],
    ['kasr el nil', 'Qasr El Nil St'],
    ['cafe riche', 'Café Riche'],
    ['citystars', 'City Stars'],
    ['tower cairo', 'Cairo Tower'],
    ['tahrir sq', 'Tahrir Square'],
    ['ميدان عبدالمنعم رياض', 'Abdel Moneim Riad Square'],
    ['٢٦ يوليو', '26th of July St'],
    ['15 Brazil Street', 'Brazil St'],
    ['١٥ ش البرازيل', 'Brazil St'],
    ['مطار القاهرة الدولي', 'Cairo International Airport'],
  ])('ranks first for "%s" the place %s', (query, expectedName) => {
    expect(searchPlaces(query, TAHRIR)[0]?.name.en).toBe(expectedName);
  });

  it.each([
    [TAHRIR, 'Four Seasons Nile Plaza'],
    [GIZA_ZOO, 'Four Seasons First Residence'],
  ])(
    'ranks the nearest to %j first among equal matches',
    (origin, expectedName) => {
      expect(searchPlaces('four seasons', origin)[0].name.en).toBe(
        expectedName,
      );
    },
  );

  it('ranks a whole name above a nearer partial match', () => {
    expect(searchPlaces('Dokki', DOKKI)[0].id).toBe('dokki');
  });

  it('narrows a name by its district', () => {
    const results = searchPlaces('26 July Zamalek', TAHRIR);

    expect(results.map(place => place.district.en)).toEqual(['Zamalek']);
  });

  it.each(['m', 'ال'])('returns the first 20 matches for "%s"', query => {
    expect(searchPlaces(query, TAHRIR)).toHaveLength(20);
  });

  it.each([
    ['an empty query', ''],
    ['punctuation', ' ?!(* '],
    ['an unknown name', 'xwzvxw street'],
    ['an oversized query', 'xz'.repeat(50_000)],
  ])('returns nothing for %s', (_, query) => {
    expect(searchPlaces(query, TAHRIR)).toEqual([]);
  });
});

describe('findNearestPlace', () => {
  it('returns the nearest place', () => {
    expect(findNearestPlace({lat: 30.046, lng: 31.2245}).id).toBe(
      'cairo-tower',
    );
  });

  it('returns null far from every place', () => {
    expect(findNearestPlace(ALEXANDRIA)).toBeNull();
  });
});
