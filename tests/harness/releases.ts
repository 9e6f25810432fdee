import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';

const FOLDER = 'tests/releases';
const PORT = '{port}';

/** A device's stores are named after its server's address, whose port differs in each run. */
export function saveRelease(version, { database, device, url }) {
  const port = new RegExp(`(?<=127\\W0\\W0\\W1\\W)${new URL(url).port}`, 'g');
  mkdirSync(`${FOLDER}/${version}`);
  writeFileSync(`${FOLDER}/${version}/server.sqlite.gz`, gzipSync(database));
  writeFileSync(
    `${FOLDER}/${version}/device.json.gz`,
    gzipSync(JSON.stringify(device).replace(port, PORT)),
  );
}

/** What each released version left on a server and in a browser. */
export const RELEASES = readdirSync(FOLDER).map((version) => {
  const read = (name) => gunzipSync(readFileSync(`${FOLDER}/${version}/${name}.gz`));
  return {
    version,
    database: read('server.sqlite'),
    deviceAt: (url) => JSON.parse(String(read('device.json')).replaceAll(PORT, new URL(url).port)),
  };
});
