import { startServer } from './startServer.js';
import { runProgram } from './lifetime.js';

await runProgram(startServer);
