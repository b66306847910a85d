import fs from 'node:fs';
import path from 'node:path';
import { runProgram } from '../../server/lifetime.js';
import { projectRoot } from '../../server/paths.js';
import { chooseByArguments } from './choose.js';
import { installPackages } from './install.js';
import { run } from './run.js';

// npm runs a script from the project's root, and keeps the user's folder in INIT_CWD.
const asTyped = (argument) => path.resolve(process.env.INIT_CWD ?? '', argument);
const isFile = (argument) => fs.statSync(asTyped(argument), { throwIfNoEntry: false })?.isFile();

/**
 * Runs each `<kind>/<topic>.<kind>.js` in turn, or those that the command line names. Files on the
 * command line are passed on to them.
 */
export const runTopics = (kind) =>
  runProgram(async ({ stop }) => {
    process.exitCode = 1; // An interrupted run has not passed.
    const suffix = `.${kind}.js`;
    const files = fs.readdirSync(path.join(projectRoot, kind));
    const given = process.argv.slice(2);
    const topics = chooseByArguments(
      files.filter((file) => file.endsWith(suffix)).map((file) => path.basename(file, suffix)),
      given.filter((argument) => !isFile(argument)),
    );
    await installPackages();

    const failed = [];
    for (const topic of topics) {
      console.log(`\n===== ${topic} =====`);
      const command = [`${kind}/${topic}${suffix}`, ...given.filter(isFile).map(asTyped)];
      const { ok } = await run(process.execPath, command, { show: true });
      if (!ok) failed.push(topic);
    }
    for (const topic of failed) console.log(`FAILED: ${topic}`);
    console.log(`\n${topics.length - failed.length} passed, ${failed.length} failed`);
    process.exitCode = failed.length > 0 ? 1 : 0;
    await stop();
  });
