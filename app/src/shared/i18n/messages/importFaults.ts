import type { Messages } from '../messageTypes';

export const importFaultMessages = {
  encoding_mismatch: ['файл сохранён в другой кодировке', 'the file was saved in another encoding'],
  file_not_a_table: [
    'файл повреждён или не является таблицей',
    'the file is damaged or is not a table',
  ],
  file_too_large: [
    'содержимое файла больше %{hint} МБ; сохраните его как CSV',
    'the file’s content exceeds %{hint} MB; save it as CSV',
  ],
  too_many_rows: ['строк больше %{hint}', 'there are more than %{hint} rows'],
  no_data_rows: ['под заголовком нет данных', 'there is no data under the header'],
  header_not_found: [
    'не найдена строка с названиями столбцов; проверьте их и кодировку',
    'no row of column names was found; check the names and the encoding',
  ],
  several_sheets: [
    'данные есть на нескольких листах; оставьте один',
    'several sheets hold data; keep one',
  ],
  quote_not_closed: ['не закрыта кавычка', 'a quotation mark is not closed'],
  more_cells_than_header: [
    'ячеек больше, чем столбцов: возможно, запятая разделила число',
    'more cells than columns: a comma may have split a number',
  ],
  column_missing: ['нет такого столбца', 'this column is missing'],
  column_repeated: ['таких столбцов два; оставьте один', 'there are two such columns; keep one'],
  missing: ['ячейка пуста', 'the cell is empty'],
  invalid: ['значение не распознано', 'the value is not recognised'],
  too_long: ['слишком длинный текст', 'the text is too long'],
  not_a_number: ['не число', 'not a number'],
  not_a_date: ['не дата; нужно ДД.ММ.ГГГГ', 'not a date; use DD.MM.YYYY'],
  ambiguous: [
    'читается двояко; пишите числа без разделителя тысяч, а даты — ДД.ММ.ГГГГ',
    'can be read two ways; write numbers without a thousands separator, and dates as DD.MM.YYYY',
  ],
  too_many_decimals: [
    'слишком много знаков после запятой; округлите',
    'too many decimals; round it',
  ],
  out_of_range: ['вне допустимых пределов', 'out of range'],
  in_future: ['дата ещё не наступила', 'the date is in the future'],
  in_scientific_notation: [
    'Excel округлил номер; задайте столбцу текстовый формат',
    'Excel rounded the number; format the column as text',
  ],
  unknown: ['нет в реестре', 'not in the register'],
  conflict: ['уже есть в строке %{hint} с другими данными', 'also on row %{hint}, with other data'],
  too_many_lines: ['в счёте больше %{hint} строк', 'the bill has more than %{hint} lines'],
  register_row_invalid: [
    'строка не похожа на запись реестра банка',
    'this is not a row of a bank register',
  ],
  trailer_missing: [
    'нет итоговой строки: файл обрезан',
    'the closing line is missing: the file is cut short',
  ],
  trailer_mismatch: [
    'итог не сходится: по строкам выходит %{hint}',
    'the closing line disagrees: the rows give %{hint}',
  ],
  row_repeated: ['повторяет строку %{hint}', 'repeats row %{hint}'],
  row_skipped: ['пропущена как примечание', 'skipped as a note'],
  differs_from_product: ['тариф × объём = %{hint}', 'tariff × volume = %{hint}'],
  differs_from_first_row: ['в первой строке — %{hint}', 'the first row has %{hint}'],
  absent_from_file: [
    'был в прошлом месяце, но в файле его нет',
    'billed last month, but absent from the file',
  ],
  unassigned: [
    'нет в реестре; платёж будет ждать разбора',
    'not in the register; the payment will wait to be assigned',
  ],
  already_imported: [
    'уже загружен с суммой %{hint} и будет пропущен',
    'already imported with amount %{hint}, and will be skipped',
  ],
  kept_unchanged: [
    'останется %{hint}; исправить можно вручную',
    'stays %{hint}; correct it by hand',
  ],
  similar_exists: [
    'будет создан, хотя есть похожий: %{hint}',
    'will be created, though a similar one exists: %{hint}',
  ],
} satisfies Messages;
