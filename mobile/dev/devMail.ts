interface Mail {
  to: string;
  body: string;
}

/** Returns the code in the dev server's newest mail, to `email` if given. */
export async function fetchLatestCode(apiUrl: string, email?: string): Promise<string> {
  const query = email ? `?to=${encodeURIComponent(email)}` : '';
  const response = await fetch(`${apiUrl}/dev/mail${query}`);
  const [latestMail]: Mail[] = await response.json();
  const code = latestMail?.body.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`GET /dev/mail${query} returned no mail with a code`);
  return code;
}
