export const usage = `Usage: reactive-dog-tracker [--port <number>] [--host <address>]

Serves the sign-in service, with the web app at /. It needs no settings.

Options
  -p, --port     Port to listen on (or PORT; default 3000)
      --host     Address to listen on (or HOST; default localhost, 0.0.0.0 in production)
  -v, --version  Print the version
  -h, --help     Print this help

Environment
  DATABASE_URL   PostgreSQL address; without it, an embedded database is used
  DATA_DIR       Folder of the embedded database (default .data)
  SMTP_URL       Mail server; without it, sign-in codes are printed here
  MAIL_FROM      Sender of the sign-in mails
  AUTH_SECRET    Key for hashing the codes, at least 32 characters
  ADDRESS_KEY    Key for hashing the addresses, likewise; once set, it must stay the same
  NODE_ENV       "production" requires SMTP_URL and AUTH_SECRET

docs/service.md lists every setting, the rate limits among them.`;
