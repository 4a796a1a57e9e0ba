# Whorl on one host. Only the proxy publishes ports.
name: whorl

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-environment: &environment
  DATABASE_URL: postgresql://whorl:${POSTGRES_PASSWORD:?set it in .env}@postgres/whorl
  REDIS_URL: redis://redis:6379/0

x-server: &server
  <<: *service
  build:
    context: ../server
    dockerfile: ../deploy/Dockerfile
  init: true
  env_file: .env
  environment: *environment
  volumes:
    - photos:/var/lib/whorl/photos
  # Longer than the wait for an analysis, so that a restart finishes the requests in progress.
  stop_grace_period: 30s
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started

services:
  proxy:
    <<: *service
    image: caddy:2
    environment:
      WHORL_DOMAIN: ${WHORL_DOMAIN:?set it in .env}
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  api:
    <<: *server
    environment:
      <<: *environment
      # Only the proxy can reach the API, and it replaces a client's X-Forwarded-For header.
      FORWARDED_ALLOW_IPS: '*'
    healthcheck:
      test: python -c "import urllib.request as r; r.urlopen('http://127.0.0.1:8000/ready')"
      timeout: 10s

  worker:
    <<: *server
    command: python -m whorl worker

  migrate:
    <<: *server
    command: python -m alembic upgrade head
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    <<: *service
    image: postgres:15
    environment:
      POSTGRES_USER: whorl
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username whorl
      interval: 5s

  redis:
    <<: *service
    image: redis:7
    # Redis holds nothing that a retry cannot recreate, so it writes nothing to disk.
    command: redis-server --save "" --appendonly no

volumes:
  certificates:
  database:
  photos:
