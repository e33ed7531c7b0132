import { openScreen, renderSignedInApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useSessionStore } from '@/store/sessionStore';

// The real component decides which props reach the native view.
jest.unmock('react-native/Libraries/Image/Image');

test('the native image view receives the bearer header', async () => {
  await renderSignedInApp('resident');
  await openScreen('Main', { screen: 'Chat' });

  const thumbnail = await screen.findByLabelText('Photo 1 of 1');

  const { props } = thumbnail.find((node) => typeof node.type === 'string' && node.props.source);
  expect(Platform.OS === 'android' ? props.headers : props.source[0].headers).toEqual({
    Authorization: `Bearer ${useSessionStore.getState().token}`,
  });
});
