# Not yet built or run. It packs and installs the command as the README does.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
RUN --mount=from=build,source=/tmp,target=/packed \
    npm install --global /packed/endurance-quest-tracker-*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=30s \
    CMD node -e "fetch('http://127.0.0.1:' + process.env.PORT + '/health').then(reply => process.exit(reply.ok ? 0 : 1))"
ENTRYPOINT ["endurance-quest-tracker"]
