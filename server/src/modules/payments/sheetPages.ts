import { formatMoney, SHEET_RETURN_MESSAGE, type Language } from '@podyezd/domain';
import { html, raw } from 'hono/html';
import { generateToken } from '../../crypto';

const TEXTS = {
  ru: {
    title: 'Оплата картой',
    waiting: 'Проверяем платёж. Результат появится в приложении.',
    closed: 'Этот платёж уже завершён. Результат — в приложении.',
  },
  en: {
    title: 'Card payment',
    waiting: 'Checking the payment. The result will appear in the app.',
    closed: 'This payment has ended. See the result in the app.',
  },
};

const STYLES = `
  :root { color-scheme: light dark; --page: #f5f7fa; --ink: #0f172a; --faint: #5b6b82; }
  @media (prefers-color-scheme: dark) { :root { --page: #0a0e14; --ink: #f1f5f9; --faint: #94a3b8; } }
  html, body { height: 100%; margin: 0; }
  body { display: flex; flex-direction: column; background: var(--page); color: var(--ink); font: 15px/21px system-ui, sans-serif; }
  header { display: flex; gap: 16px; align-items: center; justify-content: space-between; padding: 16px 20px; }
  header span { color: var(--faint); overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 20px; white-space: nowrap; }
  iframe { flex: 1; width: 100%; border: 0; border-radius: 20px 20px 0 0; background: #fff; }
  p { margin: auto; padding: 24px; color: var(--faint); text-align: center; }`;

// The return page loads inside the sheet's frame, or replaces the sheet after 3-D Secure.
const RETURN_SCRIPT = `
  const message = ${JSON.stringify(SHEET_RETURN_MESSAGE)};
  top.postMessage(message, '*');
  (window.ReactNativeWebView ?? parent.ReactNativeWebView)?.postMessage(message);`;

interface PageContent {
  language: Language;
  body: ReturnType<typeof html>;
  script?: string;
  status?: number;
}

async function renderPage({ language, body, script = '', status }: PageContent): Promise<Response> {
  const nonce = generateToken();
  const page = await html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${TEXTS[language].title}</title>
        <style nonce="${nonce}">
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        ${body}
        <script nonce="${nonce}">
          ${raw(script)};
        </script>
      </body>
    </html>`;
  // Frames are unrestricted because 3-D Secure navigates to the card issuer's own origin.
  const policy = `default-src 'none'; style-src 'nonce-${nonce}'; script-src 'nonce-${nonce}'; frame-src https: http:`;
  return new Response(page.toString(), {
    status,
    headers: {
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': policy,
      'cache-control': 'no-store',
    },
  });
}

export interface CardSheet {
  language: Language;
  payeeName: string;
  amount: number;
  formUrl: string;
}

export function renderSheetPage({
  language,
  payeeName,
  amount,
  formUrl,
}: CardSheet): Promise<Response> {
  const body = html`<header>
      <span>${payeeName}</span>
      <h1>${formatMoney(amount, language)}</h1>
    </header>
    <iframe src="${formUrl}" title="${TEXTS[language].title}" allow="payment"></iframe>`;
  return renderPage({ language, body });
}

export function renderClosedSheetPage(): Promise<Response> {
  const body = html`<p>${TEXTS.ru.closed}<br /><span lang="en">${TEXTS.en.closed}</span></p>`;
  return renderPage({ language: 'ru', body, status: 404 });
}

export function renderReturnPage(language: Language): Promise<Response> {
  return renderPage({
    language,
    body: html`<p>${TEXTS[language].waiting}</p>`,
    script: RETURN_SCRIPT,
  });
}
