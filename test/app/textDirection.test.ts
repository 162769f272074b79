import {detectTextDirection} from '@/shared/lib/textDirection';

it.each([
  ['I’m at عمارة 5', 'ltr'],
  ['أنا جنب Metro Market', 'rtl'],
  ['👍 12 شارع التحرير', 'rtl'],
  ['+20 10 1234 5678', 'ltr'],
])('lays "%s" out %s', (text, expectedDirection) => {
  expect(detectTextDirection(text)).toBe(expectedDirection);
});
