import { domainToASCII } from 'node:url';
import { ApiError } from '@podyezd/domain';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

const DEFAULT_COUNTRY = 'RU';

export function isEmailContact(contact: string): boolean {
  return contact.includes('@');
}

function normalizeEmail(text: string): string | null {
  const email = text.toLowerCase().replace(/(?<=@).+$/, (domain) => domainToASCII(domain));
  return z.regexes.html5Email.test(email) && /@.+\./.test(email) ? email : null;
}

function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  return phone?.isValid() ? phone.number : null;
}

/** Returns a lowercase e-mail address or an E.164 phone number. */
export function normalizeContact(text: string): string {
  const contact = isEmailContact(text) ? normalizeEmail(text.trim()) : normalizePhone(text);
  if (!contact) throw new ApiError('contact_invalid');
  return contact;
}
