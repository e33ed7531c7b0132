import { renderSignedInApp } from '@test/app/renderApp';
import { recording } from '@test/app/standInBackend';
import { screen, waitFor } from '@testing-library/react-native';
import { getLastNotificationResponse, scheduleNotificationAsync } from 'expo-notifications';

test('the notification that launched the app opens its screen', async () => {
  const content = { data: { path: `/app/notices/${recording.ids.notices}` } };
  getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content } } });

  await renderSignedInApp('resident');

  expect(await screen.findByText(/We are replacing valves/)).toBeOnTheScreen();
});

test('reminders are handed to the system’s scheduler', async () => {
  scheduleNotificationAsync.mockClear();

  await renderSignedInApp('resident');

  await waitFor(() => {
    const titles = scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);
    expect(titles).toContain('Today is the last day for readings');
  });
});
