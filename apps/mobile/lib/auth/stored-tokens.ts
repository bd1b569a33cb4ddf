import { z } from 'zod';

import { readSecret, writeSecret } from './secrets';

/** A failed read rejects: it is never taken for a missing value. */
function storedValue<Schema extends z.ZodType>(key: string, schema: Schema) {
  return {
    async read(): Promise<z.output<Schema> | null> {
      const text = await readSecret(key);
      return text === null ? null : schema.parse(JSON.parse(text));
    },
    write: (value: z.output<Schema> | null) =>
      writeSecret(key, value === null ? null : JSON.stringify(schema.parse(value))),
  };
}

export const storedSession = storedValue(
  'session',
  z.object({ email: z.string(), token: z.string() }),
);

/** The token of an account that is erased on the phone but not yet on the server. */
export const owedDeletion = storedValue('owed-deletion', z.string());

/** The code that was last sent, until it is used or given up. */
export const awaitedCode = storedValue(
  'awaited-code',
  z.object({ email: z.string(), sentAt: z.number(), tries: z.number() }),
);
