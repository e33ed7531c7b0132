import type { Language, SupportMessageInput, SupportTopic } from '@podyezd/domain';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Database } from '../../db/database';
import { enqueueJobs, type Job } from '../../jobs/job';
import type { Caller } from '../access/caller';
import { enforceRateLimit } from '../access/rateLimit';
import { isEmailContact } from '../auth/contact';
import { companies } from '../companies/tables';
import { apartmentLinks } from '../linking/tables';
import { supportMessages, users } from './tables';

const SUBJECTS: Record<SupportTopic, Record<Language, string>> = {
  question: { ru: 'Вопрос', en: 'Question' },
  payment: { ru: 'Вопрос об оплате', en: 'Payment question' },
  problem: { ru: 'Ошибка в приложении', en: 'Problem with the app' },
  suggestion: { ru: 'Предложение', en: 'Suggestion' },
};

export const mailSupportMessageJob: Job<{ messageId: string }> = {
  name: 'mail_support_message',
  workerPool: 'mail',
  async run({ db, mailer, operatorEmail }, { messageId }) {
    const [row] = await db
      .select({ message: supportMessages, user: users, supportEmail: companies.supportEmail })
      .from(supportMessages)
      .innerJoin(users, eq(users.id, supportMessages.userId))
      .leftJoin(companies, eq(companies.id, supportMessages.companyId))
      .where(eq(supportMessages.id, messageId));
    if (!row) return;

    const { message, user } = row;
    await mailer.sendMail({
      to: row.supportEmail ?? operatorEmail,
      replyTo: isEmailContact(user.authId) ? user.authId : undefined,
      subject: `${SUBJECTS[message.topic][user.language]}: ${user.name}`,
      text: `${message.message}\n\n${user.name}\n${user.authId}`,
      language: user.language,
    });
  },
};

/** Links of any status count: a rejected applicant must be able to reach that company. */
async function findRecipientCompanyId(
  db: Database,
  caller: Caller,
  apartmentId?: string,
): Promise<string | null> {
  const [link] = await db
    .select({ companyId: apartmentLinks.companyId })
    .from(apartmentLinks)
    .where(
      and(
        eq(apartmentLinks.userId, caller.id),
        apartmentId ? eq(apartmentLinks.apartmentId, apartmentId) : undefined,
      ),
    )
    .limit(1);
  return link?.companyId ?? caller.companyId;
}

export async function contactSupport(
  context: ServerContext,
  caller: Caller,
  input: SupportMessageInput,
): Promise<void> {
  await enforceRateLimit(context, 'supportMessagesPerUser', caller.id);
  const { topic, message, apartmentId } = input;
  await runTransaction(context.db, async (tx) => {
    const companyId = await findRecipientCompanyId(tx, caller, apartmentId);
    const payloads = await tx
      .insert(supportMessages)
      .values({ userId: caller.id, companyId, topic, message, createdAt: context.clock.now() })
      .returning({ messageId: supportMessages.id });
    await enqueueJobs(tx, mailSupportMessageJob, payloads);
  });
}
