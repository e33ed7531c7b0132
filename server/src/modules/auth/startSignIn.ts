import {
  ApiError,
  type Language,
  type SignInChallenge,
  type StartSignInInput,
} from '@podyezd/domain';
import type { ServerContext } from '../../context';
import { enforceRateLimit } from '../access/rateLimit';
import { isEmailContact, normalizeContact } from './contact';
import { CODE_LIFETIME_MINUTES, issueSignInCode } from './signInCodes';

function composeCodeMessage(code: string, language: Language): { subject: string; text: string } {
  return {
    ru: {
      subject: 'Код для входа в Подъезд',
      text: `${code} — код для входа в Подъезд. Действует ${CODE_LIFETIME_MINUTES} минут.`,
    },
    en: {
      subject: 'Your Podyezd sign-in code',
      text: `${code} is your Podyezd sign-in code. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
    },
  }[language];
}

/** Sends the code inline instead of from a job, so that it is never stored in plain text. */
export async function startSignIn(
  context: ServerContext,
  input: StartSignInInput,
  clientAddress: string,
): Promise<SignInChallenge> {
  const contact = normalizeContact(input.contact);
  const channel = isEmailContact(contact) ? 'email' : 'sms';
  if (channel === 'sms' && !context.smsSender) throw new ApiError('sms_not_configured');
  await enforceRateLimit(context, 'signInPerAddress', clientAddress);
  await enforceRateLimit(context, 'signInPerContact', contact);

  const language = input.language ?? 'ru';
  const { subject, text } = composeCodeMessage(await issueSignInCode(context, contact), language);
  try {
    if (channel === 'email')
      await context.mailer.sendMail({ to: contact, subject, text, language });
    else await context.smsSender?.sendSms({ to: contact, text });
  } catch (error) {
    context.logger.error({ error, channel }, 'Sign-in code delivery failed');
    throw new ApiError('code_delivery_failed');
  }
  return { contact, channel };
}
