import { join, resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const wholeNumber = (min: number, max: number) => {
  const expected = `a whole number from ${min} to ${max}`;
  return z.coerce.number(expected).int(expected).min(min, expected).max(max, expected);
};
const oneOf = <const Choices extends [string, ...string[]]>(...choices: Choices) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(choices, `one of: ${choices.join(', ')}`));
const listOf = (entry: z.ZodType<string, string>) =>
  z
    .string()
    .transform((value) =>
      value
        .toLowerCase()
        .split(/[\s,;]+/)
        .filter(Boolean),
    )
    .pipe(z.array(entry));
const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const variables = z.object({
  PORT: wholeNumber(0, 65_535).default(4000).describe('The port to listen on (4000)'),
  HOST: z
    .string()
    .default('127.0.0.1')
    .describe('The address to listen on (127.0.0.1); 0.0.0.0 opens it to phones'),
  DATA_DIR: z
    .string()
    .default('data')
    .describe('The folder of the embedded database and the backups (./data)'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'a URL such as postgres://user:password@host:5432/database')
    .optional()
    .describe('A PostgreSQL server, in place of the embedded database'),
  DATABASE_POOL: wholeNumber(2, 500)
    .default(10)
    .describe('Connections to PostgreSQL from this server (10)'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'a URL such as smtps://user:password@host:465' })
    .optional()
    .describe('Your mail server; without one, sign-in codes are printed here'),
  MAIL_FROM: z
    .string()
    .includes('@', 'an email address')
    .default('Cloud Retail ERP <no-reply@localhost>')
    .describe('The sender of emails'),
  SIGN_UP: oneOf('open', 'invited')
    .default('open')
    .describe('Who may sign in: open to all, or only the invited (open)'),
  OWNER_EMAILS: listOf(z.email('email addresses, with commas between them'))
    .default([])
    .describe('Who may still sign up and create a business when SIGN_UP is invited'),
  TRUST_PROXY: listOf(
    z
      .string()
      .refine(
        (entry) => proxy.safeParse(entry).success,
        'addresses or ranges of proxies, such as loopback or 10.0.0.0/8',
      ),
  )
    .default(['loopback'])
    .describe("The proxies whose word on the client's address is taken (loopback)"),
  BACKUP_DAILY: oneOf('on', 'off')
    .default('on')
    .describe('Whether the server backs up every day (on)'),
  BACKUP_DIR: z.string().optional().describe('The folder of the backups (DATA_DIR/backups)'),
  BACKUP_KEEP_DAYS: wholeNumber(1, 3650)
    .default(14)
    .describe('The days for which a backup is kept (14)'),
  LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error', 'silent')
    .default('info')
    .describe('How much is logged; debug adds every call (info)'),
});

export const settingsHelp = Object.entries(variables.shape)
  .map(([name, { description }]) => `  ${name.padEnd(18)}${description}`)
  .join('\n');

/** Reads the environment, where a blank is as good as unset, and names every fault at once. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.keys(variables.shape).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const { data: env, error } = variables.safeParse(Object.fromEntries(given));
  if (error) {
    // Values are not repeated, since a URL may hold a password.
    const faults = error.issues.map(
      ({ path, message }) => `${String(path[0])} must be ${message}.`,
    );
    throw new OperatorError([...new Set(faults)].join('\n'));
  }
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    databasePool: env.DATABASE_POOL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    signUp: env.SIGN_UP,
    ownerEmails: env.OWNER_EMAILS,
    trustProxy: env.TRUST_PROXY,
    backupDaily: env.BACKUP_DAILY === 'on',
    backupDir: resolve(env.BACKUP_DIR ?? join(env.DATA_DIR, 'backups')),
    backupKeepDays: env.BACKUP_KEEP_DAYS,
    logLevel: env.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;

/** Where the data is. */
export type Storage = Pick<Settings, 'dataDir' | 'databaseUrl'>;
