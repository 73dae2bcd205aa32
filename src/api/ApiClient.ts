import { ApiError, authEndpoints, sessionSchema, type Endpoint, type Session } from '@color-grading/contract';
import { ObservableValue } from '../domain/ObservableValue';
import type { SecretStore } from '../services/SecretStore';
import { fetchEndpoint, type RequestOptions } from './fetchEndpoint';
import { readStoredSecret, writeStoredSecret } from './storedSecret';

const SESSION_KEY = 'session';

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unauthorized';
}

/** Calls the server as the current user, whose session it keeps in the secret store. */
export class ApiClient {
  /** Null until the user signs in or a request needs an anonymous user. */
  readonly session = new ObservableValue<Session | null>(null);
  private anonymousSignIn: Promise<void> | null = null;

  constructor(
    private readonly serverUrl: string,
    private readonly secretStore: SecretStore,
  ) {}

  async loadSession(): Promise<void> {
    this.session.setValue(await readStoredSecret(this.secretStore, SESSION_KEY, sessionSchema));
  }

  async saveSession(session: Session | null): Promise<void> {
    await writeStoredSecret(this.secretStore, SESSION_KEY, session);
    this.session.setValue(session);
  }

  /** Sends a request with the session's token, if there is one. A session that the server has revoked is dropped. */
  async sendRequest<Request, Response>(
    endpoint: Endpoint<Request, Response>,
    request: Request,
    options: RequestOptions = {},
  ): Promise<Response> {
    const session = this.session.getValue();
    try {
      return await fetchEndpoint({ serverUrl: this.serverUrl, token: session?.token }, endpoint, request, options);
    } catch (error) {
      if (isUnauthorized(error) && session === this.session.getValue()) await this.saveSession(null);
      throw error;
    }
  }

  /** Sends a request that needs a user, as a new anonymous one if the session is missing or has been revoked. */
  async sendUserRequest<Request, Response>(
    endpoint: Endpoint<Request, Response>,
    request: Request,
    options?: RequestOptions,
  ): Promise<Response> {
    const attemptRequest = () => this.ensureSession().then(() => this.sendRequest(endpoint, request, options));
    try {
      return await attemptRequest();
    } catch (error) {
      if (isUnauthorized(error)) return attemptRequest();
      throw error;
    }
  }

  private async ensureSession(): Promise<void> {
    if (this.session.getValue()) return;
    this.anonymousSignIn ??= this.sendRequest(authEndpoints.signInAnonymously, {})
      .then((session) => this.saveSession(this.session.getValue() ?? session))
      .finally(() => (this.anonymousSignIn = null));
    await this.anonymousSignIn;
  }
}
