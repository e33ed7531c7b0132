import { z } from 'zod';
import { createTextSchema } from '../common';

// The lookaheads reject all-zero values, which billing software prints for missing details.
export const BANK_ACCOUNT_PATTERN = /^(?!0+$)\d{20}$/;
export const BIC_PATTERN = /^(?!0+$)\d{9}$/;
export const CORRESPONDENT_ACCOUNT_PATTERN = /^(0{1,20}|\d{20})$/;
export const TAX_ID_PATTERN = /^(\d{10}|\d{12})$/;

const CHECK_DIGIT_WEIGHTS = [7, 1, 3] as const;
const TREASURY_ACCOUNT_PREFIX = '03';

/** Applies the Bank of Russia check-digit algorithm to a 20-digit `account` and 9-digit `bic`. */
export function hasValidCheckDigit(account: string, bic: string): boolean {
  if (account.startsWith(TREASURY_ACCOUNT_PREFIX)) return true;

  // BICs ending in 000-002 denote Bank of Russia branches, which are keyed by BIC digits 5 and 6.
  const isCentralBankBranch = Number(bic.slice(6)) <= 2;
  const bankKey = isCentralBankBranch ? `0${bic.slice(4, 6)}` : bic.slice(6);
  const weightedSum = [...`${bankKey}${account}`].reduce(
    (sum, digit, index) => sum + Number(digit) * (CHECK_DIGIT_WEIGHTS[index % 3] ?? 0),
    0,
  );
  return weightedSum % 10 === 0;
}

export const payeeNameSchema = createTextSchema(1, 160);

export const bankDetailsSchema = z
  .object({
    name: payeeNameSchema,
    account: z.string().regex(BANK_ACCOUNT_PATTERN, 'bank_account_invalid'),
    bankName: createTextSchema(1, 160),
    bic: z.string().regex(BIC_PATTERN, 'bic_invalid'),
    correspondentAccount: z.string().regex(CORRESPONDENT_ACCOUNT_PATTERN, 'bank_account_invalid'),
    taxId: z.string().regex(TAX_ID_PATTERN, 'tax_id_invalid').nullable(),
  })
  .refine(({ account, bic }) => !BIC_PATTERN.test(bic) || hasValidCheckDigit(account, bic), {
    path: ['account'],
    error: 'check_digit_mismatch',
  })
  .meta({ id: 'BankDetails' });
export type BankDetails = z.infer<typeof bankDetailsSchema>;
