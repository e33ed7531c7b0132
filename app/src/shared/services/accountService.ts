import type {
  Session,
  SignInChallenge,
  SignInOptions,
  StartSignInInput,
  SupportMessageInput,
  UpdateProfileInput,
  User,
  VerifySignInInput,
} from '@podyezd/domain';
import { fetchJson, sendRequest } from '@/shared/api/httpClient';

export function fetchSignInOptions(): Promise<SignInOptions> {
  return fetchJson('/auth/options');
}

export function startSignIn(input: StartSignInInput): Promise<SignInChallenge> {
  return sendRequest('POST', '/auth/start', input);
}

export function verifySignIn(input: VerifySignInInput): Promise<Session> {
  return sendRequest('POST', '/auth/verify', input);
}

export function endSession(): Promise<void> {
  return sendRequest('POST', '/auth/sign-out');
}

export function fetchProfile(): Promise<User> {
  return fetchJson('/me');
}

export function updateProfile(input: UpdateProfileInput): Promise<User> {
  return sendRequest('PATCH', '/me', input);
}

export function deleteAccount(): Promise<void> {
  return sendRequest('DELETE', '/me');
}

export function savePushToken(token: string): Promise<void> {
  return sendRequest('POST', '/me/push-tokens', { token });
}

export function sendSupportMessage(input: SupportMessageInput): Promise<void> {
  return sendRequest('POST', '/support-messages', input);
}
