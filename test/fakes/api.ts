import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '@/api/generated';

export interface FakeRequest {
  method: string;
  path: string;
  /** The path segment that matched ":id". */
  id: string;
  query: URLSearchParams;
  body: Record<string, unknown>;
  authorization: unknown;
}

export type RouteHandler = (request: FakeRequest) => unknown;

/** Thrown by a handler to answer with an error. Without `status`, the connection fails. */
export class FakeFailure extends Error {
  constructor(
    readonly status?: number,
    readonly code?: ErrorCode,
  ) {
    super(`Fake failure with status ${status}`);
  }
}

export function failWith(status?: number, code?: ErrorCode): RouteHandler {
  return () => {
    throw new FakeFailure(status, code);
  };
}

export function createPage<Item>(items: Item[]): { items: Item[]; totalCount: number } {
  return { items, totalCount: items.length };
}

/** Answers the requests of every axios client created after it. An unknown route gives 404. */
export class FakeApi {
  readonly requests: FakeRequest[] = [];
  /** Wraps every handler, to inject faults. */
  intercept: (request: FakeRequest, handler: RouteHandler) => unknown = (request, handler) =>
    handler(request);
  private readonly handlers = new Map<string, RouteHandler>();

  constructor() {
    axios.defaults.adapter = (config) => this.handleRequest(config);
  }

  /** `route` has the form "PUT /medications/:id". */
  setRoute(route: string, handler: RouteHandler): void {
    this.handlers.set(route, handler);
  }

  listRequests(method: string, pathPrefix: string): FakeRequest[] {
    return this.requests.filter(
      (request) => request.method === method && request.path.startsWith(pathPrefix),
    );
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const url = new URL(config.url ?? '');
    const [id = ''] = /[0-9a-f-]{36}/.exec(url.pathname) ?? [];
    const request = {
      method: config.method?.toUpperCase() ?? '',
      path: url.pathname,
      id,
      query: url.searchParams,
      body: config.data ? JSON.parse(config.data) : {},
      authorization: config.headers.Authorization,
    };
    const route = `${request.method} ${id ? request.path.replace(id, ':id') : request.path}`;
    const response = { status: 200, statusText: '', headers: {}, config };
    this.requests.push(request);

    try {
      const handler = this.handlers.get(route) ?? failWith(404, 'notFound');
      return { ...response, data: JSON.stringify(await this.intercept(request, handler)) };
    } catch (error) {
      if (!(error instanceof FakeFailure)) throw error;
      const { status, code, message } = error;
      const errorResponse = status ? { ...response, status, data: { code, message } } : undefined;
      throw new AxiosError(message, undefined, config, undefined, errorResponse);
    }
  }
}
