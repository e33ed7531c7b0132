import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';
import { createApp } from '@/createApp';
import { navigationRef } from '@/navigation/linking';
import { usePaymentAttemptStore } from '@/store/paymentAttemptStore';
import { clearSession, startSession } from '@/store/sessionStore';
import { createEchoSocket } from './echoSocket';
import { createStandInBackend } from './standInBackend';

const API_URL = 'https://podyezd.example.org';

beforeEach(async () => {
  jest.useFakeTimers();
  await clearSession();
  usePaymentAttemptStore.setState(usePaymentAttemptStore.getInitialState());
  await AsyncStorage.clear();
});

export function renderApp(backend) {
  const socket = createEchoSocket(backend);
  const App = createApp({
    apiUrl: API_URL,
    httpAdapter: backend.httpAdapter,
    openSocket: socket.open,
  });
  render(<App />);
  return { backend, socket };
}

export async function renderSignedInApp(account) {
  const backend = createStandInBackend(account);
  await startSession({ token: 'stored-token', user: backend.responses['GET /me'] });
  const app = renderApp(backend);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return app;
}

export function openScreen(name: string, params?: object) {
  return act(async () => navigationRef.navigate(name, params));
}
