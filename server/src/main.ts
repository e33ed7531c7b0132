import { DEFAULT_RATE_LIMITS, systemClock } from './context';
import { createServer } from './createServer';
import { createHttpCardProvider } from './gateways/cardProvider';
import { createSmtpMailer } from './gateways/mailer';
import { createKannelSmsSender } from './gateways/smsSender';
import { runEntryPoint, stopOnSignal } from './lifecycle';
import { createLogger } from './logger';
import { loadEnvFile, parseEnvironment, serverEnvironmentSchema } from './settings';

await runEntryPoint(async () => {
  loadEnvFile();
  const env = parseEnvironment(serverEnvironmentSchema);
  const logger = createLogger(env.LOG_LEVEL);
  const server = await createServer({
    databaseUrl: env.DATABASE_URL,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    uploadsDirectory: env.UPLOADS_DIR,
    webAppDirectory: env.WEB_APP_DIR,
    trustedProxyCount: env.TRUSTED_PROXY_COUNT,
    operatorEmail: env.MAIL_FROM,
    rateLimits: DEFAULT_RATE_LIMITS,
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(env.SMTP_URL, env.MAIL_FROM),
    smsSender: env.SMS_URL ? createKannelSmsSender(env.SMS_URL) : null,
    cardProvider:
      env.CARD_PROVIDER_URL && env.CARD_PROVIDER_KEY
        ? createHttpCardProvider(env.CARD_PROVIDER_URL, env.CARD_PROVIDER_KEY)
        : null,
  });
  stopOnSignal(server.stop);
  logger.info({ port: server.port }, 'Server started');
});
