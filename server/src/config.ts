import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { z } from 'zod';
import { OperatorError } from './operatorError';

export type Environment = Record<string, string | undefined>;

const ENV_FILE = '.env';

const splitList = (text: string): string[] =>
  text.split(',').map(item => item.trim());

const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: 'expected postgres://USER:PASSWORD@HOST:5432/DATABASE',
    })
    .default('postgres://localhost:5432/tidemark'),
  PGUSER: z.string().optional(),
});

const settingsSchema = z.object({
  DATABASE_SCHEMA: z
    .string()
    .regex(/^[a-z][a-z0-9_]{0,39}$/, 'expected up to 40 of a-z, 0-9 and _')
    .default('tidemark'),
  ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform(splitList)
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
          error: 'expected comma-separated IP addresses or CIDR ranges',
        }),
      ),
    )
    .optional(),
  OPERATOR_CONTACT: z
    .string()
    .regex(/^[!-'*-~]{1,200}$/, 'expected an ASCII URL or email address')
    .optional(),
  INCLUDE_FLUNET: z.stringbool().default(false),
  JIHS_BASE_URL: z
    .url({ protocol: /^https$/, error: 'expected an https URL' })
    .optional(),
});

/** The process's variables, and those of `.env` in the working directory. */
export const loadEnvironment = (): Environment => {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  // Compose passes an unset variable on as an empty one.
  return Object.fromEntries(
    Object.entries(process.env).filter(([, value]) => value !== ''),
  );
};

export const parseSettings = <Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings => {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const issues = result.error.issues.map(
      issue => `${String(issue.path[0])}: ${issue.message}`,
    );
    throw new OperatorError(`Invalid setting ${issues.join('; ')}`);
  }
  return result.data;
};

/** Like psql, and unlike pg, this finds the OS user when USER is unset. */
export const readDatabaseUrl = (environment: Environment): string => {
  const settings = parseSettings(databaseSettingsSchema, environment);
  const url = new URL(settings.DATABASE_URL);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', settings.PGUSER ?? userInfo().username);
  }
  return url.href;
};

export const readConfig = (environment: Environment) => {
  const settings = parseSettings(settingsSchema, environment);
  return {
    database: {
      url: readDatabaseUrl(environment),
      schema: settings.DATABASE_SCHEMA,
    },
    role: settings.ROLE,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustedProxies: settings.TRUSTED_PROXIES,
    operatorContact: settings.OPERATOR_CONTACT,
    sourceOptions: {
      includeFluNet: settings.INCLUDE_FLUNET,
      jihsBaseUrl: settings.JIHS_BASE_URL,
    },
  };
};

export type Config = ReturnType<typeof readConfig>;
