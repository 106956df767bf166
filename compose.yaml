# The server on PostgreSQL, behind a proxy that obtains and renews its own HTTPS certificate.
# Copy .env.example to .env, set DOMAIN and POSTGRES_PASSWORD, then: docker compose up -d --build
name: couple-wallet

services:
  wallet:
    build: .
    restart: unless-stopped
    environment:
      DATABASE_URL: postgres://wallet@postgres/wallet
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      TRUST_PROXY: uniquelocal
      SIGN_UP: ${SIGN_UP:-}
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
    volumes:
      - backups:/data
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: wallet
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - records:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=wallet]
      interval: 5s
      retries: 12

  https:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in .env}
      UPSTREAM: wallet:4300
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./hosting/Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on:
      - wallet

volumes:
  backups:
  records:
  certificates:
