import { createProof, PAID_INVOICE } from '../../test/support/api-samples';

/** Sends `route`, such as "GET /health". A string `body` is sent as is, any other as JSON. */
export async function sendRequest(api, route, { token, body, headers } = {}) {
  const [method, path] = route.split(' ');
  const response = await fetch(api.url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: text && JSON.parse(text),
  };
}

export async function createAccount(api, proof = createProof()) {
  const { body } = await sendRequest(api, 'POST /accounts', {
    body: { proof },
  });
  return body.token;
}

export async function createCompanionKey(api, token) {
  const { body } = await sendRequest(api, 'POST /companion-keys', {
    token,
    body: {},
  });
  return body.key;
}

export function deliverInvoice(api, key, overrides = {}) {
  return sendRequest(api, 'POST /invoices/paid', {
    token: key,
    body: { ...PAID_INVOICE, ...overrides },
  });
}

export function pushRecords(api, token, records) {
  return sendRequest(api, 'POST /sync/push', { token, body: { records } });
}

export async function pullPage(api, token, since?) {
  const query = since ? `?since=${since}` : '';
  return (await sendRequest(api, `GET /sync/pull${query}`, { token })).body;
}
