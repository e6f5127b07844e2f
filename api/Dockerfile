# Build from the repository root: docker build --file api/Dockerfile .
FROM node:22-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY api/package.json api/
COPY contracts/package.json contracts/

FROM manifests AS build
RUN npm ci --workspace api --workspace contracts --ignore-scripts
COPY tsconfig.base.json ./
COPY contracts contracts
COPY api api
RUN npm run build --workspace api

FROM manifests
ENV NODE_ENV=production
RUN npm ci --workspace api --workspace contracts --ignore-scripts --omit dev
COPY --from=build /app/contracts/dist contracts/dist
COPY --from=build /app/api/dist api/dist
COPY api/migrations api/migrations
USER node
EXPOSE 3000
CMD ["node", "--conditions=compiled", "api/dist/main.js"]
