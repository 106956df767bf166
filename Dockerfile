# Builds the package as `npm pack` does, then puts it alone in a small image.
FROM node:24 AS package
WORKDIR /source
COPY . .
RUN node scripts/build.js && npm pack --pack-destination /tmp
# Installing a packed file would choose versions afresh, so it is unpacked beside the lock file.
WORKDIR /opt/wallet
RUN tar -xzf /tmp/couple-shared-wallet-*.tgz --strip-components=1 \
  && cp /source/package-lock.json . \
  && npm ci --omit=dev --workspace=core --include-workspace-root --ignore-scripts \
  && npm rebuild better-sqlite3

FROM node:24-slim
COPY --from=package /opt/wallet /opt/wallet
RUN install -d -o node -g node -m 700 /data \
  && ln -s /opt/wallet/backend/cli/couple-wallet.js /usr/local/bin/couple-wallet
ENV HOST=0.0.0.0 PORT=4300 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 4300
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/status`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["couple-wallet"]
