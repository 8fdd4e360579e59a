import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const webUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .overwrite(url => url.replace(/\/+$/, ''));

const fields = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webUrl.optional(),
  PRIVACY_URL: webUrl.optional(),
  /** How many proxies stand in front, and so may say where a request came from. */
  TRUST_PROXY: wholeNumber(0, 10).default(0),
  DATA_DIR: z
    .string()
    .default(envPaths('endurance-quest-tracker', { suffix: '' }).data)
    .transform(path => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 500).default(10),
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters').optional(),
  RATE_LIMIT_FACTOR: wholeNumber(1, 10_000).default(1),
  STORAGE_LIMIT_MB: wholeNumber(1, 1_000_000).default(2000),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps address' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  STRAVA_CLIENT_ID: z.string().optional(),
  STRAVA_CLIENT_SECRET: z.string().optional(),
  STRAVA_OAUTH_URL: webUrl.default('https://www.strava.com/oauth'),
  STRAVA_API_URL: webUrl.default('https://www.strava.com/api/v3'),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z
    .string()
    .includes('BEGIN PRIVATE KEY', 'must be the text of the .p8 file')
    .overwrite(pem => pem.replaceAll('\\n', '\n'))
    .optional(),
  APPLE_URL: webUrl.default('https://appleid.apple.com'),
});
export type Settings = z.infer<typeof fields>;

const SET_TOGETHER: (keyof Settings)[][] = [
  ['STRAVA_CLIENT_ID', 'STRAVA_CLIENT_SECRET'],
  ['APPLE_BUNDLE_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
];

const settingsSchema = fields.superRefine((settings, context) => {
  for (const names of SET_TOGETHER) {
    const given = names.find(name => settings[name]);
    for (const name of names.filter(name => given && !settings[name])) {
      context.addIssue({
        code: 'custom',
        path: [name],
        message: `must be set together with ${given}`,
      });
    }
  }
});

/** An empty variable counts as unset. Errors name the setting, never its value. */
export function readSettings(
  env: Record<string, string | undefined>,
): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(
      Object.entries(env).map(([name, text]) => [
        name,
        text?.trim() || undefined,
      ]),
    ),
  );
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map(({ path, message }) => `${path.join('.')}: ${message}`)
      .join('\n'),
  );
}
