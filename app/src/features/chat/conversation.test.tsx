import { openScreen, renderSignedInApp } from '@test/app/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function sendMessage(text: string) {
  await openScreen('Main', { screen: 'Chat' });
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  fireEvent.press(screen.getByLabelText('Send'));
}

test('an acknowledged message moves from the draft into the conversation', async () => {
  await renderSignedInApp('resident');

  await sendMessage('Is the lift working?');

  expect(await screen.findByText('Is the lift working?')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
});

test('the draft survives a send that is never acknowledged', async () => {
  const { socket } = await renderSignedInApp('resident');
  socket.send = () => undefined;

  await sendMessage('Is anyone there?');
  fireEvent.press(await screen.findByText('OK'));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Is anyone there?');
});
