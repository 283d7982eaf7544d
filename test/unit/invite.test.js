import { parseInviteCode } from '../../models/invite';

test.each([
  'ACEF3467',
  'acef-3467',
  ' ACEF 3467\n',
  'ACEF–3467',
  'ＡＣＥＦー３４６７',
])('reads %j as ACEF3467', text => {
  expect(parseInviteCode(text)).toBe('ACEF3467');
});

test.each(['', 'ACEF346', 'ACEF34677', 'ACEF346O', 'ACEF/346'])(
  'refuses %j',
  text => {
    expect(parseInviteCode(text)).toBeNull();
  },
);
