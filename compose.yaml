# Not yet run. Put POSTGRES_PASSWORD and the settings of docs/server.md in .env, and an https proxy in front.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    ports:
      - '127.0.0.1:3000:3000'
    env_file: .env
    environment:
      DATABASE_URL: postgres://quests@database/quests
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - files:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: quests
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username quests
      interval: 5s

volumes:
  database:
  files:
