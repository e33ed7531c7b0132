import type { Messages } from '../messageTypes';

export const homeMessages = {
  title: ['Главная', 'Home'],
  amountDue: ['К оплате за %{month}', 'Due for %{month}'],
  submitReadings: ['Передать показания', 'Submit readings'],
  reminder_windowOpens: ['Пора передать показания', 'Time to submit your readings'],
  reminder_windowCloses: [
    'Сегодня последний день для показаний',
    'Today is the last day for readings',
  ],
  reminder_billDue: ['Скоро срок оплаты счёта', 'Your bill is due soon'],
} satisfies Messages;
