import createClient from 'openapi-fetch';

import type { paths } from '@/api/schema';
import type { BatchReply } from '@/api/types';

import {
  createReplyError,
  hasKey,
  readRetryAfterMs,
  runHttpCall,
  type HttpCall,
  type HttpResult,
  type TimedHttpResult,
} from './httpTransport';
import type { ApiClient, CompanyCredentials, Credentials } from './types';

const DEFAULT_TIMEOUT_MS = 30_000;
/** For requests that make many platform calls, or that carry a large body. */
const LONG_TIMEOUT_MS = 90_000;
/** After a slow download, or a suspension of the app, the Date header is no longer the time. */
const MAX_CLOCK_SAMPLE_DURATION_MS = 4_000;

function createHeaders({ accessToken, env }: Credentials): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}`, 'X-Env': env };
}

function createOptions(credentials: CompanyCredentials, signal: AbortSignal) {
  const params = { query: { company: credentials.company } };
  return { headers: createHeaders(credentials), params, signal };
}

function isReplyToBatch(body: unknown, batchId: string): body is BatchReply {
  return hasKey(body, 'results') && (body as BatchReply).batchId === batchId;
}

/** A reply counts as a success only in its expected form: a captive portal answers 200 too. */
export function createHttpApiClient(baseUrl: string): ApiClient {
  const client = createClient<paths>({ baseUrl });
  const clockListeners = new Set<(offsetMs: number) => void>();

  function reportClockOffset({ response, durationMs }: TimedHttpResult<unknown>): void {
    const offsetMs = Date.parse(response.headers.get('Date') ?? '') - Date.now();
    if (Number.isNaN(offsetMs) || durationMs > MAX_CLOCK_SAMPLE_DURATION_MS) return;
    clockListeners.forEach((listener) => listener(offsetMs));
  }

  function readJson<Data>(result: HttpResult<Data>, expectedKey: keyof Data & string): Data {
    if (!result.data || !hasKey(result.data, expectedKey)) throw createReplyError(result);
    return result.data;
  }

  async function requestJson<Data>(
    expectedKey: keyof Data & string,
    call: HttpCall<Data>,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<Data> {
    const result = await runHttpCall(call, timeoutMs);
    const data = readJson(result, expectedKey);
    reportClockOffset(result);
    return data;
  }

  async function requestBytes(mimeType: string, call: HttpCall<ArrayBuffer>): Promise<Uint8Array> {
    const result = await runHttpCall(call, LONG_TIMEOUT_MS);
    const hasExpectedType = result.response.headers.get('Content-Type')?.startsWith(mimeType);
    if (!result.data || !hasExpectedType) throw createReplyError(result);
    return new Uint8Array(result.data);
  }

  async function requestNoContent(call: HttpCall<unknown>): Promise<void> {
    const result = await runHttpCall(call, DEFAULT_TIMEOUT_MS);
    if (result.response.status !== 204) throw createReplyError(result);
  }

  return {
    buildAuthorizeUrl: (query) => `${baseUrl}/auth/authorize?${new URLSearchParams(query)}`,

    exchangeCode: (body) =>
      requestJson('accessToken', (signal) => client.POST('/auth/callback', { body, signal })),

    refreshSession: (refreshToken) =>
      requestJson('accessToken', (signal) =>
        client.POST('/auth/refresh', { body: { refreshToken }, signal }),
      ),

    revokeSession: (refreshToken) =>
      requestNoContent((signal) => client.POST('/auth/logout', { body: { refreshToken }, signal })),

    async getCompanies(credentials) {
      const reply = await requestJson('companies', (signal) =>
        client.GET('/companies', { headers: createHeaders(credentials), signal }),
      );
      return reply.companies;
    },

    async getRoute(credentials, etag) {
      const headers = { ...createHeaders(credentials), 'If-None-Match': etag };
      const result = await runHttpCall(
        (signal) => client.GET('/route', { ...createOptions(credentials, signal), headers }),
        etag === null ? LONG_TIMEOUT_MS : DEFAULT_TIMEOUT_MS,
      );
      const { response } = result;
      const route = response.status === 304 ? null : readJson(result, 'slips');
      reportClockOffset(result);
      return route && { route, etag: response.headers.get('ETag') };
    },

    getSlipPdf: (credentials, id) =>
      requestBytes('application/pdf', (signal) =>
        client.GET('/slips/{id}/pdf', {
          ...createOptions(credentials, signal),
          params: { path: { id }, query: { company: credentials.company } },
          parseAs: 'arrayBuffer',
        }),
      ),

    createInspectionLink: (credentials, id) =>
      requestJson('url', (signal) =>
        client.POST('/slips/{id}/inspection-link', {
          ...createOptions(credentials, signal),
          params: { path: { id }, query: { company: credentials.company } },
        }),
      ),

    async sendBatch(credentials, body) {
      const headers = createHeaders(credentials);
      const result = await runHttpCall(
        (signal) => client.POST('/signature-batches', { headers, body, signal }),
        LONG_TIMEOUT_MS,
      );
      const reply = result.data ?? result.error;
      if (!isReplyToBatch(reply, body.id)) throw createReplyError(result);
      reportClockOffset(result);
      return { reply, retryAfterMs: readRetryAfterMs(result.response) };
    },

    reportDiscardedBatch: (credentials, body) =>
      requestNoContent((signal) =>
        client.POST('/discarded-batches', { headers: createHeaders(credentials), body, signal }),
      ),

    getPickups: (credentials, cursor) =>
      requestJson('pickups', (signal) =>
        client.GET('/pickups', {
          ...createOptions(credentials, signal),
          params: { query: { company: credentials.company, cursor } },
        }),
      ),

    exportPickups: (credentials) =>
      requestBytes('text/csv', (signal) =>
        client.GET('/pickups/export', {
          ...createOptions(credentials, signal),
          parseAs: 'arrayBuffer',
        }),
      ),

    getAlertSettings: (credentials) =>
      requestJson('email', (signal) =>
        client.GET('/alert-settings', createOptions(credentials, signal)),
      ),

    saveAlertSettings: (credentials, body) =>
      requestJson('email', (signal) =>
        client.PUT('/alert-settings', { ...createOptions(credentials, signal), body }),
      ),

    sendSiteEdit: (credentials, body) =>
      requestNoContent((signal) =>
        client.POST('/sites/edits', { ...createOptions(credentials, signal), body }),
      ),

    exportSites: (credentials) =>
      requestBytes('text/csv', (signal) =>
        client.GET('/sites/export', {
          ...createOptions(credentials, signal),
          parseAs: 'arrayBuffer',
        }),
      ),

    previewSiteImport(credentials, file) {
      const form = new FormData();
      form.append('file', file.content, file.name);
      return requestJson(
        'errorCount',
        (signal) =>
          client.POST('/sites/imports', {
            ...createOptions(credentials, signal),
            // The generated type of a binary field is `string`; the serializer supplies the file.
            body: { file: file.name },
            bodySerializer: () => form,
          }),
        LONG_TIMEOUT_MS,
      );
    },

    confirmSiteImport: (credentials, id) =>
      requestJson('createdCount', (signal) =>
        client.POST('/sites/imports/{id}/confirmation', {
          ...createOptions(credentials, signal),
          params: { path: { id }, query: { company: credentials.company } },
        }),
      ),

    subscribeToClockOffset(listener) {
      clockListeners.add(listener);
      return () => void clockListeners.delete(listener);
    },
  };
}
