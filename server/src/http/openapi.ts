import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { apiRoutes, errorBodySchema, type RouteDefinition } from '@nookwell/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

const fileSchema = z.string().meta({ format: 'binary' });

function getSuccessResponse({ status, fileType }: RouteDefinition): object {
    if (fileType) return { [status]: { content: { [fileType]: { schema: fileSchema } } } };
    return status === 204 ? { 204: z.undefined() } : {};
}

function describeAccess({ requiredRole, requiredScope = 'all' }: RouteDefinition): string {
    return `Required role: ${requiredRole}${requiredRole === 'admin' ? `, with scope ${requiredScope}` : ''}`;
}

/** Adds what the contract states but Fastify does not validate: names, roles, files and the error body. */
const describeRoute: SwaggerTransform = document => {
    const [operationId, route] =
        Object.entries<RouteDefinition>(apiRoutes).find(
            ([, { method, path }]) => method === document.route.method && path === document.url
        ) ?? [];
    if (!route) return jsonSchemaTransform(document);

    const schema = {
        ...document.schema,
        operationId,
        description: describeAccess(route),
        security: route.requiredRole === 'anonymous' ? [] : [{ session: [] }],
        response: { ...(document.schema.response as object), ...getSuccessResponse(route), default: errorBodySchema },
        ...(route.bodyType && { consumes: [route.bodyType, ...(route.otherBodyTypes ?? [])], body: fileSchema }),
    };
    return jsonSchemaTransform({ ...document, schema });
};

/** Describes the routes that are registered afterwards. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Nookwell API', version: '1' },
            components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
        },
        transform: describeRoute,
    });
    app.get('/openapi.json', { config: { requiredRole: 'anonymous' }, schema: { hide: true } }, () => app.swagger());
}
