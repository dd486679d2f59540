// For a user who lost the authenticator and the recovery codes, and whom no admin can reset.
import { sequelize } from '../src/config/database.js';
import { closeQueues, openQueues, waitForPendingEnqueues } from '../src/queues/jobQueue.js';
import { urgentMailQueue } from '../src/queues/mailQueue.js';
import { resetTwoStep } from '../src/services/accounts/twoStep/twoStep.js';
import { findUserByEmail } from '../src/services/core/users/users.js';

const [email] = process.argv.slice(2);
if (!email) {
  console.error('Usage: npm run two-step:reset -- <email>');
  process.exit(1);
}

try {
  await openQueues([urgentMailQueue]);
  const user = await findUserByEmail(email);
  if (!user) {
    throw new Error('no user has this email');
  }
  await resetTwoStep(user);
  await waitForPendingEnqueues();
  console.log(`Disabled two-step sign-in for ${user.email}, and ended the user's sessions`);
} catch (error) {
  console.error(`Cannot reset two-step sign-in for "${email}": ${error.message}`);
  process.exitCode = 1;
} finally {
  await closeQueues();
  await sequelize.close();
}
