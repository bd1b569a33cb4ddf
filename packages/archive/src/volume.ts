import JSZip from 'jszip';

import { csvHeader } from './csv';
import { encode, type Part, REACTION_COLUMNS, WALK_COLUMNS } from './parts';
import { addCompressed, joinBytes, type OnProgress, type Sink, streamZip } from './zip-writer';

const sizeOf = (files: Iterable<Uint8Array>) =>
  [...files].reduce((size, bytes) => size + bytes.length, 0);

/** One zip of an export, which can be restored by itself. `shared` goes into every one. */
export function startVolume(shared: ReadonlyMap<string, Uint8Array>) {
  const zip = new JSZip();
  const walkRows = [encode(csvHeader(WALK_COLUMNS))];
  const reactionRows = [encode(csvHeader(REACTION_COLUMNS))];
  let size = sizeOf([...shared.values(), ...walkRows, ...reactionRows]);
  let parts = 0;

  return {
    hasRoomFor: (part: Part, limit: number) =>
      parts === 0 || size + sizeOf(Object.values(part)) <= limit,

    async add(part: Part, onProgress: OnProgress) {
      size += sizeOf(Object.values(part));
      walkRows.push(part.walks);
      reactionRows.push(part.reactions);
      const name = `log-${String(++parts).padStart(3, '0')}.json`;
      await addCompressed(zip, name, part.json, onProgress);
    },

    async finish(sink: Sink, onProgress: OnProgress) {
      for (const [name, bytes] of shared) await addCompressed(zip, name, bytes);
      await addCompressed(zip, 'walks.csv', joinBytes(walkRows.splice(0)));
      await addCompressed(zip, 'reactions.csv', joinBytes(reactionRows.splice(0)), onProgress);
      await streamZip(zip, sink);
    },
  };
}
