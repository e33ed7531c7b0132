import { existsSync } from 'node:fs';
import { z } from 'zod';
import { ENV_FILE, WEB_APP_DIRECTORY } from './paths';
import { StartupError } from './lifecycle';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

export const storageEnvironmentSchema = databaseEnvironmentSchema.extend({
  UPLOADS_DIR: z.string(),
});

export const serverEnvironmentSchema = storageEnvironmentSchema
  .extend({
    PUBLIC_URL: httpUrlSchema.transform((url) => new URL(url).origin),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.email(),
    SMS_URL: httpUrlSchema.optional(),
    CARD_PROVIDER_URL: httpUrlSchema.optional(),
    CARD_PROVIDER_KEY: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    WEB_APP_DIR: z.string().default(WEB_APP_DIRECTORY),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((env) => !env.CARD_PROVIDER_URL || env.CARD_PROVIDER_KEY, {
    path: ['CARD_PROVIDER_KEY'],
  });

/** Variables that are already set take precedence over the file. */
export function loadEnvFile(): void {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
}

/** Treats empty variables as unset and reports every invalid variable at once. */
export function parseEnvironment<Environment>(schema: z.ZodType<Environment>): Environment {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = issue.path.join('.');
    return `  ${name}: ${name in variables ? issue.message : 'not set'}`;
  });
  throw new StartupError(`Invalid settings (see docs/deployment.md):\n${lines.join('\n')}`);
}
