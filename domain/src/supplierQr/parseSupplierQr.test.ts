import cases from '@test/fixtures/supplier-qr.json';
import { expect, test } from 'vitest';
import { parseSupplierQr } from './parseSupplierQr';

function getPayload(id: string) {
  return cases.find((testCase) => testCase.id === id)!.payload;
}

test.each(cases)('$id: $note', ({ payload, expect: expected }) => {
  expect(parseSupplierQr(payload)).toMatchObject(expected);
});

test.each([
  ['web-link', 'header_invalid'],
  ['missing-corresp', 'required_key_missing'],
  ['bad-check-digit', 'check_digit_mismatch'],
  ['bic-lost-zero', 'bic_invalid'],
  ['zero-placeholders', 'account_invalid'],
])('%s is rejected with reason %s', (id, reason) => {
  expect(parseSupplierQr(getPayload(id))).toEqual({ ok: false, reason });
});

test.each([
  ['UTF-8 read as Latin-1', Buffer.from('ООО Вода').toString('latin1')],
  ['UTF-8 read as windows-1251', new TextDecoder('windows-1251').decode(Buffer.from('ООО Вода'))],
  ['windows-1251 read as Shift JIS', 'ﾎﾎﾎ ﾂ鮏'],
  ['question marks', '??? "????"'],
])('a name garbled as %s is unreadable', (_description, name) => {
  const payload = getPayload('required-only').replace('ТСЖ «Условный дом»', name);
  expect(parseSupplierQr(payload)).toMatchObject({ ok: true, name: null });
});
