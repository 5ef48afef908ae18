import { createWriteStream, mkdirSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { execa } from 'execa';

import { exitCommand, registerCleanup } from './runCommand';

const LOG_DIRECTORY = '.cache/logs';

interface ServiceOptions {
  name: string;
  command: [file: string, ...args: string[]];
  env?: Record<string, string>;
  /** The service is ready when a line of its output matches. */
  readyPattern: RegExp;
  /** Matching lines also go to the terminal. The log file gets every line. */
  echoPattern?: RegExp;
}

/** Starts a long-running process that stops with the command, and whose exit ends the command. */
export function startService({
  name,
  command,
  env,
  readyPattern,
  echoPattern,
}: ServiceOptions): Promise<void> {
  const [file, ...args] = command;
  const logPath = `${LOG_DIRECTORY}/${name}.log`;
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logStream = createWriteStream(logPath);

  // Detached, so that Ctrl-C reaches it once, from here. A second signal aborts the emulators' export.
  const subprocess = execa(file, args, {
    env: { ...process.env, ...env },
    buffer: false,
    detached: true,
    preferLocal: true,
    reject: false,
    stdin: 'ignore',
  });
  let isStopping = false;
  registerCleanup(async () => {
    isStopping = true;
    subprocess.kill('SIGINT');
    await subprocess;
  });
  void subprocess.then(() => {
    if (isStopping) return;
    console.error(`${name} stopped unexpectedly. See ${logPath}.`);
    return exitCommand(1);
  });

  return new Promise((resolve) => {
    const handleLine = (line: string): void => {
      logStream.write(`${line}\n`);
      if (echoPattern?.test(line)) console.log(`[${name}] ${line}`);
      if (readyPattern.test(line)) resolve();
    };
    for (const output of [subprocess.stdout, subprocess.stderr]) {
      if (output) createInterface(output).on('line', handleLine);
    }
  });
}
