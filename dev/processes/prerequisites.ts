import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

const INSTALL_HINTS = {
  firebase: 'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
  java: 'Java is not on PATH. The Firestore emulator needs a JDK, version 17 or later.',
};

export function assertEmulatorToolsInstalled(): void {
  for (const [command, hint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(command, { nothrow: true })) throw new Error(hint);
  }
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, '127.0.0.1');
    try {
      await once(server, 'listening');
    } catch {
      throw new Error(`Port ${port} is in use. Stop the program that holds it, and try again.`);
    }
    await once(server.close(), 'close');
  }
}
