import type { Messages } from '../messageTypes';

export const linkingMessages = {
  title: ['Ваша квартира', 'Link apartment'],
  intro: [
    'Найдите свой дом и введите лицевой счёт из любой квитанции.',
    'Find your building and enter the account number from any bill.',
  ],
  search: ['Улица и дом', 'Street and house number'],
  noBuildings: [
    'Дом не найден. Проверьте адрес или спросите в управляющей компании.',
    'No building found. Check the address, or ask your management company.',
  ],
  changeBuilding: ['Выбрать другой дом', 'Choose another building'],
  apartmentNumber: ['Номер квартиры', 'Apartment number'],
  accountHint: ['из квитанции', 'from a bill'],
  submit: ['Привязать квартиру', 'Send for approval'],
  status_pending: ['Ждём подтверждения', 'Waiting for approval'],
  status_approved: ['Привязана', 'Linked'],
  status_rejected: ['Привязку отклонили', 'The request was declined'],
  status_revoked: ['Доступ закрыт', 'Access has ended'],
  pendingHint: [
    'Управляющая компания проверит данные, и квартира откроется сама.',
    'Your management company will check the details, and the apartment will open by itself.',
  ],
  rejectedHint: [
    'Если это ошибка, отправьте запрос ещё раз или напишите в поддержку из профиля.',
    'If this is a mistake, try again or contact support from your profile.',
  ],
  cancelRequest: ['Отменить запрос', 'Cancel the request'],
  myApartments: ['Мои квартиры', 'My apartments'],
  linkAnother: ['Привязать ещё одну', 'Link another apartment'],
  leave: ['Убрать квартиру', 'Remove apartment'],
  leaveHint: [
    'Вы перестанете видеть её счета, показания и чат.',
    'You will no longer see its bills, readings or chat.',
  ],
} satisfies Messages;
