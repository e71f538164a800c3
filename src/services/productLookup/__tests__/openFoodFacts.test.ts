import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createOpenFoodFacts } from '../openFoodFacts';

const CODE = '2000000000015';
const { signal } = new AbortController();
let respond: (response: ServerResponse, request: IncomingMessage) => void;
const server = createServer((request, response) => respond(response, request));
const baseUrl = () => `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
const lookup = (timeoutMs?: number) =>
  createOpenFoodFacts({ baseUrl: baseUrl(), userAgent: 'App/1 (a@example.org)', timeoutMs });
const hit = (product: unknown) => JSON.stringify({ status: 1, product });
const found = (product: object) => ({
  outcome: 'found',
  product: { name: null, brand: null, imageUrl: null, ...product },
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test.each([
  [
    200,
    hit({ product_name: ' Crème\n brûlée ', brands: ', Acme,Acme Group', image_url: 'front.jpg' }),
    found({ name: 'Crème brûlée', brand: 'Acme', imageUrl: 'front.jpg' }),
  ],
  [200, hit({ product_name: '', brands: 'Acme' }), found({ brand: 'Acme' })],
  [200, hit({ product_name: 'x'.repeat(300), brands: null }), found({ name: 'x'.repeat(120) })],
  [200, hit(undefined), found({})],
  [200, '{"status":0}', { outcome: 'unknown' }],
  [404, '{"status":0}', { outcome: 'unknown' }],
  [429, '<html>Slow down</html>', { outcome: 'busy' }],
  [503, '<html>Overloaded</html>', { outcome: 'busy' }],
  [200, '<html>Sign in to this network</html>', { outcome: 'noAnswer' }],
  [500, '', { outcome: 'noAnswer' }],
])('HTTP %i with %s', async (status, body, answer) => {
  respond = (response) => response.writeHead(status).end(body);
  expect(await lookup().find(CODE, signal)).toEqual(answer);
});

test('asks for every product type, names the app and follows the redirect', async () => {
  const seen: unknown[] = [];
  respond = (response, { url, headers }) => {
    seen.push([url, headers['user-agent']]);
    if (url === '/beauty') response.end(hit({ product_name: 'Soap' }));
    else response.writeHead(302, { location: '/beauty' }).end();
  };
  expect(await lookup().find(CODE, signal)).toEqual(found({ name: 'Soap' }));
  expect(seen[0]).toEqual([
    `/api/v2/product/${CODE}.json?fields=product_name,brands,image_url&product_type=all`,
    'App/1 (a@example.org)',
  ]);
});

test('gives up on a silent server', async () => {
  respond = () => undefined;
  expect(await lookup(30).find(CODE, signal)).toEqual({ outcome: 'noAnswer' });
});

test('fetches an image, unless it is missing, huge or not on the web', async () => {
  respond = (response, { url }) =>
    response.writeHead(url === '/gone' ? 404 : 200).end(Buffer.alloc(url === '/huge' ? 6e6 : 3));
  expect(await lookup().image(`${baseUrl()}/front.jpg`, signal)).toHaveLength(3);
  for (const url of [`${baseUrl()}/gone`, `${baseUrl()}/huge`, 'data:,abc']) {
    expect(await lookup().image(url, signal)).toBeNull();
  }
});
