import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { runProgram } from '../server/lifetime.js';
import { setUp } from './support/setUp.js';

await runProgram(async (program) => {
  await setUp();
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'rentals-demo-'));
  program.onStop(() => fs.rmSync(dataDir, { recursive: true, force: true, maxRetries: 5 }));
  // Set before the settings load: the demo must touch no real data and send no real mail.
  Object.assign(process.env, {
    DATA_DIR: dataDir,
    MONGO_URL: '',
    SMTP_URL: '',
    PUBLIC_URL: '',
    CHANNEL_ALLOW_HOSTS: '127.0.0.1',
  });
  const { startServer } = await import('../server/startServer.js');
  const { createDemoAccount } = await import('./demo/account.js');
  const { invoiceDepartures } = await import('./demo/invoices.js');
  const { startStandIn } = await import('./standIn/server.js');

  const site = await startStandIn();
  program.onStop(site.stop);
  const url = await startServer(program);
  console.log('Entering an invented season...');
  const { email, password, websiteUrl } = await createDemoAccount(url, site);
  await invoiceDepartures(email);
  console.log(`\nOpen ${url} and sign in:\n  Email     ${email}\n  Password  ${password}`);
  console.log(`Guests book on its website, ${websiteUrl}`);
  console.log(`To sell a stay on the stand-in channel, send it a message and tap Sync now:`);
  console.log(`  curl -d 'book X99 APT1 CHECK-IN CHECK-OUT 480.00' ${site.url}/messages`);
  console.log('Ctrl-C stops the demo and deletes its data.');
});
