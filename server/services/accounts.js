import { randomUUID } from 'node:crypto';
import bcrypt from 'bcrypt';
import { z } from 'zod';

import { newOwner, parse, Refusal } from '#engine';
import { email } from '#engine/schemas/fields.js';
import { Account } from '../models/Account.js';
import { startSignIn } from './signIns.js';
import { read, write } from './writePath.js';

const credentialsSchema = z.object({ email, password: z.string().min(8).max(72) });

export async function signUp(input, device) {
  const credentials = parse(credentialsSchema, input);
  const id = randomUUID();
  const passwordHash = await bcrypt.hash(credentials.password, 10);
  await Account.create({ _id: id, email: credentials.email, passwordHash });
  const owner = await write(id, (ledger) => ledger.put('owner', newOwner({ id, ...credentials })));
  return { token: await startSignIn(id, device), owner };
}

export async function logIn(input, device) {
  const credentials = parse(credentialsSchema, input);
  const account = await Account.findOne({ email: credentials.email }).lean();
  if (!account || !(await bcrypt.compare(credentials.password, account.passwordHash))) {
    throw new Refusal('signInRequired');
  }
  return {
    token: await startSignIn(account._id, device),
    owner: (await read(account)).catalog.owner,
  };
}
