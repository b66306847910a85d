import http from 'node:http';
import { createApp } from './app.js';
import { settings } from './config.js';
import { connectDatabase, disconnectDatabase, startConfiguredDatabase } from './database/index.js';
import { startJobs } from './jobs.js';
import { atMost } from './lifetime.js';
import { listen, stopListening } from './listen.js';

const STOP_WAIT_MS = 1000;

/** Starts the database, the API and the schedules within a `runProgram`, and returns the address. */
export async function startServer({ keep, onStop }) {
  // The port comes first, so that a busy one is reported at once. Early requests wait for the app.
  const early = [];
  let handle = (...exchange) => early.push(exchange);
  const server = http.createServer((request, response) => handle(request, response));
  const { port, url } = await listen(server, settings);
  settings.port = port;

  const database = await keep(startConfiguredDatabase());
  onStop(() => atMost(STOP_WAIT_MS, disconnectDatabase()));
  await connectDatabase(database.url);

  handle = await createApp();
  for (const exchange of early.splice(0)) handle(...exchange);
  const stopJobs = await startJobs();
  onStop(() => atMost(STOP_WAIT_MS, Promise.all([stopListening(server), stopJobs()])));

  console.log(`Rentals is running at ${url}`);
  return url;
}
