import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { Client } from 'pg';

import { openCreditServer, startCreditServer } from '..';
import type { Environment } from '../settings';

const cleanups: (() => unknown)[] = [];
afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  jest.restoreAllMocks();
});

export const JPEG = { mime: 'image/jpeg', data: '/9j/4AAQSkZJRgABAQ==' };

export const question = (fields: object = {}) => ({
  deviceId: crypto.randomUUID(),
  requestId: crypto.randomUUID(),
  task: 'value',
  currency: 'EUR',
  text: 'Desk lamp',
  ...fields,
});

export async function newSqlite(): Promise<Environment> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'credits-'));
  cleanups.push(() => rmSync(DATA_DIR, { recursive: true }));
  return { DATA_DIR };
}

export async function newPostgres(): Promise<Environment> {
  const admin = new Client(process.env.TEST_DATABASE_URL);
  const name = `credits_${crypto.randomUUID().slice(0, 8)}`;
  await admin.connect();
  await admin.query(`CREATE DATABASE ${name}`);
  cleanups.push(() => admin.query(`DROP DATABASE ${name}`).finally(() => admin.end()));
  const url = new URL(process.env.TEST_DATABASE_URL!);
  url.pathname = name;
  return { DATABASE_URL: url.href };
}

export function clockAt(start = '2027-01-06T12:00:00Z') {
  let time = Date.parse(start);
  return {
    now: () => time,
    set: (to: string) => void (time = Date.parse(to)),
    advance: (milliseconds: number) => void (time += milliseconds),
  };
}

type Send = (path: string, init: RequestInit) => Response | Promise<Response>;

function clientOf(send: Send) {
  async function post(path: string, body: unknown, init: RequestInit = {}) {
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    const headers = { 'content-length': String(Buffer.byteLength(text)) };
    const response = await send(path, { method: 'POST', body: text, headers, ...init });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }
  return {
    send,
    post,
    assist: (fields?: object, init?: RequestInit) => post('/v1/assist', question(fields), init),
    remaining: async (fields: object) => (await post('/v1/credits', fields)).body.remaining,
  };
}

/** The routes without a socket, on a clock that the test moves. */
export async function open(environment: Environment = {}, clock = clockAt()) {
  const { app, close } = await openCreditServer({ ...(await newSqlite()), ...environment }, clock);
  cleanups.push(close);
  return clientOf((path, init) => app.request(path, init));
}

export async function listen(environment: Environment = {}) {
  const settings = { ...(await newSqlite()), PORT: '0', ...environment };
  const { url, close } = await startCreditServer(settings);
  cleanups.push(close);
  return { url, ...clientOf((path, init) => fetch(url + path, init)) };
}

export type ModelReply = { content: string | null } | { status: number; body: string } | 'hang';

/** A loopback endpoint that speaks the chat completions protocol. */
export async function modelEndpoint(reply: ModelReply, mayAnswer?: Promise<unknown>) {
  const calls: { path?: string; authorization?: string; body: Record<string, unknown> }[] = [];
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as Record<string, unknown>;
    calls.push({ path: request.url, authorization: request.headers.authorization, body });
    server.emit('asked');
    if (reply === 'hang') return;
    await mayAnswer;
    response.writeHead('status' in reply ? reply.status : 200, {
      'content-type': 'application/json',
    });
    const choice = { index: 0, finish_reason: 'stop', message: { role: 'assistant', ...reply } };
    response.end('status' in reply ? reply.body : JSON.stringify({ choices: [choice] }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  cleanups.push(() => server.close().closeAllConnections());
  return {
    calls,
    asked: () => once(server, 'asked'),
    settings: {
      MODEL_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      MODEL_NAME: 'house-model',
      MODEL_KEY: 'secret-key',
    },
  };
}

export const ESTIMATE = {
  content: '{"value": 12.5, "currency": "EUR", "sourceNote": "Typical used price."}',
};

/** A model that answers once `release` is called. */
export async function slowModel() {
  let release = (): void => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  return { ...(await modelEndpoint(ESTIMATE, released)), release };
}

/** Declares the tests for SQLite, and for PostgreSQL where one is at hand. */
export function onEachLedger(tests: (newStorage: () => Promise<Environment>) => void) {
  describe('on SQLite', () => tests(newSqlite));
  withPostgres('on PostgreSQL', () => tests(newPostgres));
}

export const withPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

export const silenceLog = () => jest.spyOn(console, 'error').mockImplementation(() => undefined);
