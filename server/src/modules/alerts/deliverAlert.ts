import { getAlertPath, getAlertText, isAlertEnabled, type Alert } from '@podyezd/domain';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/database';
import type { Job } from '../../jobs/job';
import { users } from '../accounts/tables';
import { isEmailContact } from '../auth/contact';
import { notices } from '../notices/tables';

const getRecipientQuery = definePreparedQuery((db) =>
  db
    .select({
      contact: users.authId,
      language: users.language,
      settings: users.notificationSettings,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_alert_recipient'),
);

/** A month's bill alerts can take hours to mail, so all other alerts run ahead of them. */
export function getAlertPriority({ alert }: { alert: Alert }): number {
  return alert.kind === 'bill' ? 1 : 0;
}

export const deliverAlertJob: Job<{ userId: string; alert: Alert }> = {
  name: 'deliver_alert',
  workerPool: 'mail',
  getPriority: getAlertPriority,
  async run({ db, mailer, smsSender, publicUrl }, { userId, alert }) {
    const [recipient] = await getRecipientQuery(db).execute({ userId });
    if (!recipient || !isAlertEnabled(alert, recipient.settings)) return;
    const isWithdrawn =
      alert.kind === 'notice' && (await db.$count(notices, eq(notices.id, alert.noticeId))) === 0;
    if (isWithdrawn) return;

    const { contact, language, settings } = recipient;
    const { title, body } = getAlertText(alert, language);
    const summary = `${title}: ${body}`;
    if (isEmailContact(contact)) {
      const link = publicUrl ? `\n\n${publicUrl}${getAlertPath(alert)}` : '';
      if (settings.email)
        await mailer.sendMail({
          to: contact,
          subject: summary,
          text: `${summary}${link}`,
          language,
        });
    } else if (settings.sms && alert.kind === 'notice' && alert.isOutage) {
      await smsSender?.sendSms({ to: contact, text: summary });
    }
  },
};
