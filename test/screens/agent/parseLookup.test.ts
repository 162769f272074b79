import {parseLookup} from '@/features/agent-lookup/model/useOrderLookup';

it.each([
  ['', {kind: 'latest'}],
  [' k7m 2qx', {kind: 'code', orderCode: 'K7M2QX'}],
  ['#K٧M٢QX', {kind: 'code', orderCode: 'K7M2QX'}],
  ['010 1234 5678', {kind: 'phone', phone: '+201012345678'}],
  ['+٢٠١٠١٢٣٤٥٦٧٨', {kind: 'phone', phone: '+201012345678'}],
  ['010123', {kind: 'incomplete'}],
  ['a/b/cd', {kind: 'incomplete'}],
])('reads “%s” as %j', (searchText, expectedLookup) => {
  expect(parseLookup(searchText)).toEqual(expectedLookup);
});
