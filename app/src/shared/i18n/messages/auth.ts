import type { Messages } from '../messageTypes';

export const authMessages = {
  tagline: ['Все дела по дому', 'Everything about your home'],
  title: ['Вход', 'Sign in'],
  intro: ['Пришлём код — пароль не нужен.', 'We will send you a code. No password needed.'],
  contact: ['Телефон или почта', 'Phone or e-mail'],
  email: ['Электронная почта', 'E-mail'],
  getCode: ['Получить код', 'Get a code'],
  codeTitle: ['Введите код', 'Enter the code'],
  code: ['Код из сообщения', 'Sign-in code'],
  sent_sms: ['Отправили SMS на %{contact}', 'We sent an SMS to %{contact}'],
  sent_email: ['Отправили письмо на %{contact}', 'We sent an e-mail to %{contact}'],
  resendIn: [
    'Новый код можно запросить через %{seconds} с',
    'You can ask for a new code in %{seconds} s',
  ],
  resend: ['Отправить новый код', 'Send a new code'],
  changeContact: ['Другой телефон или почта', 'Use another phone or e-mail'],
  nameTitle: ['Как вас зовут?', 'What is your name?'],
  nameHint: ['Имя увидят диспетчер и мастер.', 'The dispatcher and tradespeople will see it.'],
} satisfies Messages;
