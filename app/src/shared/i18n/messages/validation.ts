import type { Messages } from '../messageTypes';

export const validationMessages = {
  required: ['Заполните это поле', 'This is required'],
  invalid: ['Проверьте значение', 'Check this value'],
  too_short: ['Не меньше %{limit} знаков', 'At least %{limit} characters'],
  too_long: ['Не больше %{limit} знаков', 'At most %{limit} characters'],
  out_of_range: ['Значение вне допустимых пределов', 'This value is out of range'],
  decimals: [
    'Введите число; знаков после запятой — до %{limit}',
    'Enter a number with up to %{limit} decimals and no thousands comma',
  ],
  number_invalid: ['Введите число', 'Enter a number'],
  amount_not_positive: ['Сумма должна быть больше нуля', 'The amount must be above zero'],
  reading_invalid: [
    'Нужно число: до 9 цифр и до 3 после запятой',
    'Enter up to 9 digits and up to 3 decimals',
  ],
  date_invalid: ['Введите дату как ДД.ММ.ГГГГ', 'Enter the date as DD.MM.YYYY'],
  end_before_start: ['Окончание должно быть позже начала', 'The end must be after the start'],
  phone_invalid: ['Проверьте номер телефона', 'Check the phone number'],
  email_invalid: ['Проверьте адрес почты', 'Check the e-mail address'],
  account_number_invalid: [
    'Введите номер, как в квитанции',
    'Enter the number as printed on the bill',
  ],
  bank_account_invalid: ['В счёте 20 цифр', 'An account has 20 digits'],
  bic_invalid: ['В БИК 9 цифр', 'A BIC has 9 digits'],
  tax_id_invalid: ['В ИНН 10 или 12 цифр', 'A tax number has 10 or 12 digits'],
  check_digit_mismatch: [
    'Счёт не сходится с БИК: проверьте цифры',
    'The account does not match the BIC: check the digits',
  ],
  window_overlaps: [
    'Приём должен закончиться до начала следующего',
    'The window must end before the next one starts',
  ],
  buildings_required: ['Выберите хотя бы один дом', 'Choose at least one building'],
} satisfies Messages;
