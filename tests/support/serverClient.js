const { randomBytes } = require('node:crypto');

const { create } = require('axios');

const testLogins = require('../../dev/testLogins.json');

/** Letters only, because the contact filter can refuse a run of digits. */
function createNickname() {
  return Array.from(randomBytes(10), (byte) => 'bcdfghjkmnpqrstw'[byte % 16]).join('');
}

/** Acts on the real server as other people. A member is its credentials plus an `http` client. */
function createServerClient(apiUrl) {
  const http = create({ baseURL: apiUrl });
  const membersByKind = new Map();

  async function authenticate(path, body) {
    const { data: credentials } = await http.post(path, body);
    const headers = { Authorization: `Bearer ${credentials.accessToken}` };
    return { ...credentials, http: create({ baseURL: apiUrl, headers }) };
  }

  return {
    apiUrl,
    http,
    registerMember: (nickname = createNickname()) =>
      authenticate('/auth/register', { nickname, birthYear: 1985, termsAccepted: true }),
    /** Signs in to a test login only once, because a login revokes the earlier sessions. */
    signIn(kind) {
      const { nickname, recoveryCode } = testLogins.find((login) => login.kind === kind);
      if (!membersByKind.has(kind))
        membersByKind.set(kind, authenticate('/auth/login', { nickname, recoveryCode }));
      return membersByKind.get(kind);
    },
  };
}

/** Returns `DATABASE_URL`, or the local default, with a new database name that starts with harupum_test. */
function createTestDatabaseUrl() {
  const baseUrl = process.env.DATABASE_URL ?? 'postgresql:///';
  return baseUrl.replace(
    /^(.*?:\/\/[^/?]*)[^?]*/,
    `$1/harupum_test_${randomBytes(6).toString('hex')}`,
  );
}

module.exports = { createNickname, createServerClient, createTestDatabaseUrl };
