import { accountErrorStatuses } from './accounts/errors';
import { commonErrorStatuses } from './common/errors';
import { companyErrorStatuses } from './companies/errors';
import { importErrorStatuses } from './imports/errors';
import { linkErrorStatuses } from './linking/errors';
import { meterErrorStatuses } from './meters/errors';
import { paymentErrorStatuses } from './payments/errors';
import { registerErrorStatuses } from './register/errors';
import { requestErrorStatuses } from './requests/errors';
import { uploadErrorStatuses } from './uploads/errors';

/** The HTTP status of every API error code. */
export const ERROR_STATUSES = {
  ...accountErrorStatuses,
  ...commonErrorStatuses,
  ...companyErrorStatuses,
  ...importErrorStatuses,
  ...linkErrorStatuses,
  ...meterErrorStatuses,
  ...paymentErrorStatuses,
  ...registerErrorStatuses,
  ...requestErrorStatuses,
  ...uploadErrorStatuses,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
export type ErrorParams = Record<string, string | number | boolean | null>;

export interface ErrorBody {
  code: ErrorCode;
  params: ErrorParams;
}

/** Thrown by the server to refuse a request, and by the app's HTTP client on receiving a refusal. */
export class ApiError extends Error implements ErrorBody {
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, params: ErrorParams = {}) {
    super(`API error ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.params = params;
  }
}
