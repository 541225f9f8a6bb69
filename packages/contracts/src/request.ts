import type { Endpoint } from './declare';

export interface HttpRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: string | undefined;
}

/** Spells a call to a declared endpoint as HTTP. Lists in a query are joined by commas. */
export function toRequest(
  endpoint: Endpoint,
  input: { params?: unknown; query?: unknown; body?: unknown },
  token: string | undefined,
): HttpRequest {
  const params = (input.params ?? {}) as Record<string, string>;
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const query = new URLSearchParams(
    Object.entries(input.query ?? {})
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]): [string, string] => [name, String(value)]),
  ).toString();
  const hasBody = input.body !== undefined;
  return {
    method: endpoint.method,
    path: query ? `${path}?${query}` : path,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(hasBody && { 'content-type': 'application/json' }),
    },
    body: hasBody ? JSON.stringify(input.body) : undefined,
  };
}
