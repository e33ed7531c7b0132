import type { Messages } from '../messageTypes';

export const chatMessages = {
  title: ['Чат', 'Chat'],
  open: ['Открыть чат', 'Open the chat'],
  ask: ['Задать вопрос в чате', 'Ask in the chat'],
  message: ['Сообщение', 'Message'],
  empty: ['Сообщений пока нет', 'No messages yet'],
  emptyHint: [
    'Спросите о счёте, ремонте или доме — диспетчер ответит здесь.',
    'Ask about a bill, a repair or the building. The dispatcher will answer here.',
  ],
  noThreadsHint: [
    'Написать первым можно из карточки квартиры.',
    'To write first, open the apartment in the register.',
  ],
  sent: ['Отправлено', 'Sent'],
  read: ['Прочитано', 'Read'],
  offline: [
    'Без сети отправить нельзя. Черновик сохранится.',
    'Sending needs a connection. Your draft is kept.',
  ],
} satisfies Messages;
