import { z } from 'zod';

const DEVELOPMENT_SECRET = 'development-only-secret-never-used-in-production';

const count = (fallback: number) => z.coerce.number().int().min(1).max(1e9).default(fallback);
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `expected an address such as ${example}` }).optional();
const secret = z.string().min(32, 'expected at least 32 characters').optional();

const isNetwork = (entry: string) =>
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(entry).success;

const settingsSchema = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected an address such as postgres://user:password@host/name')
    .optional(),
  DATA_DIR: z.string().default('.data'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string().default('Reactive Dog Tracker <no-reply@localhost>'),
  AUTH_SECRET: secret,
  ADDRESS_KEY: secret,
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine((list) => list.every(isNetwork), 'expected IP addresses or ranges, such as 10.0.0.0/8')
    .optional(),
  API_URL: address(/^https?$/, 'https://sign-in.example.com'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  LIMIT_WINDOW_SECONDS: count(3600),
  LIMIT_CODES_PER_ADDRESS: count(20),
  LIMIT_CODES_PER_CLIENT: count(100),
  LIMIT_GUESSES_PER_ADDRESS: count(40),
  LIMIT_GUESSES_PER_CLIENT: count(200),
});

export type Config = ReturnType<typeof readConfig>;

/** The service's settings. A blank variable counts as unset, as it does in most `.env` files. */
export function readConfig(env: Record<string, string | undefined>) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new Error(`A setting is not valid.\n${z.prettifyError(parsed.error)}`);
  }
  const settings = parsed.data;

  const production = settings.NODE_ENV === 'production';
  const missing = (['SMTP_URL', 'AUTH_SECRET'] as const).filter((name) => !settings[name]);
  if (production && missing.length > 0) {
    throw new Error(`${missing.join(' and ')} must be set when NODE_ENV is production.`);
  }

  return {
    host: settings.HOST ?? (production ? '0.0.0.0' : 'localhost'),
    port: settings.PORT,
    databaseUrl: settings.DATABASE_URL,
    dataDir: settings.DATA_DIR,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    secret: settings.AUTH_SECRET ?? DEVELOPMENT_SECRET,
    addressKey: settings.ADDRESS_KEY,
    trustedProxies: settings.TRUST_PROXY,
    apiOrigin: settings.API_URL && new URL(settings.API_URL).origin,
    logLevel: settings.LOG_LEVEL,
    limits: {
      windowSeconds: settings.LIMIT_WINDOW_SECONDS,
      code: { address: settings.LIMIT_CODES_PER_ADDRESS, client: settings.LIMIT_CODES_PER_CLIENT },
      guess: {
        address: settings.LIMIT_GUESSES_PER_ADDRESS,
        client: settings.LIMIT_GUESSES_PER_CLIENT,
      },
    },
  };
}
