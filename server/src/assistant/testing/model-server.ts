import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { ModelMessage } from '../model/completions';

export interface ModelRequest {
  model?: string;
  messages: ModelMessage[];
  tools: { type: string; function: { name: string; parameters: { properties: object; required: string[] } } }[];
}

export type Behaviour = (response: ServerResponse, request: ModelRequest) => unknown;

export const sendsRaw =
  (body: string, status = 200): Behaviour =>
  (response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(body);

export const completes = (message: object, finish_reason = 'stop') =>
  sendsRaw(
    JSON.stringify({
      object: 'chat.completion',
      choices: [{ index: 0, finish_reason, message: { role: 'assistant', ...message } }],
    }),
  );

export const says = (content: string) => completes({ content });

export function calls(name: string, args: unknown) {
  const called = { name, arguments: typeof args === 'string' ? args : JSON.stringify(args) };
  return completes(
    { content: null, tool_calls: [{ id: 'call00001', type: 'function', function: called }] },
    'tool_calls',
  );
}

export const repeatsToolResult: Behaviour = (response, request) =>
  says(request.messages.at(-1)?.content ?? '')(response, request);

export const isLoading = sendsRaw('{"error":{"code":503,"message":"Loading model","type":"unavailable_error"}}', 503);

/** A stand-in for llama.cpp's server, on loopback. It follows its script in order, then repeats the last step. */
export async function startModelServer(...script: Behaviour[]) {
  const requests: (ModelRequest & { authorization?: string })[] = [];
  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') return response.writeHead(404).end();
    const body = (await json(request)) as ModelRequest;
    requests.push({ ...body, authorization: request.headers.authorization });
    return (script[requests.length - 1] ?? script.at(-1))?.(response, body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1/chat/completions`,
    requests,
    close: () => void server.close().closeAllConnections(),
  };
}
