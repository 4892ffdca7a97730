import { runCommand } from './cli/commands';
import { explain } from './cli/explain';

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(explain(error) ?? error);
  process.exit(1);
}
