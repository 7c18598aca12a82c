import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import * as v from 'valibot';
import {handleSchema} from '../shared/users.js';
import {requireUserByHandle} from '../src/domain/common/users.js';
import {
  grantModeratorRole,
  reinstateUser,
  revokeModeratorRole,
} from '../src/domain/moderation/accounts.js';

const COMMANDS = {
  'grant-moderator': grantModeratorRole,
  'revoke-moderator': revokeModeratorRole,
  reinstate: reinstateUser,
};

const runCommand = async ([projectId, commandName, handle]) => {
  if (!Object.hasOwn(COMMANDS, commandName) || !handle) {
    throw new Error(
      `Usage: manageAccount.js <project-id> <${Object.keys(COMMANDS).join('|')}> <handle>`,
    );
  }
  const app = initializeApp({projectId});
  const context = {db: getFirestore(app), auth: getAuth(app)};
  const user = await requireUserByHandle(
    context,
    v.parse(handleSchema, handle),
  );
  await COMMANDS[commandName](context, user.id);
  process.stdout.write(`Applied ${commandName} to @${user.handle}\n`);
};

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
