import { SERVER_TIME_HEADER } from '@podyezd/domain';
import recording from './dist/recording.json';

export { recording };

/** Answers from the recorded demo data. A route is a method and a path, such as `GET /me`. */
export function createStandInBackend(account: 'resident' | 'staff' | 'plumber') {
  const responses = JSON.parse(JSON.stringify(recording[account]));
  const handlers = new Map();
  const requests = [];

  function respond(route: string, request) {
    if (handlers.has(route)) return handlers.get(route)(request);
    return route in responses
      ? { data: responses[route] }
      : { status: 404, data: { code: 'not_found' } };
  }

  return {
    responses,

    /** `handler` returns `{status, data, headers}`, or throws to simulate a network failure. */
    handleRoute: (route: string, handler) => handlers.set(route, handler),

    listRequests: (route: string) => requests.filter((request) => request.route === route),

    async httpAdapter({ method, url, data, params, headers }) {
      const route = `${method.toUpperCase()} ${url}`;
      const request = { route, params, headers, body: data && JSON.parse(data) };
      requests.push(request);
      return {
        status: 200,
        headers: { [SERVER_TIME_HEADER]: recording.serverTime },
        ...(await respond(route, request)),
      };
    },
  };
}
