import { parseEnvironment } from './config';
import { createServer } from './createServer';
import { migrateDatabase } from './migrateDatabase';

async function main(): Promise<void> {
  const environment = parseEnvironment(process.env);
  await migrateDatabase(environment.DATABASE_URL);
  const server = await createServer({
    databaseUrl: environment.DATABASE_URL,
    trustedProxies: environment.TRUSTED_PROXIES,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  await server.listen({ host: environment.HOST, port: environment.PORT });
}

main().catch((error: NodeJS.ErrnoException) => {
  // A refused connection to a host with several addresses has a code but no message.
  console.error(`The log server did not start: ${error.message || error.code}`);
  process.exit(1);
});
