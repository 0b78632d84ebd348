import { markRefunded } from '../purchases/repository';
import { runCommand } from './run-command';

runCommand('npm run server:refund -- TRANSACTION_ID', async (database, transactionId) => {
  if (!(await markRefunded(database, transactionId)))
    throw new Error(`No purchase has transaction id ${transactionId}`);
  return `Marked ${transactionId} as refunded.`;
});
