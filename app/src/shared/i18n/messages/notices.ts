import type { Messages } from '../messageTypes';

export const noticeMessages = {
  title: ['Объявления', 'Notices'],
  notice: ['Объявление', 'Notice'],
  new: ['Новое объявление', 'New notice'],
  empty: ['Объявлений пока нет', 'No notices yet'],
  emptyHint: [
    'Здесь будут отключения, работы и новости дома.',
    'Outages, planned work and news will appear here.',
  ],
  kind: ['Тема', 'Kind'],
  kind_water_outage: ['Отключение воды', 'Water outage'],
  kind_power_outage: ['Отключение света', 'Power outage'],
  kind_planned_work: ['Плановые работы', 'Planned work'],
  kind_news: ['Новости', 'News'],
  headline: ['Заголовок', 'Title'],
  body: ['Текст', 'Text'],
  start: ['Начало', 'Start'],
  end: ['Окончание', 'End'],
  now: ['Сейчас', 'Now'],
  inDays: [
    { one: 'через %{count} день', few: 'через %{count} дня', many: 'через %{count} дней' },
    { one: 'in %{count} day', other: 'in %{count} days' },
  ],
  published: ['Опубликовано %{time}', 'Published %{time}'],
  corrected: ['Исправлено %{time}', 'Corrected %{time}'],
  allBuildings: ['Все дома', 'All buildings'],
  buildingCount: [
    { one: '%{count} дом', few: '%{count} дома', many: '%{count} домов' },
    { one: '%{count} building', other: '%{count} buildings' },
  ],
  preview: ['Так увидят жители', 'What residents will see'],
  reach: [
    {
      one: 'Получит %{count} житель',
      few: 'Получат %{count} жителя',
      many: 'Получат %{count} жителей',
    },
    { one: 'Reaches %{count} resident', other: 'Reaches %{count} residents' },
  ],
  withdrawTitle: ['Отозвать объявление?', 'Withdraw this notice?'],
} satisfies Messages;
