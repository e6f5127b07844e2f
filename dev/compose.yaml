# Runs PostgreSQL for development. `--profile api` adds the API.
name: ebbwise

services:
  database:
    image: postgres:15
    environment:
      POSTGRES_DB: ebbwise
      POSTGRES_PASSWORD: postgres
    ports:
      - 127.0.0.1:5432:5432
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host localhost --username postgres
      interval: 2s
      retries: 30

  api:
    profiles: [api]
    build:
      context: ..
      dockerfile: api/Dockerfile
    environment:
      DATABASE_URL: postgresql://postgres:postgres@database/ebbwise
    ports:
      - 127.0.0.1:3000:3000
    depends_on:
      database:
        condition: service_healthy

volumes:
  database:
