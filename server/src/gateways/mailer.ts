import { PRODUCT_NAMES, SECOND_MS, type Language } from '@podyezd/domain';
import nodemailer from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  language: Language;
  replyTo?: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ language, ...message }) {
      await transport.sendMail({
        ...message,
        from: { name: PRODUCT_NAMES[language], address: fromAddress },
      });
    },
  };
}
