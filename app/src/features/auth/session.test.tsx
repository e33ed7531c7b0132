import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderApp, renderSignedInApp } from '@test/app/renderApp';
import { createStandInBackend } from '@test/app/standInBackend';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';

async function signIn() {
  const backend = createStandInBackend('resident');
  const user = backend.responses['GET /me'];
  backend.handleRoute('POST /auth/start', () => ({
    data: { contact: 'anna@example.org', channel: 'email' },
  }));
  backend.handleRoute('POST /auth/verify', () => ({ data: { token: 'secret-token', user } }));
  renderApp(backend);
  fireEvent.changeText(await screen.findByLabelText('Phone or e-mail'), 'anna@example.org');
  fireEvent.press(screen.getByText('Get a code'));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123456');
  await screen.findByText('Scan QR');
  return backend;
}

test('the token is kept in secure storage only', async () => {
  await signIn();

  expect(await getItemAsync('podyezd.token')).toBe('secret-token');
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain('secret-token');
});

test('requests carry the token as a bearer header', async () => {
  const backend = await signIn();

  expect(backend.listRequests('GET /apartments')[0].headers.Authorization).toBe(
    'Bearer secret-token',
  );
});

test('a 401 deletes the token and shows sign-in', async () => {
  const { backend, socket } = await renderSignedInApp('resident');

  backend.handleRoute('GET /me', () => ({ status: 401 }));
  await act(async () => socket.emitEvent({ type: 'ready' }));

  expect(await screen.findByText('Get a code')).toBeOnTheScreen();
  expect(await getItemAsync('podyezd.token')).toBeNull();
});
