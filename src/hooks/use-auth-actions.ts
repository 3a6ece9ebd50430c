import type { LoginRequest, PasswordResetRequest } from '@/api/generated';
import { useLanguage } from '@/i18n';
import type { SignUpDetails } from '@/models/account-forms';
import { useSessionContext } from '@/providers/session-provider';

import { useAnonymousApi } from './use-session';

interface AuthActions {
  signUp: (details: SignUpDetails) => Promise<void>;
  signIn: (body: LoginRequest) => Promise<void>;
  requestResetCode: (email: string) => Promise<void>;
  /** Also signs this device in. */
  resetPassword: (body: PasswordResetRequest) => Promise<void>;
}

/** The requests of a signed-out user. The root navigator reacts to the session that they start. */
export function useAuthActions(): AuthActions {
  const api = useAnonymousApi();
  const { manager } = useSessionContext();
  const { language } = useLanguage();

  return {
    async signUp(details) {
      const body = { ...details, locale: language };
      await manager.startSession((await api.signUp({ body })).data);
    },
    async signIn(body) {
      await manager.startSession((await api.logIn({ body })).data);
    },
    async requestResetCode(email) {
      await api.requestPasswordReset({ body: { email } });
    },
    async resetPassword(body) {
      await manager.startSession((await api.confirmPasswordReset({ body })).data);
    },
  };
}
