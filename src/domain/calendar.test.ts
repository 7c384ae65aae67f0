import { parseCalendarDate, toCalendarDate } from './calendar';
import { setTimeZone } from '../../tests/support/timeZone';

describe.each([
  ['UTC', 'Z'],
  ['Pacific/Kiritimati', '+14:00'],
  ['Asia/Kathmandu', '+05:45'],
  ['Pacific/Pago_Pago', '-11:00'],
])('in %s', (timeZone, offset) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(['00:00', '23:59'])('toCalendarDate returns the local day at %s', (time) => {
    expect(toCalendarDate(new Date(`2024-03-05T${time}${offset}`))).toBe('2024-03-05');
  });

  test('parseCalendarDate returns local midnight', () => {
    expect(parseCalendarDate('2024-02-29')).toEqual(new Date(`2024-02-29T00:00${offset}`));
  });
});

test('parseCalendarDate stays on a day that has no midnight', () => {
  setTimeZone('America/Santiago');

  expect(parseCalendarDate('2024-09-08')).toEqual(new Date('2024-09-08T01:00-03:00'));
});
