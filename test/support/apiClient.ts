import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

/** `send` resolves for any status; the method shortcuts reject with `{status, code, params}`. */
export function createApiClient(baseUrl: string, token?: string) {
  async function send(method: string, path: string, body?: unknown) {
    const isRaw = body instanceof FormData || body instanceof Uint8Array;
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isRaw && { 'content-type': 'application/json' }),
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  const createShortcut = (method: string) => async (path: string, requestBody?: unknown) => {
    const { status, body } = await send(method, path, requestBody);
    if (status < 300) return body;
    throw Object.assign(new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`), {
      status,
      ...body,
    });
  };
  const get = createShortcut('GET');

  async function listAll(path: string) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await get(
        cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}` : path,
      );
      items.push(...page.items);
      cursor = page.next;
    }
    return items;
  }

  /** Sends only the headers of an upload, and resolves to the server's early answer. */
  async function declareUpload(path: string, byteCount: number) {
    const headers = { authorization: `Bearer ${token}`, 'content-length': byteCount };
    const upload = request(`${baseUrl}${path}`, { method: 'POST', headers });
    upload.flushHeaders();
    const body = await json((await once(upload, 'response'))[0]);
    upload.destroy();
    return body;
  }

  return {
    baseUrl,
    token,
    send,
    get,
    listAll,
    declareUpload,
    post: createShortcut('POST'),
    put: createShortcut('PUT'),
    patch: createShortcut('PATCH'),
    delete: createShortcut('DELETE'),
  };
}
