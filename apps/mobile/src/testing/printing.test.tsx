import { once } from 'node:events';
import { createServer } from 'node:net';

import { app, go, pass, press, see, sellBread, settle, shows, startShift, type } from './app';
import { phone } from './phone';

const ASK_STATUS = '\x10\x04\x01';
const [READY, OUT_OF_PAPER] = [0x12, 0x1a];

/** A printer on a loopback socket. It answers a job with `status`, or stalls when that is unset. */
async function openPrinter() {
  const printer = { jobs: [], status: READY };
  const server = createServer((socket) => {
    let job = '';
    socket.on('data', (bytes) => {
      job += bytes.toString('latin1');
      if (!job.endsWith(ASK_STATUS)) return;
      printer.jobs.push(job);
      server.emit('job');
      if (printer.status) socket.write(Buffer.of(printer.status));
    });
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return Object.assign(printer, { server, port: server.address().port });
}

/** Presses a button, and holds the phone's clock until the socket has done its part. */
async function print(label, done = () => closing(phone.sockets.at(-1))) {
  await app.act(async () => {
    app.fireEvent.press(app.screen.getByLabelText(label));
    await jest.advanceTimersByTimeAsync(0);
    await done();
  });
  await settle();
}
const closing = (socket) => socket.closed || new Promise((closed) => socket.on('close', closed));

test('a receipt prints over a socket, and each failure of the printer ends in Share', async () => {
  const printer = await openPrinter();
  await startShift();
  await go('printers');
  await type('IP address', '127.0.0.1');
  await type('Port', String(printer.port));
  await print('Test print');
  // Code page 850 has é at 0x82 and è at 0x8a.
  expect(printer.jobs[0]).toContain('Caf\x82 cr\x8ame');

  await go('pos');
  await sellBread();
  await print('Print');
  expect(printer.jobs[1]).toMatch(/^\x1b@.*Sunrise Mini-Market.*Bread 400 g.*65\.00.*\x1dV/s);
  expect(printer.jobs[1]).not.toContain('COPY');
  expect(shows('Share it instead?')).toBe(false);

  printer.status = OUT_OF_PAPER;
  await print('Print');
  await see(/Check its paper/);
  await press('Cancel');

  printer.status = undefined;
  await print('Print', () => printer.jobs[3] ?? once(printer.server, 'job'));
  await pass(4700);
  expect(shows('Share it instead?')).toBe(false);
  await pass(300);
  await see('The printer did not answer within 5 seconds.');
  expect(phone.sockets.at(-1).destroyed).toBe(true);
  await press('Share as PDF');
  expect(phone.shared).toMatchObject([
    { mimeType: 'application/pdf', text: expect.stringContaining('Bread 400 g') },
  ]);
  expect([...phone.files.keys()]).toEqual([phone.shared[0].uri]);

  printer.server.close();
  const share = jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({});
  await print('Print');
  await see(/Can't reach the printer/);
  await press('Share as text');
  expect(share.mock.calls[0][0].message).toContain('Bread 400 g');
  await see('Change due');
});
