import {
  formatDistance,
  formatEgp,
  formatFirstName,
  formatTime,
} from '@/shared/i18n/format';
import {i18n} from '@/shared/i18n/i18n';

beforeEach(() => i18n.changeLanguage('en'));

it.each([
  [0, '0 EGP'],
  [-0, '0 EGP'],
  [9_950, '99.50 EGP'],
  [125_050, '1,250.50 EGP'],
  [5_000_000, '50,000 EGP'],
  [-1_000, '−10 EGP'],
])('formats %d piastres as %s', (amount, expectedText) => {
  expect(formatEgp(amount)).toBe(expectedText);
});

it.each([
  [342, '340 m'],
  [998, '1 km'],
  [4_640, '4.6 km'],
])('formats %i metres as %s', (distanceMeters, expectedText) => {
  expect(formatDistance(distanceMeters)).toBe(expectedText);
});

it.each([
  ['Nour Samir', 'Nour'],
  ['Abdel Rahman Saad', 'Abdel Rahman'],
  ['عبد الله حسن', 'عبد الله'],
  ['', 'Deleted account'],
])('shortens the name “%s” to “%s”', (name, expectedText) => {
  expect(formatFirstName(name)).toBe(expectedText);
});

it('labels half past noon as afternoon in Arabic', async () => {
  await i18n.changeLanguage('ar');
  expect(formatTime(new Date(2027, 0, 14, 12, 30).getTime())).toBe('12:30 م');
});
