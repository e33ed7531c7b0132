import { formatMoney } from '@podyezd/domain';
import { html } from 'hono/html';
import type { BankOrder } from './orderBook';

const TEXTS = {
  ru: {
    title: 'Тестовый банк',
    card: 'Номер карты',
    pay: 'Оплатить',
    hint: 'Деньги не списываются. Карта 4242 проходит, любая другая отклоняется.',
  },
  en: {
    title: 'Test bank',
    card: 'Card number',
    pay: 'Pay',
    hint: 'No money moves. Card 4242 succeeds; any other card is declined.',
  },
};

export function renderCardForm({
  request: { language, amount },
}: BankOrder): ReturnType<typeof html> {
  const texts = TEXTS[language];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${texts.title}</title>
        <style>
          body {
            margin: 0;
            padding: 20px;
            color: #0f172a;
            font:
              15px/21px system-ui,
              sans-serif;
          }
          form {
            display: grid;
            gap: 16px;
            max-width: 380px;
            margin: auto;
          }
          section {
            display: grid;
            gap: 8px;
            padding: 20px;
            border-radius: 18px;
            background: #1e293b;
            color: #fff;
          }
          h2 {
            margin: 0 0 40px;
            font-size: 17px;
          }
          input,
          button {
            min-width: 0;
            padding: 14px;
            border: 0;
            border-radius: 12px;
            font:
              600 17px system-ui,
              sans-serif;
          }
          button {
            background: #1d4ed8;
            color: #fff;
          }
          p {
            margin: 0;
            color: #475569;
          }
        </style>
      </head>
      <body>
        <form method="post">
          <section>
            <h2>${texts.title}</h2>
            <label for="card">${texts.card}</label>
            <input id="card" name="card" inputmode="numeric" autocomplete="off" required />
          </section>
          <button>${texts.pay} ${formatMoney(amount, language)}</button>
          <p>${texts.hint}</p>
        </form>
      </body>
    </html>`;
}
