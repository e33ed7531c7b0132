import type { Logger } from 'pino';
import type { PoolDatabase } from './db/database';
import type { CardProvider } from './gateways/cardProvider';
import type { Mailer } from './gateways/mailer';
import type { SmsSender } from './gateways/smsSender';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface DatabaseContext {
  db: PoolDatabase;
  clock: Clock;
}

export interface StorageContext extends DatabaseContext {
  uploadsDirectory: string;
}

export interface Gateways {
  mailer: Mailer;
  smsSender: SmsSender | null;
  cardProvider: CardProvider | null;
}

/** Maximum attempts per hour. */
export interface RateLimits {
  signInPerContact: number;
  signInPerAddress: number;
  linksPerUser: number;
  paymentsPerUser: number;
  uploadsPerUser: number;
  supportMessagesPerUser: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  signInPerContact: 5,
  // Mobile carriers put many subscribers behind one address.
  signInPerAddress: 100,
  linksPerUser: 10,
  paymentsPerUser: 100,
  uploadsPerUser: 120,
  supportMessagesPerUser: 5,
};

export interface ServerContext extends StorageContext, Gateways {
  logger: Logger;
  rateLimits: RateLimits;
  trustedProxyCount: number;
  /** The origin of generated links; null uses the origin of each request. */
  publicUrl: string | null;
  /** Receives support messages from users who have no company. */
  operatorEmail: string;
}
