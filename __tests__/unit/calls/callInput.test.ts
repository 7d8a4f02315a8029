import { parseTypedDuration, parseTypedTime } from '@/domain/rules/callInput';

it.each([
  ['14:30', 14, 30],
  [' 14.30 Uhr', 14, 30],
  ['1430', 14, 30],
  ['930', 9, 30],
  ['9', 9, 0],
  ['2:30\u202FPM', 14, 30],
  ['12:05 a.m.', 0, 5],
  ['12 pm', 12, 0],
])('reads the time "%s"', (input, hours, minutes) => {
  expect(parseTypedTime(input)).toEqual({ hours, minutes });
});

it.each(['', '24:00', '14:60', '14:3', '13 pm', 'noon'])('refuses the time "%s"', (input) => {
  expect(parseTypedTime(input)).toBeNull();
});

it.each([
  ['', 0],
  ['5', 300],
  ['5 Minuten', 300],
  ['2,5', 150],
  ['2:14', 134],
  ['120', 7200],
  ['120:01', null],
  ['-5', null],
  ['1 h', null],
])('reads the duration "%s" as %s', (input, expectedSeconds) => {
  expect(parseTypedDuration(input)).toBe(expectedSeconds);
});
