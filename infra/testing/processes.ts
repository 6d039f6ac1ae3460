import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts a program and waits until it prints something that matches `ready`. */
export async function startProcess(program, args, options, ready) {
  const child = spawn(program, args, options);
  const closed = once(child, 'close');
  let output = '';
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        if (ready.test(output)) resolve();
      });
    }
    closed.then(() => reject(new Error(`${program} stopped early:\n${output}`)), reject);
  });
  return {
    output: () => output,
    /** Sends SIGTERM, and gives the exit code. */
    async stop() {
      child.kill();
      return (await closed)[0];
    },
  };
}
