import type { RouteDefinition } from '@nookwell/contract';
import * as fc from 'fast-check';
import * as z from 'zod';

const REQUEST_PARTS = ['params', 'query', 'body'] as const;

const encodeCursor = (sortKey: unknown) => Buffer.from(JSON.stringify(sortKey)).toString('base64url');

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const EDGE_TEXTS = [
    ...['', ' ', '\u0000', 'a\u0000b', '\uD800', '%', '_', '\\', "'; --", '=1+1', '$1', '{{name}}', '$t(subject)'],
    ...['constructor', '__proto__', UNKNOWN_ID, 'https://', '+99:00', '+01:00', 'Etc/Unknown', '24:00', '2027-02-30'],
    ...['0000-01-01', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '1900-01-01T00:00:00+23:59'],
];
const EDGE_NUMBERS = [-1, 0, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, 1e308];

const edgeValueArbitrary = fc.constantFrom(undefined, null, true, [], {}, [null], ...EDGE_NUMBERS, ...EDGE_TEXTS);
const sortKeyArbitrary = fc.constantFrom(true, 1, 'red', '2027-01-13T10:00:00.000Z', ...EDGE_NUMBERS, ...EDGE_TEXTS);
const cursorArbitrary = fc
    .array(sortKeyArbitrary, { maxLength: 3 })
    .chain(values => fc.constantFrom(values, [...values, UNKNOWN_ID]))
    .map(encodeCursor);

/** Values at and just past the bounds that a field's JSON Schema states. */
function getBoundaryValues(schema, validValue: unknown): unknown[] {
    const values = [...(schema.enum ?? [])];
    if (schema.minimum !== undefined) values.push(schema.minimum - 1, schema.minimum);
    if (schema.maximum !== undefined) values.push(schema.maximum, schema.maximum + 1);
    if (schema.maxLength !== undefined && schema.maxLength <= 1000) values.push('😀'.repeat(schema.maxLength));
    if (schema.maxLength !== undefined) values.push('a'.repeat(schema.maxLength), 'a'.repeat(schema.maxLength + 1));
    if (Array.isArray(validValue)) {
        values.push([...validValue, ...validValue], Array((schema.maxItems ?? 100) + 1).fill(validValue[0]));
    }
    return values;
}

/** Yields the path of every field that `schema` declares, with the values to try there. */
function* listFields(schema, path: (string | number)[], validValue) {
    for (const alternative of schema.anyOf ?? schema.oneOf ?? [schema]) {
        const boundaryValues = getBoundaryValues(alternative, validValue);
        const values = fc.oneof(
            { weight: 4, arbitrary: path.at(-1) === 'cursor' ? cursorArbitrary : edgeValueArbitrary },
            { weight: 1, arbitrary: fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue({ maxDepth: 2 })) },
            ...(boundaryValues.length > 0 ? [{ weight: 3, arbitrary: fc.constantFrom(...boundaryValues) }] : [])
        );
        if (path.length > 1 || path[0] === 'body') yield { path, values };

        for (const [key, child] of Object.entries(alternative.properties ?? {})) {
            yield* listFields(child, [...path, key], validValue?.[key]);
        }
        if (alternative.items) yield* listFields(alternative.items, [...path, 0], validValue?.[0]);
    }
}

function replaceAtPath(container, [key, ...remainingPath], value) {
    if (key === undefined) return value;
    const copy = typeof key === 'number' ? [...(container ?? [])] : { ...container };
    copy[key] = replaceAtPath(copy[key], remainingPath, value);
    return copy;
}

/** A URL holds text only, and an empty or dot segment would address another route. */
function convertToUrlText(value: unknown, part: string) {
    if (value === undefined && part === 'query') return undefined;
    const text = (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();
    return part === 'params' && /^\.*$/.test(text) ? '-' : text;
}

/** Returns `countPerField` variants of `validRequest` for each field of the route, with that one field replaced. */
export async function generateRequests(route: RouteDefinition, validRequest, seed: number, countPerField: number) {
    const fields = REQUEST_PARTS.filter(part => route[part]).flatMap(part => {
        const schema = z.toJSONSchema(route[part], { io: 'input', unrepresentable: 'any' });
        return [...listFields(schema, [part], validRequest[part])];
    });
    const requests = [];
    for (const [fieldIndex, { path, values }] of fields.entries()) {
        for (const value of await fc.sample(values, { seed: seed + fieldIndex, numRuns: countPerField })) {
            requests.push(
                replaceAtPath(validRequest, path, path[0] === 'body' ? value : convertToUrlText(value, path[0]))
            );
        }
    }

    // Every route, also one without a schema, gets an unknown parameter and bytes that are not what it expects.
    const bodies = await fc.sample(fc.uint8Array({ minLength: 1 }), { seed, numRuns: route.bodyType ? 20 : 2 });
    return [
        ...(route.method === 'GET' ? [] : bodies.map(bytes => ({ ...validRequest, bytes: Buffer.from(bytes) }))),
        ...requests,
        { ...validRequest, query: { ...validRequest.query, 'unknown[]': '\u0000' } },
    ];
}

export function isValidRequest(route: RouteDefinition, request): boolean {
    const isValidPart = part => route[part].safeParse(part === 'query' ? (request.query ?? {}) : request[part]).success;
    return REQUEST_PARTS.filter(part => route[part]).every(isValidPart);
}
