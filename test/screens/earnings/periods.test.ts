import {
  getElapsedWeekdayRanges,
  getMonthRange,
} from '@/features/earnings/model/periods';

/** A date-time without an offset is local time. */
function buildLocalRange(startDate, endDate) {
  return {
    startMs: Date.parse(`${startDate}T00:00`),
    endMs: Date.parse(`${endDate}T00:00`),
  };
}

it('starts a new week at midnight on Saturday', () => {
  const ranges = getElapsedWeekdayRanges(Date.parse('2027-01-16T00:00'));

  expect(ranges).toEqual([buildLocalRange('2027-01-16', '2027-01-17')]);
});

it('counts the last millisecond of Friday in the ending week', () => {
  const ranges = getElapsedWeekdayRanges(Date.parse('2027-01-15T23:59:59.999'));

  expect(ranges).toHaveLength(7);
  expect(ranges[0]).toEqual(buildLocalRange('2027-01-09', '2027-01-10'));
  expect(ranges[6]).toEqual(buildLocalRange('2027-01-15', '2027-01-16'));
});

it('continues a week across the end of a month', () => {
  const ranges = getElapsedWeekdayRanges(Date.parse('2027-02-01T09:00'));

  expect(ranges).toEqual([
    buildLocalRange('2027-01-30', '2027-01-31'),
    buildLocalRange('2027-01-31', '2027-02-01'),
    buildLocalRange('2027-02-01', '2027-02-02'),
  ]);
});

it.each([
  ['2027-01-31T23:59', '2027-01-01', '2027-02-01'],
  ['2027-02-01T00:00', '2027-02-01', '2027-03-01'],
  ['2027-12-15T12:00', '2027-12-01', '2028-01-01'],
])('puts %s in the month from %s to %s', (time, startDate, endDate) => {
  expect(getMonthRange(Date.parse(time))).toEqual(
    buildLocalRange(startDate, endDate),
  );
});
