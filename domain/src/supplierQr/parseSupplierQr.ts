import { createTextSchema, MAX_AMOUNT } from '../common';
import {
  BANK_ACCOUNT_PATTERN,
  BIC_PATTERN,
  CORRESPONDENT_ACCOUNT_PATTERN,
  hasValidCheckDigit,
  TAX_ID_PATTERN,
} from '../companies';
import { decodeScannedValue } from './decodeScannedValue';

/** A QR code holds at most 2,953 bytes. */
export const supplierPayloadSchema = createTextSchema(1, 3000);

export interface SupplierCode {
  /** Null when the scanner garbled the name beyond recovery. */
  name: string | null;
  account: string;
  bankName: string | null;
  bic: string;
  correspondentAccount: string;
  taxId: string | null;
  /** Kopecks; null when `Sum` is absent or is not a positive integer. */
  amount: number | null;
  purpose: string | null;
  /** The payer's account number with the supplier. */
  payerAccount: string | null;
  billingPeriod: string | null;
}

export type SupplierQrRejection =
  | 'header_invalid'
  | 'required_key_missing'
  | 'account_invalid'
  | 'bic_invalid'
  | 'correspondent_account_invalid'
  | 'check_digit_mismatch';

export type SupplierQrResult =
  ({ ok: true } & SupplierCode) | { ok: false; reason: SupplierQrRejection };

const HEADER_PATTERN = /^ST0001([123])([^\p{L}\d=])/u;
const REQUIRED_KEYS = ['name', 'personalacc', 'bankname', 'bic', 'correspacc'];

/** Keys are lowercased; the last duplicate wins. */
function parsePairs(body: string, separator: string): Map<string, string> {
  const valueByKey = new Map<string, string>();
  for (const pair of body.split(separator)) {
    const equalsIndex = pair.indexOf('=');
    if (equalsIndex === -1) continue;
    valueByKey.set(
      pair.slice(0, equalsIndex).trim().toLowerCase(),
      pair.slice(equalsIndex + 1).trim(),
    );
  }
  return valueByKey;
}

function parseSum(text: string): number | null {
  const amount = Number(text);
  return /^\d+$/.test(text) && amount > 0 && amount <= MAX_AMOUNT ? amount : null;
}

/** Parses a GOST R 56042 payment code. */
export function parseSupplierQr(text: string): SupplierQrResult {
  const payload = text.trim();
  const [header, charsetDigit, separator] = HEADER_PATTERN.exec(payload) ?? [];
  if (!header || !charsetDigit || !separator) return { ok: false, reason: 'header_invalid' };

  const valueByKey = parsePairs(payload.slice(header.length), separator);
  const getValue = (key: string): string => valueByKey.get(key) ?? '';
  const getText = (key: string): string | null =>
    decodeScannedValue(getValue(key), charsetDigit) || null;
  if (!REQUIRED_KEYS.every(getValue)) return { ok: false, reason: 'required_key_missing' };

  const account = getValue('personalacc');
  const bic = getValue('bic');
  const correspondentAccount = getValue('correspacc');
  const taxId = getValue('payeeinn');
  if (!BANK_ACCOUNT_PATTERN.test(account)) return { ok: false, reason: 'account_invalid' };
  if (!BIC_PATTERN.test(bic)) return { ok: false, reason: 'bic_invalid' };
  if (!CORRESPONDENT_ACCOUNT_PATTERN.test(correspondentAccount)) {
    return { ok: false, reason: 'correspondent_account_invalid' };
  }
  if (!hasValidCheckDigit(account, bic)) return { ok: false, reason: 'check_digit_mismatch' };

  return {
    ok: true,
    name: getText('name'),
    account,
    bankName: getText('bankname'),
    bic,
    correspondentAccount,
    taxId: TAX_ID_PATTERN.test(taxId) ? taxId : null,
    amount: parseSum(getValue('sum')),
    purpose: getText('purpose'),
    payerAccount: getText('persacc') ?? getText('personalaccount'),
    billingPeriod: getText('paymperiod'),
  };
}
