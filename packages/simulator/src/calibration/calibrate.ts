import { parseArgs } from 'node:util';

import { DIARIES, SCENARIOS } from './scenarios';
import { followDogs, ONE_LOOK_TRIALS, TARGETS } from './targets';
import { oneLook, percentOf, runTrial } from './trials';

const { values } = parseArgs({
  options: { dogs: { type: 'string', default: '500' }, seed: { type: 'string', default: '1' } },
});
const dogs = Number(values.dogs);
const seed = Number(values.seed);
if (!Number.isInteger(dogs) || dogs < 1 || !Number.isInteger(seed)) {
  console.error('Usage: npm run calibrate -- [--dogs 500] [--seed 1], both whole numbers');
  process.exit(1);
}

let seeds = 10_000 * seed;

const printRow = (cells: string[]) => console.log(`| ${cells.join(' | ')} |`);
const cellOf = (outcomes: boolean[]) => percentOf(outcomes).toFixed(1);

function printHead(title: string, labels: string[], columns: string[]) {
  console.log(`\n${title}, in percent of ${dogs} dogs:\n`);
  printRow([...labels, ...columns]);
  printRow([...labels.map(() => '---'), ...columns.map(() => '--:')]);
}

printHead('Each owner over weekly looks', ['Trial', 'Target'], Object.keys(DIARIES));
const fates = Object.values(DIARIES).map((diary) =>
  runTrial(dogs, seeds++, (random) => followDogs(random, diary)),
);
for (const { label, bound, percent, outcome } of TARGETS) {
  const cells = fates.map((ofDiary) => cellOf(ofDiary.map((fate) => fate[outcome])));
  printRow([label, `${bound} ${percent}`, ...cells]);
}

printHead('Patterns at one look', ['Scenario'], Object.keys(ONE_LOOK_TRIALS));
for (const [name, scenario] of Object.entries(SCENARIOS)) {
  const cells = Object.values(ONE_LOOK_TRIALS).map((trial) =>
    cellOf(runTrial(dogs, seeds++, (random) => oneLook(random, scenario, trial))),
  );
  printRow([name, ...cells]);
}
