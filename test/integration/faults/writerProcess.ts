// The child of killedProcess.test.ts. Arguments: the root directory, and the path of the backup to restore.
// It prints its recovered state, reads a JSON list of operations from stdin, and prints each one's name once done.
import { readFileSync } from 'node:fs';
import { json as readJson } from 'node:stream/consumers';

import { openDiskServices } from '../../fakes/openDiskServices';
import { runOperation } from './operations';
import { findProblems, recoverState } from './recoverState';

/** Resolves once the operating system has the line, so that a kill cannot lose it. */
function printLine(line: string) {
  return new Promise((resolve) => process.stdout.write(`${line}\n`, resolve));
}

async function runWriter(rootDirectory: string, backupPath: string) {
  const services = await openDiskServices(rootDirectory);
  const backupBytes = readFileSync(backupPath);
  await printLine(JSON.stringify({ state: await recoverState(services), problems: await findProblems(services) }));
  for (const operationName of await readJson(process.stdin)) {
    await runOperation(services, operationName, backupBytes);
    await printLine(operationName);
  }
}

void runWriter(process.argv[2], process.argv[3]);
