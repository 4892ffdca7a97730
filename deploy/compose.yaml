# Not built or run yet. Set DOMAIN, DB_PASSWORD (letters and digits), SMTP_URL and MAIL_FROM.
services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_PASSWORD: ${DB_PASSWORD:?}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username postgres
      interval: 5s
    volumes: [database:/var/lib/postgresql/data]

  server:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    depends_on:
      database: { condition: service_healthy }
    environment:
      DATABASE_URL: postgres://postgres:${DB_PASSWORD}@database/postgres
      TRUST_PROXY: uniquelocal
      SMTP_URL:
      MAIL_FROM:
      SIGN_UP:
      OWNER_EMAILS:
    volumes: [backups:/data]

  caddy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      DOMAIN: ${DOMAIN:?}
      SERVERS: server:4000
    volumes: [./Caddyfile:/etc/caddy/Caddyfile:ro, certificates:/data]

volumes:
  database:
  backups:
  certificates:
