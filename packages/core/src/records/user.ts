import { z } from 'zod';

import { id, stamp } from './fields';

// zod's own patterns refuse r&d@example.com and international domains, or else let a list through.
const ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const LETTER = 'a-z\\u00c0-\\u1fff\\u3040-\\ud7ff';
const LABEL_END = `[${LETTER}0-9-]`;
const ADDRESS = new RegExp(
  `^${ATOM}(\\.${ATOM})*@([${LETTER}0-9]${LABEL_END}*\\.)+[${LETTER}]${LABEL_END}+$`,
);

/** An address in the one form that names an account: trimmed and in lower case. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .max(254)
  .pipe(z.email({ pattern: ADDRESS }));

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;

/** Six digits, also when pasted with spaces or a dash between them. */
export const codeSchema = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

/** The user as the sign-in service knows them. */
export const accountSchema = z.object({ id, email: emailSchema, createdAt: stamp });

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema });
export const verifyReplySchema = z.object({ token: z.string().min(1), user: accountSchema });

export type Account = z.output<typeof accountSchema>;
export type VerifyReply = z.output<typeof verifyReplySchema>;

export const DISTANCE_UNITS = ['metres', 'feet'] as const;
export type LengthUnit = (typeof DISTANCE_UNITS)[number];

/** The user as the phone knows them. Settings never leave the phone. */
export interface User extends Account {
  diagnosticsOptIn: boolean;
  locationEnabled: boolean;
  recordRoutes: boolean;
  activeDogId: string | null;
  distanceUnit: LengthUnit;
}
