import { expect, test } from 'vitest';
import { getServiceKind } from './serviceKind';

test.each([
  ['Холодное водоснабжение', 'cold_water'],
  ['ГВС', 'hot_water'],
  ['Горячее водоснабжение', 'hot_water'],
  ['Водоотведение', 'sewerage'],
  ['Электроэнергия, ночь', 'electricity_night'],
  ['Электроэнергия Т2', 'electricity_night'],
  ['Electricity, day', 'electricity_day'],
  ['Электроэнергия на СОИ', 'common_area'],
  ['Перерасчёт за горячую воду, сентябрь', 'recalculation'],
  ['Газоснабжение', 'gas'],
  ['Стрижка газона', 'other'],
  ['Heating', 'heat'],
  ['Взнос на капитальный ремонт', 'capital_repair'],
])('%s is classified as %s', (service, expected) => {
  expect(getServiceKind(service)).toBe(expected);
});
