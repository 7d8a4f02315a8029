import { createInviteLink, parseInviteCode } from '@/domain/rules/inviteCodes';

const CODE = '7K20-9QX1-4TBR';

it.each([
  CODE,
  '7k209qx14tbr',
  ' 7K20 9QX1 4TBR\n',
  '7K2O-9QXl-4TBR',
  '7K20–9QXI–4TBR',
  '\u200e7K20-9QX1-4TBR\u200f',
  createInviteLink(CODE),
  `Join with this invite code: ${CODE}\n\n${createInviteLink(CODE)}\n\nThe code works once.`,
])('reads %j', (input) => {
  expect(parseInviteCode(input)).toBe(CODE);
});

it.each(['', '7K20-9QX1', `${CODE}A`, '7K20-9QX1-4TB!', 'tresen://join/'])(
  'refuses %j',
  (input) => {
    expect(parseInviteCode(input)).toBeNull();
  },
);
