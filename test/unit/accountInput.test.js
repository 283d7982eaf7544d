import {
  parseEmail,
  parseInvite,
  parseNewPassword,
  parseSignInCode,
} from '../../models/accountInput';

test.each([' Ana@Example.test ', 'ａｎａ＠ｅｘａｍｐｌｅ．ｔｅｓｔ'])(
  'reads the address %j',
  text => expect(parseEmail(text)).toEqual({ value: 'ana@example.test' }),
);

test.each(['', 'ana', 'ana@example', 'a b@example.test'])(
  'refuses the address %j',
  text => expect(parseEmail(text).error).toBe('backendErrors.invalidEmail'),
);

test.each(['012345', ' 012 345 ', '012-345', '０１２３４５', '०१२३४५'])(
  'reads the sign-in code %j',
  text => expect(parseSignInCode(text)).toEqual({ value: '012345' }),
);

test.each(['', '12345', '1234567', '12345a'])(
  'refuses the sign-in code %j',
  text => expect(parseSignInCode(text).error).toBe('signIn.codeFormat'),
);

test('a new password needs 8 characters and is kept as typed', () => {
  expect(parseNewPassword('1234567').error).toBe('signIn.passwordTooShort');
  expect(parseNewPassword(' 234567 ')).toEqual({ value: ' 234567 ' });
});

test.each(['acef 3467', 'Join HOME-2027 in Appliance Timer: enter ACEF-3467'])(
  'reads the invite %j',
  text => expect(parseInvite(text)).toEqual({ value: 'ACEF3467' }),
);

test('refuses an incomplete invite code', () => {
  expect(parseInvite('ACEF-346').error).toBe('invite.codeFormat');
});
