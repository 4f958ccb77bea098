import { parseCommand } from './parseCommand';
import { runCommand } from './runCommand';

async function main(): Promise<void> {
  const result = await runCommand(parseCommand(process.argv.slice(2)));
  console.log(JSON.stringify(result, null, 2));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
