import type {
  AlertSettings,
  AuthorizeQuery,
  CollectionPoint,
  Environment,
  ErrorCode,
  FamilyCount,
  Pickup,
  SignatureBatch,
  SignatureBatchRequest,
  SignatureFailure,
  SiteEdit,
  SiteImportPreview,
  Slip,
  TokenReply,
  UserProfile,
} from '@/api/types';
import type { ApiClient, CompanyCredentials, Credentials } from '@/services/api/types';
import { AppError } from '@/services/errors';

import { buildCompany, DRIVER, PRODUCER_CODE } from './builders';
import { FakeRegister } from './register';

/** `lostReply` applies the request, then times out. `stall` never answers. */
export type Fault = 'timeout' | 'offline' | 'lostReply' | 'stall' | ErrorCode | AppError;
type Method = keyof ApiClient;

const STATUSES_BY_ERROR: Partial<Record<ErrorCode, number>> = {
  INVALID_REQUEST: 400,
  INVALID_GRANT: 400,
  UNAUTHENTICATED: 401,
  NOT_A_MEMBER: 403,
  READ_ONLY_ROLE: 403,
  MANAGER_ROLE_REQUIRED: 403,
  NOT_FOUND: 404,
  SLIP_NOT_ON_BOARD: 409,
  REQUEST_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
};
const PICKUP_PAGE_SIZE = 20;
const ONE_POINT_PDF = [
  '%PDF-1.4',
  '1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj',
  '2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj',
  '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 1 1]>>endobj',
  'trailer<</Root 1 0 R>>',
  '%%EOF',
].join('\n');

function encodeAscii(text: string) {
  return Uint8Array.from(text, (letter) => letter.charCodeAt(0));
}

function createError(fault: Exclude<Fault, 'stall'>) {
  if (fault instanceof AppError) return fault;
  if (fault === 'offline') return new AppError('NETWORK_UNREACHABLE', fault);
  if (fault === 'timeout' || fault === 'lostReply') return new AppError('TIMEOUT', fault);
  return new AppError(fault, fault, { status: STATUSES_BY_ERROR[fault] ?? 503 });
}

/** An in-memory server. Its public fields are the controls and the records of a test. */
export class FakeApiClient implements ApiClient {
  /** Who the next sign-in authenticates. */
  user = DRIVER;
  companies = [buildCompany()];
  points: CollectionPoint[] = [];
  otherFamilyCounts: FamilyCount[] | null = [];
  producerCode = PRODUCER_CODE;
  /** Codes by the signing company's `orgId`, where they differ from `producerCode`. */
  producerCodes = new Map<string | null, string>();
  refusals = new Map<string, SignatureFailure>();
  isOffline = false;
  pickups: Pickup[] = [];
  alertSettings: AlertSettings = { email: null };
  importPreview: SiteImportPreview = {
    importId: '20000000-0000-4000-8000-000000000001',
    createdCount: 2,
    updatedCount: 1,
    unchangedCount: 0,
    sampleRows: [],
    errorCount: 0,
    errors: [],
  };

  registers = { prod: new FakeRegister(), sandbox: new FakeRegister() };
  receivedBatches: (SignatureBatchRequest & { userId: string })[] = [];
  discardedBatches: SignatureBatch[] = [];
  siteEdits: SiteEdit[] = [];
  downloadedSlipIds: string[] = [];

  private calls: Method[] = [];
  private faults = new Map<Method, Fault[]>();
  private signInEnv: Environment = 'prod';
  private routeVersions: string[] = [];
  private tokenCount = 0;
  private accessTokens = new Map<string, TokenReply>();
  private refreshTokens = new Map<string, TokenReply>();
  private clockListeners = new Set<(offsetMs: number) => void>();

  setSlips(slips: Slip[], env: Environment = 'prod') {
    this.registers[env].slips = new Map(slips.map((slip) => [slip.id, slip]));
  }

  getSlip(slipId: string, env: Environment = 'prod') {
    return this.registers[env].slips.get(slipId);
  }

  updateSlip(slipId: string, changes: Partial<Slip>, env: Environment = 'prod') {
    this.registers[env].updateSlip(slipId, changes);
  }

  removeSlip(slipId: string, env: Environment = 'prod') {
    this.registers[env].slips.delete(slipId);
  }

  failNext(method: Method, fault: Fault, count = 1) {
    this.faults.set(method, [...(this.faults.get(method) ?? []), ...Array(count).fill(fault)]);
  }

  clearFaults() {
    this.faults.clear();
  }

  getCallCount(method: Method) {
    return this.calls.filter((call) => call === method).length;
  }

  expireAccessTokens() {
    this.accessTokens.clear();
  }

