import { z } from 'zod';

import { Authentication } from '@/api/authentication';
import type { FailureCode } from '@/api/errors';
import type { Api, LoginResponse, TokenPair, UserResponse } from '@/api/generated';
import { zTokenPair, zUserResponse } from '@/api/generated/zod.gen';
import { Observable } from '@/models/observable';
import type { SecureStorage } from '@/services/secure-storage';

import { RecordStore } from './record-store';
import { SyncEngine } from './sync-engine';
import { UserStorage } from './user-storage';
import { ValueStore } from './value-store';

export const SESSION_STORAGE_KEY = 'tiryaq.v1.session';

const storedSessionSchema = z.object({ user: zUserResponse, tokens: zTokenPair });
type StoredSession = z.infer<typeof storedSessionSchema>;

/** Everything that belongs to one signed-in user. Nothing in it is shared with the next user. */
export interface UserSession {
  api: Api;
  authentication: Authentication;
  storage: UserStorage;
  values: ValueStore;
  /** Empty for a professional, whose device stores no patient data. */
  records: RecordStore;
  sync: SyncEngine;
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; cause?: 'expired' | 'accountDeleted' }
  | { status: 'signedIn'; user: UserResponse; session: UserSession };

export class SessionManager extends Observable {
  private state: SessionState = { status: 'loading' };

  constructor(
    private readonly apiUrl: string,
    private readonly secureStorage: SecureStorage,
  ) {
    super();
  }

  getState(): SessionState {
    return this.state;
  }

  /** Opens the stored session without the network. */
  async restoreSession(): Promise<void> {
    try {
      const json = await this.secureStorage.getItem(SESSION_STORAGE_KEY);
      const { data } = storedSessionSchema.safeParse(JSON.parse(json ?? 'null'));
      if (data) await this.openSession(data);
      else this.setState({ status: 'signedOut' });
    } catch {
      this.setState({ status: 'unreadable' });
    }
  }

  async startSession({ user, ...tokens }: LoginResponse): Promise<void> {
    const storedSession = storedSessionSchema.parse({ user, tokens });
    await this.storeSession(storedSession);
    await this.openSession(storedSession);
  }

  async updateUser(user: UserResponse): Promise<void> {
    if (this.state.status !== 'signedIn' || this.state.user.id !== user.id) return;
    const { tokens } = this.state.session.authentication;
    this.setState({ ...this.state, user: zUserResponse.parse(user) });
    await this.storeSession({ user, tokens });
  }

  /** Signs out and erases the user's data from this device, including unsynced edits. */
  async endSession(cause?: 'accountDeleted'): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const { session } = this.state;
    await this.closeSession(session, cause);
    await session.storage.clear();
    // Signing out works offline. The tokens are gone from the device either way.
    if (!cause) session.authentication.revokeTokens().catch(() => undefined);
  }

  private async openSession({ user, tokens }: StoredSession): Promise<void> {
    const storage = new UserStorage(user.id);
    const storedItems = await storage.readItems();
    const authentication: Authentication = new Authentication({
      apiUrl: this.apiUrl,
      tokens,
      saveTokens: (newTokens) => this.saveTokens(authentication, newTokens),
      onRefreshRejected: (code) => void this.handleRefreshRejection(authentication, code),
    });
    const context = {
      api: authentication.api,
      records: new RecordStore(storage, storedItems),
      values: new ValueStore(storage, storedItems),
    };
    const session = { ...context, authentication, storage, sync: new SyncEngine(context) };
    this.setState({ status: 'signedIn', user, session });
  }

  private async closeSession(
    session: UserSession,
    cause: 'expired' | 'accountDeleted' | undefined,
  ): Promise<void> {
    session.sync.stop();
    session.storage.close();
    this.setState({ status: 'signedOut', cause });
    await this.secureStorage.removeItem(SESSION_STORAGE_KEY);
  }

  /** Returns the state unless `authentication` belongs to a session that has ended. */
  private getStateOf(
    authentication: Authentication,
  ): (SessionState & { status: 'signedIn' }) | null {
    const { state } = this;
    return state.status === 'signedIn' && state.session.authentication === authentication
      ? state
      : null;
  }

  private async saveTokens(authentication: Authentication, tokens: TokenPair): Promise<void> {
    const state = this.getStateOf(authentication);
    if (state) await this.storeSession({ user: state.user, tokens });
  }

  private async handleRefreshRejection(
    authentication: Authentication,
    code: FailureCode,
  ): Promise<void> {
    const state = this.getStateOf(authentication);
    if (!state) return;
    if (code === 'accountDeleted') await this.endSession(code);
    // The queue stays on the device, and replays when this user signs in again.
    else await this.closeSession(state.session, 'expired');
  }

  private storeSession(storedSession: StoredSession): Promise<void> {
    return this.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(storedSession));
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.notifyListeners();
  }
}
