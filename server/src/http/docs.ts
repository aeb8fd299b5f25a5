import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export const API_NAME = 'Tidemark API';
export const DOCS_PATH = '/docs';

/** Lets the page load nothing from another origin. */
const DOCS_CONTENT_SECURITY_POLICY =
  "default-src 'self'; img-src 'self' data:; style-src 'self' 'unsafe-inline'; frame-ancestors 'none'";

/** Documents every route added afterwards. */
export const registerDocs = async (api: FastifyInstance): Promise<void> => {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: API_NAME,
        version: '1',
        description:
          'Regional flu, RSV and COVID levels, and outbreak reports. Read-only, with no key. The figures are estimates from public data and are not medical advice.',
      },
    },
    transform: jsonSchemaTransform,
  });
  await api.register(swaggerUi, {
    routePrefix: DOCS_PATH,
    staticCSP: DOCS_CONTENT_SECURITY_POLICY,
    theme: { title: API_NAME },
    uiConfig: { layout: 'BaseLayout', defaultModelRendering: 'model' },
  });
};
