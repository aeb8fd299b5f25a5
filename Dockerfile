FROM node:22-slim AS manifests
WORKDIR /srv/tidemark
COPY package.json package-lock.json .npmrc ./
COPY core/package.json core/
COPY server/package.json server/
COPY app/package.json app/

FROM manifests AS build
RUN npm ci --workspace server --include-workspace-root --ignore-scripts
COPY tsconfig.base.json ./
COPY core core
COPY server server
RUN npm run build

FROM manifests
ENV NODE_ENV=production
RUN npm ci --workspace server --omit dev --ignore-scripts && npm cache clean --force
COPY --from=build /srv/tidemark/server/dist server/dist
USER node
EXPOSE 3000
ENTRYPOINT ["node", "--enable-source-maps", "server/dist/main.js"]
CMD ["serve"]
