import { isDeletionConfirmed } from './deleteAllData';

test.each(['DELETE', 'delete', ' Delete ', 'DELETE\u00a0', 'ＤＥＬＥＴＥ'])(
  'accepts %j as the confirmation',
  (typedText) => {
    expect(isDeletionConfirmed(typedText)).toBe(true);
  },
);

test.each(['', 'DELET', 'do not delete'])('rejects %j as the confirmation', (typedText) => {
  expect(isDeletionConfirmed(typedText)).toBe(false);
});
