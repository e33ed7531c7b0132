import type { Messages } from '../messageTypes';

export const errorMessages = {
  title: ['Не получилось', 'That did not work'],
  loadingTitle: ['Не удалось загрузить', 'Could not load this'],
  network: [
    'Нет связи с сервером. Проверьте интернет и повторите.',
    'Cannot reach the server. Check your connection and try again.',
  ],
  unexpected: [
    'Что-то пошло не так. Попробуйте ещё раз.',
    'Something went wrong. Please try again.',
  ],
  internal_error: [
    'На сервере сбой. Повторите через минуту.',
    'The server had a problem. Try again in a minute.',
  ],
  database_unavailable: [
    'Сервис временно недоступен. Повторите через минуту.',
    'The service is briefly unavailable. Try again in a minute.',
  ],
  malformed_request: [
    'Сервер не принял запрос. Обновите приложение.',
    'The server did not accept the request. Please update the app.',
  ],
  invalid_input: [
    'Проверьте введённые данные (%{field}).',
    'Please check what you entered (%{field}).',
  ],
  unauthorized: ['Войдите ещё раз.', 'Please sign in again.'],
  forbidden: ['У вас нет прав на это действие.', 'You are not allowed to do this.'],
  not_found: ['Запись удалена или недоступна', 'This record is gone or unavailable'],
  payload_too_large: [
    'Файл больше %{maxMegabytes} МБ.',
    'The file is larger than %{maxMegabytes} MB.',
  ],
  rate_limited: [
    'Слишком много попыток. Повторите через %{retryAfterMinutes} мин.',
    'Too many attempts. Try again in %{retryAfterMinutes} min.',
  ],
  contact_invalid: [
    'Введите номер телефона или адрес почты полностью.',
    'Enter a complete phone number or e-mail address.',
  ],
  sms_not_configured: [
    'SMS не подключены. Укажите электронную почту.',
    'SMS is not set up. Please use an e-mail address.',
  ],
  code_incorrect: [
    'Код не подошёл. Осталось попыток: %{remainingAttempts}.',
    'That code is wrong. Attempts left: %{remainingAttempts}.',
  ],
  code_expired: [
    'Код больше не действует. Запросите новый.',
    'That code no longer works. Ask for a new one.',
  ],
  code_delivery_failed: [
    'Не удалось отправить код. Повторите через минуту.',
    'The code could not be sent. Try again in a minute.',
  ],
  time_zone_unknown: ['Неизвестный часовой пояс.', 'Unknown time zone.'],
  last_administrator: [
    'Сначала назначьте другого администратора.',
    'Appoint another administrator first.',
  ],
  already_team_member: ['Этот человек уже состоит в команде.', 'This person is already on a team.'],
  apartment_details_mismatch: [
    'Квартира и лицевой счёт не совпали. Сверьте их с квитанцией.',
    'The apartment and account number do not match. Check them on your bill.',
  ],
  link_already_decided: [
    'По этой привязке уже есть решение.',
    'This link has already been decided.',
  ],
  building_exists: ['Такой дом уже есть.', 'That building already exists.'],
  account_number_exists: ['Такой лицевой счёт уже есть.', 'That account number already exists.'],
  meter_exists: [
    'В квартире уже есть счётчик с этим номером.',
    'The apartment already has a meter with that serial.',
  ],
  amount_out_of_range: [
    'Сумма вне допустимых пределов.',
    'The amount is outside the allowed limits.',
  ],
  card_payment_not_configured: ['Оплата картой не подключена', 'Card payment is not set up'],
  supplier_code_invalid: ['Этот код — не платёжная квитанция', 'This code is not a payment bill'],
  supplier_code_is_own_bill: [
    'Это ваш счёт за квартиру. Оплатите его в разделе «Счета».',
    'This is your apartment bill. Pay it under Bills.',
  ],
  payee_name_required: ['Введите название получателя.', 'Enter the payee’s name.'],
  apartment_link_required: ['Сначала привяжите квартиру.', 'Link an apartment first.'],
  date_in_future: ['Эта дата ещё не наступила.', 'That date is in the future.'],
  idempotency_key_reused: [
    'Этот платёж уже начат с другой суммой.',
    'This payment was already started with another amount.',
  ],
  payment_in_progress: [
    'Кто-то из домашних уже платит по этому счёту. Дождитесь результата, чтобы не заплатить дважды.',
    'Someone at home is already paying this bill. Wait for the result, so that it is not paid twice.',
  ],
  outstanding_changed: [
    'Счёт только что оплатили или исправили. Проверьте новую сумму.',
    'The bill was just paid or corrected. Please check the new amount.',
  ],
  payment_state_conflict: [
    'Сейчас с этим платежом так сделать нельзя.',
    'That cannot be done with this payment now.',
  ],
  bank_reference_exists: [
    'Платёж с таким номером операции уже есть.',
    'A payment with that reference already exists.',
  ],
  reading_window_closed: [
    'Приём показаний за этот месяц закончился.',
    'The reading window for that month has closed.',
  ],
  reading_lower_than_previous: ['Меньше предыдущего', 'The reading is lower than previous'],
  reading_lower_than_start: [
    'Меньше начального показания нового счётчика',
    'Lower than the new meter’s starting value',
  ],
  final_value_lower_than_previous: [
    'Последнее показание старого счётчика меньше предыдущего',
    'The old meter’s final value is below its previous reading',
  ],
  rollover_invalid: [
    'Это не похоже на переход через ноль',
    'This does not look like a dial that passed zero',
  ],
  spike_confirmation_required: [
    'Расход в 10 раз выше обычного. Введите показание ещё раз и подтвердите.',
    'This is over ten times the usual. Enter the reading again and confirm it.',
  ],
  correction_reason_required: ['Укажите причину исправления.', 'Give a reason for the correction.'],
  reading_not_withdrawable: [
    'Это показание уже нельзя отозвать. Напишите в чат.',
    'This reading can no longer be withdrawn. Please write in the chat.',
  ],
  meter_retired: ['Счётчик снят с учёта.', 'This meter is retired.'],
  reading_pending: [
    'Предыдущее показание ещё на проверке.',
    'The previous reading is still being checked.',
  ],
  reading_not_newest: [
    'Изменить можно только последнее показание.',
    'Only the newest reading can be changed.',
  ],
  assignee_unavailable: [
    'Этот сотрудник больше не в команде.',
    'That person is no longer on the team.',
  ],
  request_changed: [
    'Заявку только что изменил кто-то другой. Проверьте её статус.',
    'Someone else has just changed this request. Check its status.',
  ],
  photo_unreadable: [
    'Не удалось прочитать фото. Выберите другое.',
    'The photo could not be read. Choose another one.',
  ],
  photo_unavailable: ['Прикрепите фото ещё раз.', 'Please attach the photo again.'],
  file_not_a_table: [
    'Это не таблица. Сохраните файл как CSV или .xlsx.',
    'This is not a table. Save the file as CSV or .xlsx.',
  ],
  import_has_errors: ['Сначала исправьте ошибки в файле.', 'Fix the errors in the file first.'],
  import_confirmation_required: [
    'Данные изменились. Проверьте итоги ещё раз.',
    'The data has changed. Please check the preview again.',
  ],
  import_state_conflict: [
    'С этим файлом уже работает кто-то другой.',
    'Someone else has already acted on this file.',
  ],
} satisfies Messages;
