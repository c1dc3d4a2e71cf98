# The sync relay. See docs/self-hosting.md.
FROM node:22-slim AS build
WORKDIR /covey
COPY package.json package-lock.json .npmrc ./
# The install scripts serve only the phone app.
RUN npm ci --ignore-scripts
COPY . .
RUN npm run relay:generate && npm run relay:bundle

FROM node:22-slim
ENV NODE_ENV=production PORT=3000
WORKDIR /relay
COPY --from=build /covey/apps/relay/dist dist
COPY --from=build /covey/apps/relay/prisma/migrations prisma/migrations
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "dist/main.js"]
