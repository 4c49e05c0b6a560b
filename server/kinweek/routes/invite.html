<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Join your family on Kinweek</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f5f5f7;
        --card: #ffffff;
        --border: #e3e3e8;
        --text: #17181a;
        --secondary-text: #62686f;
        --accent: #6d43d8;
        --text-on-accent: #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #121212;
          --card: #1e1e1e;
          --border: #2c2c2e;
          --text: #ecedee;
          --secondary-text: #9ba1a6;
          --accent: #a78bfa;
          --text-on-accent: #121212;
        }
      }
      body {
        margin: 0;
        background: var(--background);
        color: var(--text);
        font:
          16px/1.5 Inter,
          system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        max-width: 360px;
        margin: 12vh auto 32px;
        padding: 0 16px;
      }
      h1 {
        margin: 16px 0 8px;
        font-size: 24px;
        line-height: 1.25;
      }
      p {
        margin: 0;
        color: var(--secondary-text);
      }
      section {
        margin: 24px 0;
        padding: 16px;
        border: 1px solid var(--border);
        border-radius: 16px;
        background: var(--card);
      }
      strong {
        display: block;
        margin-bottom: 12px;
        font-size: 36px;
        letter-spacing: 0.2em;
        text-indent: 0.2em;
        -webkit-user-select: all;
        user-select: all;
      }
      a {
        display: block;
        padding: 13px;
        border-radius: 14px;
        background: var(--accent);
        color: var(--text-on-accent);
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="72" height="72" viewBox="0 0 72 72" aria-hidden="true">
        <rect width="72" height="72" rx="18" fill="#1B1B1E" />
        <rect x="13" y="25" width="9" height="22" rx="4.5" fill="#4F9DF5" />
        <rect x="25.3" y="15" width="9" height="34" rx="4.5" fill="#F5A13D" />
        <rect x="37.7" y="28" width="9" height="29" rx="4.5" fill="#4CBF73" />
        <rect x="50" y="21" width="9" height="19" rx="4.5" fill="#F0719B" />
      </svg>
      <h1>Join your family on Kinweek</h1>
      <p>Your family’s calendar, tasks, shopping lists and birthdays, together.</p>
      <section>
        <p>Your invite code</p>
        <strong>${code}</strong>
        <a href="kinweek://join/${code}">Open Kinweek</a>
      </section>
      <p>
        New to Kinweek? Install the app, sign in and choose “Join with code”. Codes work for 7 days.
      </p>
    </main>
  </body>
</html>
