import { parseEnvironment } from './config';

test('uses the default of an empty variable', () => {
  const DATABASE_URL = 'postgres://database.invalid/logs';
  expect(parseEnvironment({ DATABASE_URL, HOST: '', PORT: '', TRUSTED_PROXIES: '' })).toEqual({
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});
