import type {
  AlertSettings,
  AuthorizeQuery,
  BatchReply,
  CodeExchangeRequest,
  Company,
  Environment,
  InspectionLink,
  PickupsReply,
  Route,
  SignatureBatch,
  SignatureBatchRequest,
  SiteEdit,
  SiteImportCounts,
  SiteImportPreview,
  TokenReply,
} from '@/api/types';
import type { PickedFile, Unsubscribe } from '@/services/device/types';

export interface Credentials {
  accessToken: string;
  env: Environment;
}

export interface CompanyCredentials extends Credentials {
  company: string;
}

export interface RouteSnapshot {
  route: Route;
  etag: string | null;
}

export interface BatchAnswer {
  reply: BatchReply;
  retryAfterMs: number | null;
}

/** The server's HTTP API. Every failure is an `AppError`. */
export interface ApiClient {
  buildAuthorizeUrl(query: AuthorizeQuery): string;
  exchangeCode(request: CodeExchangeRequest): Promise<TokenReply>;
  refreshSession(refreshToken: string): Promise<TokenReply>;
  revokeSession(refreshToken: string): Promise<void>;
  getCompanies(credentials: Credentials): Promise<Company[]>;
  /** Resolves to null when the route still matches `etag`. */
  getRoute(credentials: CompanyCredentials, etag: string | null): Promise<RouteSnapshot | null>;
  getSlipPdf(credentials: CompanyCredentials, slipId: string): Promise<Uint8Array>;
  createInspectionLink(credentials: CompanyCredentials, slipId: string): Promise<InspectionLink>;
  /** Resolves for every reply that has per-slip results: 200, 409, 422 and 503. */
  sendBatch(credentials: Credentials, batch: SignatureBatchRequest): Promise<BatchAnswer>;
  reportDiscardedBatch(credentials: Credentials, batch: SignatureBatch): Promise<void>;
  getPickups(credentials: CompanyCredentials, cursor: number | null): Promise<PickupsReply>;
  exportPickups(credentials: CompanyCredentials): Promise<Uint8Array>;
  getAlertSettings(credentials: CompanyCredentials): Promise<AlertSettings>;
  saveAlertSettings(
    credentials: CompanyCredentials,
    settings: AlertSettings,
  ): Promise<AlertSettings>;
  sendSiteEdit(credentials: CompanyCredentials, edit: SiteEdit): Promise<void>;
  exportSites(credentials: CompanyCredentials): Promise<Uint8Array>;
  previewSiteImport(credentials: CompanyCredentials, file: PickedFile): Promise<SiteImportPreview>;
  confirmSiteImport(credentials: CompanyCredentials, importId: string): Promise<SiteImportCounts>;
  /** Reports the server's time minus the phone's, as seen in each reply. */
  subscribeToClockOffset(listener: (offsetMs: number) => void): Unsubscribe;
}

export interface LiveSubscription {
  /** Called before each connection attempt. */
  getCredentials(): Promise<CompanyCredentials>;
  /** Called when the route changed, or may have changed while the socket was down. */
  onRouteChanged(): void;
}

export interface LiveClient {
  subscribe(subscription: LiveSubscription): Unsubscribe;
}
