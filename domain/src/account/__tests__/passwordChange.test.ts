import { passwordChangeSchema } from '../passwordChange';

function listViolationCodes(newPassword, confirmation = newPassword) {
  const change = { currentPassword: 'current123', newPassword, confirmation };
  const issues = passwordChangeSchema.safeParse(change).error?.issues ?? [];
  return issues.map((issue) => issue.params.code);
}

test.each(['abcdefg1', '1234567ñ', ' pass word 1 '])('accepts %j', (password) => {
  expect(listViolationCodes(password)).toEqual([]);
});

test.each([
  ['seven characters', 'abcdef1'],
  ['no digit', 'abcdefgh'],
  ['no letter', '1234567!'],
  ['five characters in eight UTF-16 units', 'a1😀😀😀'],
])('refuses a password with %s', (_description, password) => {
  expect(listViolationCodes(password)).toEqual(['password_too_weak']);
});

test('refuses the current password', () => {
  expect(listViolationCodes('current123')).toEqual(['password_unchanged']);
});

test('refuses a confirmation that differs', () => {
  expect(listViolationCodes('abcdefg1', 'abcdefg2')).toEqual(['password_mismatch']);
});
