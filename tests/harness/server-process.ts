import { listening, runNode, scratchStorage } from '../../apps/server/src/testing/command';

/** The built `companion demo`, which starts quickly enough to be killed many times. */
export async function crashingServer() {
  const storage = await scratchStorage();
  const launch = () => listening(runNode('dist/companion.js', 'demo', '--port', '0', ...storage));
  let server = await launch();
  let ready = Promise.resolve();
  return {
    address: () => server.address,
    /** Kills the process and starts another on the same database. */
    crash() {
      ready = server.stop('SIGKILL').then(async () => {
        server = await launch();
      });
      return ready;
    },
    /** Sends again until the server answers. `onCut` hears of each attempt that a kill cut off. */
    async persist(send, onCut) {
      for (;;) {
        await ready;
        const used = server;
        try {
          return await send();
        } catch (error) {
          await ready;
          if (server === used) throw error;
          onCut();
        }
      }
    },
  };
}
