import { once } from 'node:events';
import { createServer } from 'node:net';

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
