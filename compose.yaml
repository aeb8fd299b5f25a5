x-server: &server
  build: .
  env_file: .env
  restart: unless-stopped
  read_only: true
  cap_drop: [ALL]
  stop_grace_period: 30s
  depends_on:
    postgres:
      condition: service_healthy

x-database-url: &database-url postgres://tidemark:${POSTGRES_PASSWORD}@postgres:5432/tidemark

services:
  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: tidemark
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, tidemark]
      interval: 5s
      retries: 10

  api:
    <<: *server
    environment:
      DATABASE_URL: *database-url
      ROLE: api
      HOST: 0.0.0.0
      PORT: 3000
    ports:
      - ${PORT:-3000}:3000
    healthcheck:
      test:
        - CMD
        - node
        - --eval
        - fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(Number(!ok)))
      interval: 30s
      # /health is 503 until the first import has finished.
      start_period: 15m

  worker:
    <<: *server
    environment:
      DATABASE_URL: *database-url
      ROLE: worker

volumes:
  postgres:
