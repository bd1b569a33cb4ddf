import { perKind } from '@rdt/core';
import JSZip from 'jszip';

import { columnsOf, csvHeader, csvRows } from './csv';
import { partName } from './file-names';
import { encode, type Part, SHARED_OUT } from './parts';
import { addCompressed, joinBytes, type Sink, streamZip } from './zip-writer';

const sizeOf = (files: Iterable<Uint8Array>) =>
  [...files].reduce((size, bytes) => size + bytes.length, 0);

/** One zip of an export, which can be restored by itself. `shared` goes into every one. */
export function startVolume(shared: ReadonlyMap<string, Uint8Array>, limit: number) {
  const zip = new JSZip();
  const tables = perKind((kind) => [encode(csvHeader(columnsOf(kind)))]);
  let size = sizeOf([...shared.values(), ...Object.values(tables).flat()]);
  let isEmpty = true;

  return {
    /** Returns false if the zip has no room for the part. */
    async add({ number, records, json }: Part): Promise<boolean> {
      const rows = new Map(
        SHARED_OUT.map((kind) => [kind, encode(csvRows(columnsOf(kind), records[kind]))]),
      );
      size += sizeOf([json, ...rows.values()]);
      if (size > limit && !isEmpty) return false;
      isEmpty = false;
      for (const [kind, bytes] of rows) tables[kind].push(bytes);
      await addCompressed(zip, partName(number), json);
      return true;
    },

    async finish(sink: Sink) {
      for (const [name, bytes] of shared) await addCompressed(zip, name, bytes);
      for (const kind of SHARED_OUT) {
        await addCompressed(zip, `${kind}.csv`, joinBytes(tables[kind].splice(0)));
      }
      await streamZip(zip, sink);
    },
  };
}
