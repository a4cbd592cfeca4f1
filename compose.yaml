# Copy .env.example to .env, fill it in, then: docker compose up --build
services:
  server:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://postgres@database/medication_reminder
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      # Only this machine can reach the port, so callers come through its proxy.
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-uniquelocal}
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - backups:/backups
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    # By default PostgreSQL logs a failed statement with its values.
    command: postgres -c log_error_verbosity=terse -c log_min_error_statement=panic
    environment:
      POSTGRES_DB: medication_reminder
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username postgres
      interval: 5s
      retries: 12

volumes:
  backups:
  database:
