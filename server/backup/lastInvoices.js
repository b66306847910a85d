// Invoices issued after a backup are in guests' hands but not in the backup. Only the host knows how
// far the numbers got, so a restore asks, and has no default answer.
import readline from 'node:readline';
import { ownerAfterNumber } from '#engine/invoices/numbering.js';
import { Record } from '../models/Record.js';
import { write } from '../services/writePath.js';
import { SetupError } from '../setupError.js';

const UNCHANGED = 'unchanged';

async function lastNumberOf(account) {
  const query = { ownerId: account._id, recordType: 'invoices', createdAt: { $gt: '' } };
  const sort = { createdAt: -1, number: -1 };
  return (await Record.collection.findOne(query, { sort }))?.number;
}

/** Moves an account's counter past the answer. Gives back what is wrong with the answer, if anything. */
async function applyAnswer(account, typed, lastKnown) {
  const answer = typed.trim().toUpperCase();
  if ([UNCHANGED, lastKnown].some((same) => same?.toUpperCase() === answer)) return null;
  return write(account._id, (ledger) => {
    const { owner } = ledger.catalog;
    const counter = ownerAfterNumber(owner, answer);
    if (!counter) return `"${typed}" is not a whole invoice number, such as AP-2026-00012.`;
    if (Object.keys(counter).length === 0) return `The backup already goes beyond ${answer}.`;
    ledger.put('owner', { ...owner, ...counter });
    return null;
  });
}

/** `--last-invoice` values by email. With a single account, the email may be left out. */
function answersByEmail(accounts, given) {
  const answers = new Map();
  for (const value of given) {
    const at = value.lastIndexOf('=');
    const email = at < 0 && accounts.length === 1 ? accounts[0].email : value.slice(0, at);
    if (!accounts.some((account) => account.email === email.toLowerCase())) {
      const emails = accounts.map((account) => account.email).join(', ');
      throw new SetupError(`--last-invoice takes EMAIL=NUMBER. The backup's accounts: ${emails}`);
    }
    answers.set(email.toLowerCase(), value.slice(at + 1));
  }
  return answers;
}

async function askUntilAnswered(lines, account, lastKnown) {
  console.log(`\n${account.email}: the backup's last invoice is ${lastKnown ?? 'none'}.`);
  for (;;) {
    console.log(`Type the last invoice or credit note number issued since, or "${UNCHANGED}":`);
    const { value, done } = await lines.next();
    if (done) {
      throw new SetupError(
        'The restore cannot finish without that number. Run it again and type it, or add ' +
          `--last-invoice ${account.email}=NUMBER`,
      );
    }
    const problem = await applyAnswer(account, value, lastKnown);
    if (!problem) return;
    console.log(problem);
  }
}

export async function continueNumbering(accounts, given) {
  const answers = answersByEmail(accounts, given);
  let lines;
  for (const account of accounts) {
    const lastKnown = await lastNumberOf(account);
    if (answers.has(account.email)) {
      const problem = await applyAnswer(account, answers.get(account.email), lastKnown);
      if (problem) throw new SetupError(`${problem} Run the restore again with the right one.`);
    } else {
      lines ??= readline.createInterface({ input: process.stdin })[Symbol.asyncIterator]();
      await askUntilAnswered(lines, account, lastKnown);
    }
  }
}