  revokeSessions() {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  emitClockOffset(offsetMs: number) {
    this.clockListeners.forEach((listener) => listener(offsetMs));
  }

  buildAuthorizeUrl(query: AuthorizeQuery) {
    this.signInEnv = query.env;
    return `https://paraphe.example/auth/authorize?${new URLSearchParams(query)}`;
  }

  exchangeCode() {
    return this.answer('exchangeCode', () => this.issueTokens(this.user, this.signInEnv));
  }

  refreshSession(refreshToken: string) {
    return this.answer('refreshSession', () => {
      const session = this.refreshTokens.get(refreshToken);
      if (!session) throw createError('UNAUTHENTICATED');
      return this.issueTokens(session.user, session.env);
    });
  }

  revokeSession(refreshToken: string) {
    return this.answer('revokeSession', () => void this.refreshTokens.delete(refreshToken));
  }

  getCompanies(credentials: Credentials) {
    return this.answerUser('getCompanies', credentials, () => this.companies);
  }

  getRoute(credentials: CompanyCredentials, etag: string | null) {
    return this.answerUser('getRoute', credentials, () => {
      const company = this.companies.find(({ orgId }) => orgId === credentials.company);
      if (!company) throw createError('NOT_A_MEMBER');
      const slips = [...this.registers[credentials.env].slips.values()];
      const points = [...new Map(slips.map((slip) => [slip.pointId, slip])).values()].map((slip) =>
        this.getPoint(slip),
      );
      const route = { company, points, slips, otherFamilyCounts: this.otherFamilyCounts };
      const json = JSON.stringify(route);
      const currentEtag = this.getEtag(json);
      return currentEtag === etag ? null : { route: JSON.parse(json), etag: currentEtag };
    });
  }

  getSlipPdf(credentials: CompanyCredentials, slipId: string) {
    return this.answerUser('getSlipPdf', credentials, () => {
      this.downloadedSlipIds.push(slipId);
      return encodeAscii(ONE_POINT_PDF);
    });
  }

  createInspectionLink(credentials: CompanyCredentials, slipId: string) {
    return this.answerUser('createInspectionLink', credentials, () => ({
      url: `https://platform.example/road-control/${slipId}`,
      expiresAt: new Date(Date.now() + 30 * 60_000).toISOString(),
    }));
  }

  sendBatch(credentials: Credentials, batch: SignatureBatchRequest) {
    return this.answerUser('sendBatch', credentials, (user) => {
      this.receivedBatches.push({ ...batch, userId: user.id });
      const reply = this.registers[credentials.env].applyBatch(batch, {
        refusals: this.refusals,
        getExpectedCode: ({ codeHolder }) =>
          this.producerCodes.get(codeHolder?.orgId ?? null) ?? this.producerCode,
      });
      return { reply, retryAfterMs: reply.error === 'CODE_LOCKED_OUT' ? 10_000 : null };
    });
  }

  reportDiscardedBatch(credentials: Credentials, batch: SignatureBatch) {
    return this.answerUser('reportDiscardedBatch', credentials, () => {
      this.discardedBatches.push(batch);
    });
  }

  getPickups(credentials: CompanyCredentials, cursor: number | null) {
    const endIndex = (cursor ?? 0) + PICKUP_PAGE_SIZE;
    return this.answerUser('getPickups', credentials, () => ({
      pickups: this.pickups.slice(cursor ?? 0, endIndex),
      nextCursor: endIndex < this.pickups.length ? endIndex : null,
    }));
  }

  exportPickups(credentials: CompanyCredentials) {
    return this.answerUser('exportPickups', credentials, () => encodeAscii('Bordereau\r\n'));
  }

  getAlertSettings(credentials: CompanyCredentials) {
    return this.answerUser('getAlertSettings', credentials, () => this.alertSettings);
  }

  saveAlertSettings(credentials: CompanyCredentials, settings: AlertSettings) {
    return this.answerUser('saveAlertSettings', credentials, () => (this.alertSettings = settings));
  }

  sendSiteEdit(credentials: CompanyCredentials, edit: SiteEdit) {
    return this.answerUser('sendSiteEdit', credentials, () => void this.siteEdits.push(edit));
  }

  exportSites(credentials: CompanyCredentials) {
    return this.answerUser('exportSites', credentials, () => encodeAscii('SIRET;Adresse\r\n'));
  }

  previewSiteImport(credentials: CompanyCredentials) {
    return this.answerUser('previewSiteImport', credentials, () => this.importPreview);
  }

  confirmSiteImport(credentials: CompanyCredentials) {
    return this.answerUser('confirmSiteImport', credentials, () => this.importPreview);
  }

  subscribeToClockOffset(listener: (offsetMs: number) => void) {
    this.clockListeners.add(listener);
    return () => void this.clockListeners.delete(listener);
  }

  private getEtag(json: string) {
    if (!this.routeVersions.includes(json)) this.routeVersions.push(json);
    return `"${this.routeVersions.indexOf(json)}"`;
  }

  private getPoint({ pointId, origin }: Slip): CollectionPoint {
    const point = this.points.find(({ id }) => id === pointId);
    return this.siteEdits
      .filter((edit) => edit.orgId === origin.orgId && edit.address === origin.address)
      .reduce<CollectionPoint>(
        (edited, { position, accessNote }) => ({
          ...edited,
          position: position ?? edited.position,
          accessNote: (accessNote ?? edited.accessNote) || null,
        }),
        point ?? { id: pointId, origin, position: null, accessNote: null },
      );
  }

  private issueTokens(user: UserProfile, env: Environment) {
    this.tokenCount += 1;
    const tokens: TokenReply = {
      accessToken: `access-${this.tokenCount}`,
      refreshToken: `refresh-${this.tokenCount}`,
      expiresAt: new Date(Date.now() + 60 * 60_000).toISOString(),
      env,
      user,
    };
    this.accessTokens.set(tokens.accessToken, tokens);
    this.refreshTokens.set(tokens.refreshToken, tokens);
    return tokens;
  }

  private async answer<Reply>(method: Method, handle: () => Reply): Promise<Reply> {
    this.calls.push(method);
    const fault = this.isOffline ? 'offline' : this.faults.get(method)?.shift();
    if (!fault) return handle();
    if (fault === 'stall') return new Promise(() => {});
    if (fault === 'lostReply') handle();
    throw createError(fault);
  }

  private answerUser<Reply>(
    method: Method,
    { accessToken, env }: Credentials,
    handle: (user: UserProfile) => Reply,
  ) {
    return this.answer(method, () => {
      const session = this.accessTokens.get(accessToken);
      if (session?.env !== env) throw createError('UNAUTHENTICATED');
      return handle(session.user);
    });
  }
}
