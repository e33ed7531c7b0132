import type { Messages } from '../messageTypes';

export const qrMessages = {
  title: ['Оплатить по\u00a0QR', 'Scan QR'],
  aim: ['Наведите на код в квитанции', 'Point at the code on the bill'],
  torchOn: ['Включить фонарик', 'Turn the torch on'],
  torchOff: ['Выключить фонарик', 'Turn the torch off'],
  cameraDeniedHint: [
    'Разрешите доступ, выберите картинку с кодом или вставьте его текст ниже.',
    'Allow access, choose a picture of the code, or paste its text below.',
  ],
  allowCamera: ['Разрешить камеру', 'Allow the camera'],
  fromImage: ['Выбрать картинку', 'Choose a picture'],
  fromImageHint: [
    'Например, снимок электронной квитанции',
    'Such as a screenshot of an electronic bill',
  ],
  text: ['Текст кода', 'Text of the code'],
  no_code: ['На картинке не нашлось QR-кода.', 'No QR code was found in that picture.'],
  header_invalid: ['Платёжный код начинается с «ST0001».', 'A payment code starts with “ST0001”.'],
  required_key_missing: [
    'В коде не хватает реквизитов получателя.',
    'The code lacks some of the payee’s details.',
  ],
  account_invalid: ['В коде неверный расчётный счёт.', 'The bank account in the code is invalid.'],
  bic_invalid: ['В коде неверный БИК.', 'The BIC in the code is invalid.'],
  correspondent_account_invalid: [
    'В коде неверный корр. счёт.',
    'The correspondent account in the code is invalid.',
  ],
  check_digit_mismatch: [
    'Расчётный счёт не сходится с БИК.',
    'The bank account does not match the BIC.',
  ],
  confirmTitle: ['Проверьте данные', 'Check the details'],
  noAmount: [
    'В коде нет суммы — введёте её на следующем шаге.',
    'The code has no amount. You will enter it at the next step.',
  ],
  nameUnreadable: [
    'Название не прочиталось. Сверьте реквизиты и введите его из квитанции.',
    'The name is unreadable. Check the details below and type it from the bill.',
  ],
  alreadyPaid: ['Вы уже платили по этому коду', 'You have already paid this code'],
  payAgain: ['Оплатить ещё раз', 'Pay again'],
} satisfies Messages;
