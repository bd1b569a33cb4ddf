import { sql } from 'drizzle-orm';

// Every deadline uses the database's clock, which all instances share.
export const now = sql`now()`;

export const secondsFromNow = (seconds: number) => sql`now() + make_interval(secs => ${seconds})`;
