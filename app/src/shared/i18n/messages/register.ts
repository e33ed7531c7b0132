import type { Messages } from '../messageTypes';

export const registerMessages = {
  title: ['Реестр', 'Register'],
  empty: ['В реестре пока пусто', 'The register is empty'],
  search: ['Адрес, квартира или счёт', 'Address, apartment or account'],
  apartment: ['Квартира', 'Apartment'],
  balance: ['Сальдо', 'Balance'],
  buildings: ['Дома', 'Buildings'],
  importApartments: ['Загрузить квартиры', 'Import apartments'],
  importMeters: ['Загрузить счётчики', 'Import meters'],
  newApartment: ['Новая квартира', 'New apartment'],
  newBuilding: ['Новый дом', 'New building'],
  newMeter: ['Новый счётчик', 'New meter'],
  openingBalanceHint: ['переплата — с минусом', 'negative for credit'],
  initialValue: ['Текущее показание', 'Current reading'],
  retiredHint: [
    'История сохранится, показания приниматься не будут',
    'It keeps its history and takes no readings',
  ],
  residents: ['Жители', 'Residents'],
  noResidents: ['Никто не привязал эту квартиру', 'Nobody has linked this apartment'],
  revoke: ['Закрыть доступ', 'Revoke access'],
  revokeHint: [
    'Человек сразу перестанет видеть данные этой квартиры.',
    'This person will lose access to the apartment at once.',
  ],
} satisfies Messages;
