import type { Messages } from '../messageTypes';

export const teamMessages = {
  title: ['Команда', 'Team'],
  role: ['Роль', 'Role'],
  role_staff: ['Диспетчер', 'Dispatcher'],
  role_tradesperson: ['Мастер', 'Tradesperson'],
  role_admin: ['Администратор', 'Administrator'],
  rolesHint: [
    'Мастер видит только свои заявки. Администратор также управляет командой и настройками.',
    'A tradesperson sees only their own jobs. An administrator also manages the team and settings.',
  ],
  invite: ['Пригласить', 'Invite'],
  invited: ['Ждут ответа', 'Invited'],
  invitedBy: ['%{companyName} приглашает вас в команду', '%{companyName} invites you to its team'],
  join: ['Принять', 'Join'],
  remove: ['Убрать из команды', 'Remove from the team'],
  removeHint: [
    'Незавершённые заявки вернутся диспетчерам.',
    'Their unfinished jobs will return to the dispatchers.',
  ],
} satisfies Messages;
