/** The text of `couple-wallet --help`. */

export const HELP = `Couple Shared Wallet: a wallet, date calendar and cycle tracker for two.

Usage
  couple-wallet [serve]                  Serve the app and its API
  couple-wallet backup [file or folder]  Copy the data, also while serving (default: this folder)
  couple-wallet restore <backup>         Replace the data with a backup file's, or with that of a
                                         postgres:// database. Stop the server first.
  couple-wallet reset-password <e-mail>  Print a code that lets a user choose a new password
  couple-wallet --help | --version

Settings, from the environment
  PORT, HOST         Where to listen (4300 and 127.0.0.1)
  DATA_DIR           Where SQLite and its daily backups live (this user's data folder)
  DATABASE_URL       Use PostgreSQL instead: postgres://user:password@host/database
  TLS_CERT, TLS_KEY  Serve HTTPS with these PEM files
  TRUST_PROXY        The addresses of an HTTPS proxy in front, such as loopback
  SIGN_UP            open or closed (by invite, once the first couple has linked)
  SMTP_URL           Mail reset codes through smtps://user:password@host
  MAIL_FROM          The sender of those mails
  RATE_LIMIT         off, for benchmarks only (on)`;
