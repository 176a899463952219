import { parseArgs } from 'node:util';
import { startEnvironment } from './simulation/environment.js';
import { runSeed } from './simulation/runSeed.js';

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    count: { type: 'string', default: '1' },
    trace: { type: 'boolean', default: false },
  },
});

function readPositiveInteger(name) {
  if (!/^[1-9]\d*$/.test(options[name])) {
    console.error(`--${name} must be a positive integer, received ${options[name]}`);
    process.exit(1);
  }
  return Number(options[name]);
}

const firstSeed = readPositiveInteger('seed');
const seedCount = readPositiveInteger('count');
const failedSeeds = [];
let passedCount = 0;

const environment = await startEnvironment();
// Ending after the current seed lets the temporary database be dropped.
let isInterrupted = false;
process.on('SIGINT', () => {
  isInterrupted = true;
});
try {
  for (let seed = firstSeed; seed < firstSeed + seedCount && !isInterrupted; seed += 1) {
    const { violations, trace, writeCount } = await runSeed(environment, seed);
    if (options.trace) {
      console.info(trace.join('\n'));
    }
    console.info(`seed ${seed}: ${writeCount} writes, ${violations.length} violations`);
    violations.forEach(({ kind, message }) => console.info(`  ${kind}: ${message}`));
    if (violations.length > 0) {
      failedSeeds.push(seed);
    } else {
      passedCount += 1;
    }
  }
} finally {
  await environment.close();
}

console.info(`${passedCount} of ${seedCount} seeds passed`);
if (failedSeeds.length > 0) {
  console.info(`Failed seeds: ${failedSeeds.join(', ')}`);
  process.exitCode = 1;
}
