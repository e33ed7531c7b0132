import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import type { ServerContext } from '../context';

/** Each trusted proxy appends its peer to X-Forwarded-For; earlier entries are client-supplied. */
export function getClientAddress({ trustedProxyCount }: ServerContext, http: Context): string {
  const forwardedAddresses = http.req.header('x-forwarded-for')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, getConnInfo(http).remote.address ?? ''];
  return addresses[Math.max(0, addresses.length - 1 - trustedProxyCount)]?.trim() ?? '';
}

export function getPublicOrigin({ publicUrl }: ServerContext, http: Context): string {
  return publicUrl ?? new URL(http.req.url).origin;
}
