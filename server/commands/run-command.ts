import { readConfig } from '../config';
import { connectDatabase, type Database, migrateDatabase } from '../database';
import { exitWithError } from '../errors';

/** Resolves to the line to print. */
type Command = (database: Database, argument: string) => Promise<string>;

async function executeCommand(command: Command, argument: string): Promise<string> {
  const { databaseUrl } = readConfig();
  await migrateDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl, exitWithError);
  return command(database, argument).finally(() => database.close());
}

/** Runs an operator command that takes exactly one command-line argument. */
export function runCommand(usage: string, command: Command): void {
  const [argument, ...extraArguments] = process.argv.slice(2);
  if (!argument || extraArguments.length > 0) exitWithError(`Usage: ${usage}`);
  executeCommand(command, argument).then(console.log, exitWithError);
}
