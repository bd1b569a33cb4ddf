import { readFile } from 'node:fs/promises';

import { type ExportFile, exportFileSchema, instantOf, type Stamp } from '@rdt/core';

export type Records = Pick<ExportFile, 'dogs' | 'walks' | 'reactions'>;

async function readExport(path: string): Promise<ExportFile> {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(await readFile(path)));
  } catch (error) {
    const problem = error instanceof SyntaxError ? 'is not JSON' : 'cannot be read';
    throw new Error(`${path} ${problem}: ${(error as Error).message}`);
  }
  const { data, error } = exportFileSchema.safeParse(json);
  if (data) return data;
  const [issue] = error.issues;
  throw new Error(`${path} is not an export file: ${issue?.path.join('.')}: ${issue?.message}`);
}

function newestOfEach<Item extends { id: string; updatedAt: Stamp }>(items: Item[]): Item[] {
  const newest = new Map<string, Item>();
  for (const item of items) {
    const known = newest.get(item.id);
    if (!known || instantOf(item.updatedAt) > instantOf(known.updatedAt)) newest.set(item.id, item);
  }
  return [...newest.values()];
}

/** The records of several export files, as a restore would leave them. */
export async function readExports(paths: readonly string[]): Promise<Records> {
  const files: ExportFile[] = [];
  for (const path of paths) files.push(await readExport(path));
  const dogs = newestOfEach(files.flatMap((file) => file.dogs));
  const walks = newestOfEach(files.flatMap((file) => file.walks));
  const reactions = newestOfEach(files.flatMap((file) => file.reactions));

  const dogIds = new Set(dogs.map(({ id }) => id));
  const stray = [...walks, ...reactions].find(({ dogId }) => !dogIds.has(dogId));
  if (stray) throw new Error(`${stray.id} belongs to the dog ${stray.dogId}, which is in no file`);
  return { dogs, walks, reactions };
}
