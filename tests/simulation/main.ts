// Runs seeds on every core, or on --jobs of them. The last line of output is JSON.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { simulate } from './run';

const number = (fallback) => ({ type: 'string', default: String(fallback) });
const { values } = parseArgs({
  options: {
    seeds: number(200),
    from: number(1),
    jobs: number(availableParallelism()),
    job: { type: 'string' },
  },
});
const [seeds, from, jobs] = [values.seeds, values.from, values.jobs].map(Number);
if (![seeds, from, jobs].every(Number.isInteger) || seeds < 1 || jobs < 1) {
  console.error('--seeds, --from and --jobs take whole numbers.');
  process.exit(2);
}

if (values.job) {
  for (let seed = from + Number(values.job); seed < from + seeds; seed += jobs) {
    const result = await simulate(seed);
    await new Promise((sent) => process.send(result, sent));
  }
  process.disconnect();
} else {
  const total = { seeds: 0, sales: 0, faults: 0, violations: 0 };
  const kinds = {};
  function count({ seed, sales, faults, violation }) {
    total.seeds++;
    total.sales += sales;
    for (const [name, times] of Object.entries(faults)) {
      kinds[name] = (kinds[name] ?? 0) + times;
      total.faults += times;
    }
    if (!violation) return;
    total.violations++;
    console.log(`Seed ${seed}: ${violation.slice(0, 1500)}`);
  }
  await Promise.all(
    Array.from({ length: Math.min(jobs, seeds) }, (_, job) =>
      once(
        fork(process.argv[1], [...process.argv.slice(2), `--job=${job}`]).on('message', count),
        'close',
      ),
    ),
  );
  console.table(kinds);
  console.log(JSON.stringify(total));
  process.exitCode = total.violations > 0 || total.seeds < seeds ? 1 : 0;
}
