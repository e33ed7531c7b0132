import { formatMonth, type Language } from '../common';
import type { Alert } from './alert';

export interface AlertText {
  title: string;
  body: string;
}

const en = {
  outage: 'Outage in your building',
  notice: 'News from your building',
  request: {
    title: 'Request No.',
    new: 'Waiting for the dispatcher',
    assigned: 'A tradesperson has been assigned',
    in_progress: 'Work has started',
    done: 'The work is done',
    closed: 'The request is closed',
    cancelled: 'The request is cancelled',
    comment: 'There is a new comment',
  },
  bill: { published: 'New bill', revised: 'Bill revised', body: 'Charges for' },
  link: {
    approved: 'Apartment linked',
    rejected: 'Apartment link declined',
    revoked: 'Access to the apartment has ended',
    apartment: 'apt',
  },
  reading: {
    accepted: 'Reading accepted',
    corrected: 'Reading corrected',
    rejected: 'Reading rejected',
    meter: 'Meter No.',
  },
};

const ru: typeof en = {
  outage: 'Отключение в вашем доме',
  notice: 'Новости дома',
  request: {
    title: 'Заявка №',
    new: 'Ждёт диспетчера',
    assigned: 'Назначен мастер',
    in_progress: 'Мастер приступил к работе',
    done: 'Работа выполнена',
    closed: 'Заявка закрыта',
    cancelled: 'Заявка отменена',
    comment: 'Новый комментарий',
  },
  bill: { published: 'Новый счёт', revised: 'Счёт исправлен', body: 'Начисления за' },
  link: {
    approved: 'Квартира привязана',
    rejected: 'Привязка квартиры отклонена',
    revoked: 'Доступ к квартире закрыт',
    apartment: 'кв.',
  },
  reading: {
    accepted: 'Показание принято',
    corrected: 'Показание исправлено',
    rejected: 'Показание отклонено',
    meter: 'Счётчик №',
  },
};

/** Shared by the in-app banner, the system notification, e-mail and SMS. */
export function getAlertText(alert: Alert, language: Language): AlertText {
  const texts = { en, ru }[language];
  switch (alert.kind) {
    case 'notice':
      return {
        title: alert.isOutage ? texts.outage : texts.notice,
        body: alert.schedule ? `${alert.title}, ${alert.schedule}` : alert.title,
      };
    case 'request':
      return {
        title: `${texts.request.title} ${alert.requestNumber}`,
        body: texts.request[alert.change],
      };
    case 'bill':
      return {
        title: texts.bill[alert.change],
        body: `${texts.bill.body} ${formatMonth(alert.period, language)}`,
      };
    case 'link':
      return {
        title: texts.link[alert.change],
        body: `${alert.addressText}, ${texts.link.apartment} ${alert.apartmentNumber}`,
      };
    case 'reading':
      return { title: texts.reading[alert.change], body: `${texts.reading.meter} ${alert.serial}` };
  }
}
