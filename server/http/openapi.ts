import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { Access, Endpoint } from '@erp/core/api/endpoint';
import { errorReply } from '@erp/core/schemas/common';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import { paramsOf } from './input';

const callers = {
  public: 'Open to anyone.',
  user: 'For anyone signed in.',
  member: 'For any member of the business.',
};

const whoMayCall = (access: Access) =>
  typeof access === 'string' ? callers[access] : `Needs one of: ${access.join(', ')}.`;

const bytes = { type: 'string', format: 'binary' } as const;
const json = (schema: z.ZodType) => ({ 'application/json': { schema } });
const refusal = json(errorReply.meta({ id: 'Error' }));
const upload = { 'multipart/form-data': { schema: z.object({ file: z.string().meta(bytes) }) } };

function describe(endpoint: Endpoint): RouteConfig {
  const content = endpoint.upload ? upload : endpoint.body && json(endpoint.body);
  return {
    method: endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>,
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    tags: endpoint.path.split('/').slice(1, 2),
    summary: endpoint.summary,
    description: whoMayCall(endpoint.access),
    security: endpoint.access === 'public' ? [] : [{ token: [] }],
    request: {
      params: paramsOf(endpoint),
      query: endpoint.query as z.ZodObject | undefined,
      body: content && { required: true, content },
    },
    responses: {
      200: {
        description: 'Done',
        content: endpoint.produces
          ? { [endpoint.produces]: { schema: bytes } }
          : json(endpoint.reply),
      },
      default: { description: 'Refused', content: refusal },
    },
  };
}

export const openApiDocument = (endpoints: Endpoint[]) =>
  new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'token',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...endpoints.map((endpoint) => ({ type: 'route' as const, route: describe(endpoint) })),
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Cloud Retail ERP', version: manifest.version },
    servers: [{ url: '/api' }],
  });
