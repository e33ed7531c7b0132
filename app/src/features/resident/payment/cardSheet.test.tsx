import { SHEET_RETURN_MESSAGE } from '@podyezd/domain';
import { openScreen, renderSignedInApp } from '@test/app/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

async function openCardSheet() {
  const { backend } = await renderSignedInApp('resident');
  const payment = backend.responses['POST /payments'];
  backend.handleRoute(`GET /payments/${payment.id}`, () => ({ data: payment }));
  await openScreen('BillPayment');
  fireEvent.press(await screen.findByText(/^Pay 3,450.00/));
  return { payment, webView: await screen.findByLabelText('Card payment') };
}

test('the WebView opens the payment’s sheet and allows no plain HTTP', async () => {
  const { payment, webView } = await openCardSheet();

  expect(webView.props.source).toEqual({ uri: payment.sheetUrl });
  expect(webView.props.originWhitelist).toEqual(['https://*', 'about:*']);
});

test('returning from the sheet shows processing until the server confirms', async () => {
  const { webView } = await openCardSheet();

  fireEvent(webView, 'message', { nativeEvent: { data: SHEET_RETURN_MESSAGE } });

  expect(await screen.findByText('Processing the payment')).toBeOnTheScreen();
});

test('other messages from the bank’s page leave the sheet open', async () => {
  const { webView } = await openCardSheet();

  fireEvent(webView, 'message', { nativeEvent: { data: 'succeeded' } });

  expect(screen.getByLabelText('Card payment')).toBeOnTheScreen();
});

test('a sheet that failed to load opens again on retry', async () => {
  const { payment, webView } = await openCardSheet();
  fireEvent(webView, 'error');

  fireEvent.press(screen.getByText('Try again'));

  expect(screen.getByLabelText('Card payment').props.source).toEqual({ uri: payment.sheetUrl });
});
