// npm runs `prepare` after every install in the checkout, and also to make the package: for
// `npm pack` and for an install from a git URL, which skips `prepack`. Only the package needs a build.
import { spawnSync } from 'node:child_process';

import { fromRoot } from './lib/commands.mjs';
import { isMakingPackage, undoCloneLink } from './lib/packing.mjs';

// Where there was a link to undo, npm runs this once more, to pack.
if (!undoCloneLink(process.env, fromRoot()) && isMakingPackage(process.env, fromRoot())) {
  const { status } = spawnSync(process.execPath, [fromRoot('scripts/run.mjs'), 'build', 'web'], {
    // Standard output is kept for the tarball's name, which scripts read.
    stdio: ['ignore', process.stderr, process.stderr],
  });
  process.exitCode = status ?? 1;
}
