import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { setRoleByEmail } from './roles/setRoleByEmail.js';

const USAGE = 'Usage: node scripts/setManagerRole.js <grant|revoke> <email> --project <projectId>';
const ROLE_BY_ACTION = new Map([
  ['grant', 'manager'],
  ['revoke', 'player'],
]);

async function runCommand() {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const [action, email] = positionals;
  const role = ROLE_BY_ACTION.get(action);
  if (!role || positionals.length !== 2 || !values.project) {
    throw new Error(USAGE);
  }

  initializeApp({ projectId: values.project });
  const { displayName, complexCount } = await setRoleByEmail(email, role);
  console.log(`${displayName} (${email}) now has the role ${role}.`);
  if (role === 'player' && complexCount > 0) {
    console.log(`Complexes that stay listed with nobody to manage them: ${complexCount}.`);
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
