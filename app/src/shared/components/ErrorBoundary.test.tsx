import { renderApp } from '@test/app/renderApp';
import { createStandInBackend } from '@test/app/standInBackend';
import { screen } from '@testing-library/react-native';
import { startSession } from '@/store/sessionStore';

test('a render error shows a way to restart instead of a blank screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const backend = createStandInBackend('resident');
  backend.responses['GET /apartments'].items = [null];
  await startSession({ token: 'token', user: backend.responses['GET /me'] });

  renderApp(backend);

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
});
