# The server on PostgreSQL behind Caddy. Set KITCHEN_DOMAIN and POSTGRES_PASSWORD in infra/.env.
name: kitchen

services:
  caddy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      KITCHEN_DOMAIN: ${KITCHEN_DOMAIN:?Set KITCHEN_DOMAIN in infra/.env}
      KITCHEN_UPSTREAM: server:8080
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on: [server]

  server:
    build:
      context: ..
      dockerfile: infra/Dockerfile
    restart: unless-stopped
    init: true
    environment:
      PUBLIC_URL: https://${KITCHEN_DOMAIN}
      DATABASE_URL: postgres://kitchen@database/kitchen
      PGPASSWORD: ${POSTGRES_PASSWORD}
      # Docker's private ranges. The server publishes no port, so requests come only from Caddy.
      TRUST_PROXY: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: kitchen
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in infra/.env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username kitchen
      interval: 5s
      retries: 20

volumes:
  certificates:
  database:
