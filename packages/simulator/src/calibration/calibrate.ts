import { parseArgs } from 'node:util';

import { SCENARIOS } from './scenarios';
import { clearChanges, falsePatterns, foundPatterns, type Trial } from './trials';

const { values } = parseArgs({
  options: { dogs: { type: 'string', default: '2000' }, seed: { type: 'string', default: '1' } },
});
const dogs = Number(values.dogs);
const seed = Number(values.seed);
if (!Number.isInteger(dogs) || dogs < 1 || !Number.isInteger(seed)) {
  console.error('Usage: npm run calibrate -- [--dogs 2000] [--seed 1], both whole numbers');
  process.exit(1);
}

const printRow = (cells: string[]) => console.log(`| ${cells.join(' | ')} |`);

function printTable(title: string, columns: Record<string, (trial: Trial) => number>) {
  console.log(`\n${title}, in percent of ${dogs} dogs:\n`);
  printRow(['Scenario', ...Object.keys(columns)]);
  printRow(['---', ...Object.keys(columns).map(() => '--:')]);
  Object.entries(SCENARIOS).forEach(([name, scenario], row) => {
    const shares = Object.values(columns).map((measure, column) =>
      measure({ scenario, dogs, seed: 10_000 * seed + 100 * row + column }),
    );
    printRow([name, ...shares.map((share) => (100 * share).toFixed(1))]);
  });
}

printTable('Patterns', {
  'False, 30': (trial) => falsePatterns(trial, 30),
  'False, 60': (trial) => falsePatterns(trial, 60),
  'False, 120': (trial) => falsePatterns(trial, 120),
  'Distance, 60': (trial) => foundPatterns(trial, 'distance', 60),
  'Time of day, 60': (trial) => foundPatterns(trial, 'timeOfDay', 60),
  'Stacking, 60': (trial) => foundPatterns(trial, 'stacking', 60),
  'Detail, 120': (trial) => foundPatterns(trial, 'detail', 120),
});

printTable('Clear change', {
  'Unchanged, 8, any card': (trial) => clearChanges(trial, 8, 0).anyCard,
  'Unchanged, 20, any card': (trial) => clearChanges(trial, 20, 0).anyCard,
  'Unchanged, 60, any card': (trial) => clearChanges(trial, 60, 0).anyCard,
  'Unchanged, 20, overall': (trial) => clearChanges(trial, 20, 0).overall,
  'Improved, 20, overall': (trial) => clearChanges(trial, 20, 2).overall,
});
