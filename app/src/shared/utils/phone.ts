import { openURL } from 'expo-linking';

export function callPhone(phone: string): Promise<unknown> {
  return openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
}
