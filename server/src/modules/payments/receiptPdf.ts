import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { ApiError, formatMoney, PRODUCT_NAMES, type Language } from '@podyezd/domain';
import { DateTime } from 'luxon';
import type { PaymentRecord } from './paymentRecords';

const en = {
  title: 'Payment receipt',
  voided: 'This payment was voided',
  number: 'Payment number',
  time: 'Date and time',
  payee: 'Payee',
  taxId: 'Tax number',
  bankAccount: "Payee's bank account",
  bic: 'BIC',
  address: 'Address',
  apartment: 'apt',
  account: 'Account number',
  purpose: 'Purpose',
  card: 'Card',
  reference: "Bank's reference",
  footer: 'This is not a fiscal receipt. The payment provider issues the fiscal receipt.',
};

const ru: typeof en = {
  title: 'Квитанция об оплате',
  voided: 'Платёж аннулирован',
  number: 'Номер платежа',
  time: 'Дата и время',
  payee: 'Получатель',
  taxId: 'ИНН',
  bankAccount: 'Расчётный счёт',
  bic: 'БИК',
  address: 'Адрес',
  apartment: 'кв.',
  account: 'Лицевой счёт',
  purpose: 'Назначение',
  card: 'Карта',
  reference: 'Номер операции в банке',
  footer: 'Не является кассовым чеком. Кассовый чек выдаёт платёжный провайдер.',
};

const COLORS = {
  brand: '#287A58',
  ink: '#0F172A',
  faint: '#5B6B82',
  rule: '#E2E8F0',
  stop: '#B91C1C',
};
const MARGIN = 36;
const LABEL_WIDTH = 130;

const resolveModulePath = createRequire(import.meta.url).resolve;

function listReceiptRows(
  record: PaymentRecord,
  paidAt: Date,
  language: Language,
): [string, string | null | undefined][] {
  const { payment, apartment, timeZone } = record;
  const labels = { en, ru }[language];
  const time = DateTime.fromJSDate(paidAt, { zone: timeZone }).setLocale(language);
  return [
    [labels.number, String(payment.number)],
    [labels.time, time.toFormat("d MMMM yyyy, HH:mm '(UTC'Z')'")],
    [labels.payee, payment.payee?.name ?? record.companyName],
    [labels.taxId, payment.payee?.taxId],
    [labels.bankAccount, payment.payee?.account],
    [labels.bic, payment.payee?.bic],
    [
      labels.address,
      apartment && `${apartment.addressText}, ${labels.apartment} ${apartment.number}`,
    ],
    [labels.account, apartment?.accountNumber ?? payment.payerAccountNumber],
    [labels.purpose, payment.purpose],
    [labels.card, payment.cardLast4 && `•••• ${payment.cardLast4}`],
    [labels.reference, payment.providerRef ?? payment.bankReference],
  ];
}

export async function renderReceiptPdf(record: PaymentRecord, language: Language): Promise<Buffer> {
  const { payment } = record;
  if (!payment.paidAt) throw new ApiError('payment_state_conflict');
  const labels = { en, ru }[language];

  // Loaded on first use, which keeps it out of start-up time.
  const { default: PdfDocument } = await import('pdfkit');
  // PDF's built-in fonts have no Cyrillic glyphs.
  const regularFont = resolveModulePath('@expo-google-fonts/onest/400Regular/Onest_400Regular.ttf');
  const boldFont = resolveModulePath('@expo-google-fonts/onest/700Bold/Onest_700Bold.ttf');
  const pdf = new PdfDocument({
    size: 'A5',
    margin: MARGIN,
    font: boldFont,
    lang: language,
    info: { Title: labels.title },
  });

  pdf.fontSize(13).fillColor(COLORS.brand).text(PRODUCT_NAMES[language]).moveDown();
  pdf.fontSize(15).fillColor(COLORS.ink).text(labels.title);
  pdf.fontSize(30).text(formatMoney(payment.amount, language));
  if (payment.voidedAt) pdf.fontSize(12).fillColor(COLORS.stop).text(labels.voided);
  pdf.font(regularFont).fontSize(10).moveDown();

  for (const [label, value] of listReceiptRows(record, payment.paidAt, language)) {
    if (!value) continue;
    pdf
      .moveTo(MARGIN, pdf.y)
      .lineTo(pdf.page.width - MARGIN, pdf.y)
      .stroke(COLORS.rule);
    const rowTop = pdf.moveDown(0.6).y;
    pdf.fillColor(COLORS.faint).text(label, MARGIN, rowTop, { width: LABEL_WIDTH });
    pdf
      .fillColor(COLORS.ink)
      .text(value, MARGIN + LABEL_WIDTH, rowTop)
      .moveDown(0.6);
  }
  pdf.moveDown().fontSize(8).fillColor(COLORS.faint).text(labels.footer, MARGIN);
  pdf.end();
  return buffer(pdf);
}
