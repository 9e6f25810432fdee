import { fail, ok, type Result } from '@companion/core';

import { toEscPos } from './esc-pos';
import { PRINT_TIMEOUT_MS, type Printer, type PrinterSettings } from './printer';

/** The part of Node's socket that react-native-tcp-socket shares. */
export interface Socket {
  readonly destroyed: boolean;
  on(event: 'data' | 'error' | 'close', listener: (value: unknown) => void): unknown;
  write(bytes: Uint8Array): unknown;
  destroy(): unknown;
}

export type Connect = (
  options: { host: string; port: number; connectTimeout: number },
  connected: () => void,
) => Socket;

/**
 * Android's library connects and closes on two threads. Attempts that never time out would hold
 * both, and closing a socket that is still queued behind them crashes the app.
 */
const CONNECT_TIMEOUT_MS = PRINT_TIMEOUT_MS - 1000;

/** DLE EOT 1 asks for the printer's status. Sent last, its answer shows that the whole job arrived. */
const ASK_STATUS = Uint8Array.of(0x10, 0x04, 0x01);
const OFFLINE_BIT = 0x08;

function send(connect: Connect, { host, port }: PrinterSettings, job: Uint8Array) {
  return new Promise<Result<void>>((resolve) => {
    const socket = connect({ host, port, connectTimeout: CONNECT_TIMEOUT_MS }, () => {
      // The library may report a connection after the deadline, and then throws on a write.
      if (socket.destroyed) return;
      socket.write(job);
      socket.write(ASK_STATUS);
    });
    function finish(problem?: string): void {
      clearTimeout(deadline);
      resolve(problem ? fail(problem) : ok(undefined));
      socket.destroy();
    }
    const deadline = setTimeout(
      () => finish('The printer did not answer within 5 seconds.'),
      PRINT_TIMEOUT_MS,
    );
    socket.on('data', (status) => {
      const offline = status instanceof Uint8Array && (status[0] ?? 0) & OFFLINE_BIT;
      finish(offline ? 'The printer is not ready. Check its paper and cover.' : undefined);
    });
    socket.on('error', () =>
      finish("Can't reach the printer. Check that it is on and on this network."),
    );
    socket.on('close', () => finish('The printer hung up before it confirmed the job.'));
  });
}

export const tcpPrinter = (connect: Connect, settings: PrinterSettings): Printer => ({
  async print(slip, { openDrawer } = {}) {
    if (!settings.host) return fail('No printer is set up. Add one under More, Printers.');
    const { bytes, misspelt } = toEscPos(slip, {
      columns: settings.columns,
      openDrawer: openDrawer && settings.kickDrawer,
    });
    const sent = await send(connect, settings, bytes);
    return sent.ok ? ok({ misspelt }) : sent;
  },
});
