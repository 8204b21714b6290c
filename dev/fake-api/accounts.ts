import type {
  Credentials,
  LoginInput,
  NicknameAvailability,
  NicknameInput,
  RegistrationInput,
  User,
} from '@/lib/api';

import testLogins from '../testLogins.json';
import { FakeApiError } from './responses';
import type { FakeModule, FakeRequest } from './types';

interface FakeAccount extends Credentials {
  /** The `kind` of a test login. */
  kind?: string;
}

function createAccount(nickname: string, recoveryCode: string, kind?: string): FakeAccount {
  const user: User = {
    nickname,
    role: kind === 'moderator' ? 'moderator' : 'member',
    status: kind === 'suspended' ? 'suspended' : 'active',
    suspendedUntil: null,
    createdAt: new Date().toISOString(),
  };
  return { kind, accessToken: `token-${recoveryCode}`, recoveryCode, user };
}

function requireUser({ user }: FakeRequest): User {
  if (!user) throw new FakeApiError(401, 'unauthorized');
  return user;
}

export function createFakeAccounts(): FakeModule<FakeAccount[]> {
  const accounts = testLogins.map(({ nickname, recoveryCode, kind }) =>
    createAccount(nickname, recoveryCode, kind),
  );
  const findAccount = (nickname?: string): FakeAccount | undefined =>
    accounts.find(({ user }) => user.nickname === nickname);

  return {
    data: accounts,
    routes: {
      'POST /auth/register': ({ body }: FakeRequest<RegistrationInput>): Credentials => {
        const account = createAccount(
          body.nickname,
          `FAKE-0000-0000-${String(accounts.length).padStart(4, '0')}`,
        );
        accounts.push(account);
        return account;
      },
      'POST /auth/login': ({ body }: FakeRequest<LoginInput>): Credentials => {
        const account = findAccount(body.nickname);
        if (account?.recoveryCode !== body.recoveryCode)
          throw new FakeApiError(401, 'invalid_credentials');
        return account;
      },
      'GET /auth/nickname-availability': ({ params }): NicknameAvailability => ({
        isAvailable: !findAccount(params.nickname),
      }),
      'GET /me': requireUser,
      'PATCH /me': (request: FakeRequest<NicknameInput>): User =>
        Object.assign(requireUser(request), request.body),
    },
  };
}
