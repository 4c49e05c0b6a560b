import type { User } from '../../src/api/types';

interface FakeSignInServer {
  fetch(request: Request): Promise<Response>;
  sentMails: { to: string; code: string }[];
}

const FIRST_CODE = 4217;

/** The two sign-in routes, with an in-memory code table and a mail log. Other requests fail. */
export function createFakeSignInServer(user: User): FakeSignInServer {
  const codeByEmail = new Map<string, string>();
  const sentMails: FakeSignInServer['sentMails'] = [];

  function sendCode({ email }: { email: string }): Response {
    const code = String(FIRST_CODE + sentMails.length).padStart(6, '0');
    codeByEmail.set(email, code);
    sentMails.push({ to: email, code });
    return new Response(null, { status: 204 });
  }

  function verifyCode({ email, code }: { email: string; code: string }): Response {
    if (codeByEmail.get(email) !== code) {
      return Response.json(
        { code: 'invalid_code', message: 'code does not match' },
        { status: 400 },
      );
    }
    codeByEmail.delete(email);
    return Response.json({ token: 'fake-token', user });
  }

  return {
    sentMails,
    async fetch(request) {
      if (request.url.endsWith('/auth/code')) return sendCode(await request.json());
      if (request.url.endsWith('/auth/verify')) return verifyCode(await request.json());
      throw new TypeError(`The fake sign-in server has no route for ${request.url}`);
    },
  };
}
