/** Acquirers limit order ids to 32 characters. PostgreSQL accepts this form as a uuid. */
export function toOrderId(paymentId: string): string {
  return paymentId.replaceAll('-', '');
}

export const ORDER_ID_PATTERN = /^[\da-f]{32}$/;
