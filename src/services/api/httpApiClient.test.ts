import { createHttpApiClient } from './httpApiClient';

const CREDENTIALS = { accessToken: 'token', env: 'sandbox', company: '81234567800012' };
const BATCH = { id: 'batch-1' };
const PORTAL_PAGE = '<html>Accept the Wi-Fi terms</html>';

function createClient(respond) {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => respond());
  return { api: createHttpApiClient('https://api.example'), fetchMock };
}

function createJsonResponse(body, status = 200, headers = {}) {
  return new Response(JSON.stringify(body), { status, headers });
}

function createPageResponse(status) {
  return new Response(PORTAL_PAGE, { status, headers: { 'Content-Type': 'text/html' } });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('getRoute', () => {
  it('sends the token, the environment, the company and the stored ETag', async () => {
    const { api, fetchMock } = createClient(() => new Response(null, { status: 304 }));
    expect(await api.getRoute(CREDENTIALS, '"v1"')).toBeNull();
    const [request] = fetchMock.mock.calls[0];
    expect(request.url).toBe('https://api.example/route?company=81234567800012');
    expect(Object.fromEntries(request.headers)).toEqual({
      authorization: 'Bearer token',
      'x-env': 'sandbox',
      'if-none-match': '"v1"',
    });
  });

  it('returns a new route with its ETag', async () => {
    const { api, fetchMock } = createClient(() =>
      createJsonResponse({ slips: [] }, 200, { ETag: '"v2"' }),
    );
    expect(await api.getRoute(CREDENTIALS, null)).toEqual({ route: { slips: [] }, etag: '"v2"' });
    expect(fetchMock.mock.calls[0][0].headers.has('If-None-Match')).toBe(false);
  });
});

describe('sendBatch', () => {
  it.each([200, 409, 422, 503])('returns the per-slip results of a %i', async (status) => {
    const reply = { batchId: BATCH.id, error: null, results: [] };
    const { api } = createClient(() => createJsonResponse(reply, status, { 'Retry-After': '10' }));
    expect(await api.sendBatch(CREDENTIALS, BATCH)).toEqual({ reply, retryAfterMs: 10_000 });
  });

  it("rejects with the server's code, status and Retry-After", async () => {
    const reply = { error: 'RATE_LIMITED', message: 'Too many requests', fields: [] };
    const { api } = createClient(() => createJsonResponse(reply, 429, { 'Retry-After': '7' }));
    await expect(api.sendBatch(CREDENTIALS, BATCH)).rejects.toMatchObject({
      code: 'RATE_LIMITED',
      status: 429,
      retryAfterMs: 7000,
    });
  });
});

describe('a reply that is not from the API', () => {
  const requests = {
    sendBatch: (api) => api.sendBatch(CREDENTIALS, BATCH),
    getRoute: (api) => api.getRoute(CREDENTIALS, null),
    getSlipPdf: (api) => api.getSlipPdf(CREDENTIALS, 'slip-1'),
    exportSites: (api) => api.exportSites(CREDENTIALS),
    sendSiteEdit: (api) => api.sendSiteEdit(CREDENTIALS, {}),
    refreshSession: (api) => api.refreshSession('refresh'),
  };

  describe.each([
    ['a page under 200', () => createPageResponse(200)],
    ['other JSON under 200', () => createJsonResponse({ isLoggedIn: false })],
    ['a page under 401', () => createPageResponse(401)],
  ])('such as %s', (_, respond) => {
    it.each(Object.keys(requests))('is neither a success nor a refusal for %s', async (name) => {
      await expect(requests[name](createClient(respond).api)).rejects.toMatchObject({
        code: 'INVALID_REPLY',
        status: null,
      });
    });
  });

  it("is an outage when it is a proxy's 502", async () => {
    const { api } = createClient(() => createPageResponse(502));
    await expect(requests.sendBatch(api)).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });
});

describe('transport', () => {
  it('reports a failed connection', async () => {
    const { api } = createClient(() => Promise.reject(new TypeError('Network request failed')));
    await expect(api.getCompanies(CREDENTIALS)).rejects.toMatchObject({
      code: 'NETWORK_UNREACHABLE',
    });
  });

  it('times out and aborts when the body stalls after the headers', async () => {
    jest.useFakeTimers();
    const stalledResponse = Object.assign(new Response(''), { text: () => new Promise(() => {}) });
    const { api, fetchMock } = createClient(() => stalledResponse);
    const failure = api.getCompanies(CREDENTIALS).catch((error) => error);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await failure).toMatchObject({ code: 'TIMEOUT' });
    expect(fetchMock.mock.calls[0][0].signal.aborted).toBe(true);
  });
});

describe('the clock offset', () => {
  async function collectOffsets(replyDurationMs) {
    jest.useFakeTimers({ now: Date.parse('2026-01-05T08:00:00Z') });
    const { api } = createClient(() => {
      jest.setSystemTime(Date.now() + replyDurationMs);
      return createJsonResponse({ companies: [] }, 200, { Date: 'Mon, 05 Jan 2026 08:10:00 GMT' });
    });
    const offsets = [];
    api.subscribeToClockOffset((offsetMs) => offsets.push(offsetMs));
    await api.getCompanies(CREDENTIALS);
    return offsets;
  }

  it('comes from the Date header', async () => {
    expect(await collectOffsets(0)).toEqual([600_000]);
  });

  it('ignores a reply that the app read after a suspension', async () => {
    expect(await collectOffsets(3_600_000)).toEqual([]);
  });
});
