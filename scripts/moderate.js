import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import {
  disableAccount,
  enableAccount,
  listReports,
  removeMessage,
  resolveReport,
} from './moderation/moderationCommands.js';

const COMMANDS = new Map([
  ['list', { parameters: [], run: listReports }],
  ['resolve', { parameters: ['<reportId>'], run: resolveReport }],
  ['remove-message', { parameters: ['<matchId>', '<messageId>'], run: removeMessage }],
  ['disable', { parameters: ['<userId>'], run: disableAccount }],
  ['enable', { parameters: ['<userId>'], run: enableAccount }],
]);

const USAGE = [
  'Usage: node scripts/moderate.js <command> --project <projectId>',
  ...[...COMMANDS].map(([name, { parameters }]) => `  ${[name, ...parameters].join(' ')}`),
].join('\n');

try {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const [commandName, ...commandArguments] = positionals;
  const command = COMMANDS.get(commandName);
  if (!values.project || command?.parameters.length !== commandArguments.length) {
    throw new Error(USAGE);
  }
  initializeApp({ projectId: values.project });
  const result = await command.run(...commandArguments);
  // JSON keeps the control characters in users' text from reaching the terminal.
  console.log(result ? JSON.stringify(result, null, 2) : 'Done.');
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
