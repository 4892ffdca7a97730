# Not built or run yet. The package that it installs is tested in CI.
FROM node:20-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack

FROM node:20-slim
COPY --from=build /source/cloud-retail-erp-*.tgz /tmp/
RUN npm install --global /tmp/cloud-retail-erp-*.tgz && install -d -o node /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 4000
ENTRYPOINT ["cloud-retail-erp"]
