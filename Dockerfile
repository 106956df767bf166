# Builds the package as `npm pack` does, then installs it alone in a small image.
FROM node:24 AS package
WORKDIR /source
COPY . .
RUN node scripts/build.js && npm pack --pack-destination /tmp \
  && npm install --global --prefix /opt/wallet --allow-scripts=better-sqlite3 /tmp/couple-shared-wallet-*.tgz

FROM node:24-slim
COPY --from=package /opt/wallet /opt/wallet
RUN install -d -o node -g node -m 700 /data
ENV PATH=/opt/wallet/bin:$PATH HOST=0.0.0.0 PORT=4300 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 4300
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/status`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["couple-wallet"]
