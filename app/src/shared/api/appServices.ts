import type { AlertEvent } from '@podyezd/domain';
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

/** Delivers alerts as system notifications. */
export interface PushGateway {
  /** Adds this device's token to the signed-in user's `pushTokens`. */
  register(token: string): Promise<void>;
  /** Returns an unsubscribe function. */
  onReceive(handler: (event: AlertEvent) => void): () => void;
}

export type SocketTransport = Pick<WebSocket, 'send' | 'close' | 'onmessage' | 'onclose'>;

/** The dependencies that an entry point hands to `createApp`. */
export interface AppServices {
  apiUrl: string;
  pushGateway?: PushGateway;
  /** Rendered below the sign-in form. */
  SignInFooter?: ComponentType;
  /** Defaults to XMLHttpRequest. */
  httpAdapter?: AxiosAdapter;
  /** Defaults to WebSocket. */
  openSocket?(url: string): SocketTransport;
}

let appServices: AppServices | undefined;

export function setAppServices(services: AppServices): void {
  appServices = services;
}

export function getAppServices(): AppServices {
  if (!appServices) throw new Error('getAppServices() was called before createApp()');
  return appServices;
}
