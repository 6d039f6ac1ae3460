# From the repository's root: docker build -f infra/Dockerfile .
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack
WORKDIR /opt/kitchen
RUN echo '{ "allowScripts": { "better-sqlite3": true } }' > package.json \
  && npm install /source/community-kitchen-orders-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/kitchen /opt/kitchen
RUN install -d -o node -g node /data
ENV PATH=/opt/kitchen/node_modules/.bin:$PATH DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:' + (process.env.PORT || 8080) + '/health').then((reply) => process.exit(reply.ok ? 0 : 1))"
CMD ["community-kitchen-orders"]
