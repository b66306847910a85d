// Usage: npm run phone [-- OPTIONS FOR expo start]
import { runProgram } from '../server/lifetime.js';
import { installPackages } from './support/install.js';
import { runExpo } from './support/run.js';

await runProgram(async (program) => {
  await installPackages();
  // Set before the settings load, and so ahead of a HOST in .env: a phone cannot reach loopback.
  process.env.HOST ||= '0.0.0.0';
  const { startServer } = await import('../server/startServer.js');
  const { port } = new URL(await startServer(program));

  console.log('Scan the QR code with a phone on this network. Expo Go must be installed on it.');
  const { ok } = await runExpo(['start', ...process.argv.slice(2)], {
    env: { EXPO_PUBLIC_API_PORT: port },
    show: true,
  });
  process.exitCode = ok ? 0 : 1;
  await program.stop();
});
