import type { Api } from '@podyezd/server/http/route';
import { cors } from 'hono/cors';
import { html } from 'hono/html';
import QRCode from 'qrcode';
import { z } from 'zod';
import { SERVER_TIME_HEADER } from '@podyezd/domain';
import { SAMPLE_SUPPLIER_PAYLOAD } from '../demoValues';
import type { DemoClock } from './demoClock';
import type { Outbox } from './outbox';

const clockChangeSchema = z.object({ day: z.int().min(1).max(28) });

export function registerDevRoutes(api: Api, outbox: Outbox, clock: DemoClock): void {
  // Metro serves the web app from another port than the API.
  api.use(cors({ exposeHeaders: [SERVER_TIME_HEADER] }));

  api.get('/dev/outbox.json', (http) => http.json(outbox.messages));
  api.get('/dev/outbox', (http) =>
    http.html(
      html`<!doctype html><meta charset="utf-8" /><meta http-equiv="refresh" content="3" /><title>
          Outbox
        </title>
        <h1>Outbox</h1>
        ${outbox.messages.map(
          ({ to, text }) =>
            html`<h3>${to}</h3>
              <pre>${text}</pre>`,
        )}`,
    ),
  );

  api.post('/dev/clock', async (http) => {
    await clock.advanceToDay(clockChangeSchema.parse(await http.req.json()).day);
    return http.json({ now: clock.now() });
  });

  api.get('/dev/supplier-qr.json', async (http) =>
    http.json({ imageUrl: await QRCode.toDataURL(SAMPLE_SUPPLIER_PAYLOAD, { scale: 8 }) }),
  );
}
