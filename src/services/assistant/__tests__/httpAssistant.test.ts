import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpAssistant } from '../httpAssistant';

const balance = { remaining: 0, periodEnd: '2027-02-01T00:00:00.000Z' };

async function creditsFrom(listener: RequestListener, waitMs?: number) {
  const server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  const reply = await createHttpAssistant(address, waitMs).credits({ deviceId: 'any' });
  server.close().closeAllConnections();
  return reply;
}

it.each([
  [200, JSON.stringify(balance), balance],
  [402, JSON.stringify({ error: 'no_credits', balance }), { error: 'no_credits', balance }],
  [200, JSON.stringify({ ...balance, remaining: -1 }), { error: 'malformed_answer', isLost: true }],
  [200, '<html>Sign in to this Wi-Fi', { error: 'malformed_answer', isLost: true }],
  [502, 'Bad Gateway', { error: 'malformed_answer', isLost: true }],
])('reads HTTP %i with %s', async (status, body, expected) => {
  const reply = await creditsFrom((request, response) =>
    response.writeHead(request.url === '/v1/credits' ? status : 404).end(body),
  );
  expect(reply).toEqual(expected);
});

it('tells a slow server from one that cannot be reached', async () => {
  expect(await creditsFrom((_, response) => response.write('{'), 100)).toEqual({
    error: 'model_timeout',
    isLost: true,
  });
  expect(await creditsFrom((request) => request.socket.destroy())).toEqual({
    error: 'unreachable',
    isLost: true,
  });
});

it('has a server only where the build names one', () => {
  expect(['', ' ', '/'].map((url) => createHttpAssistant(url).hasServer)).toEqual([
    false,
    false,
    true,
  ]);
});
