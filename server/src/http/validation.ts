import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import * as z from 'zod';
import { ApiError } from './errors.ts';

const MAX_BODY_DEPTH = 10;
const MAX_BODY_VALUE_COUNT = 10_000;
const MAX_REPORTED_ISSUE_COUNT = 5;

/** Runs before the schema, which would otherwise allocate an issue for each value of an oversized array. */
function assertBodyWithinLimits(body: unknown): void {
    let valueCount = 0;
    function visitValue(value: unknown, depth: number): void {
        if (++valueCount > MAX_BODY_VALUE_COUNT) {
            throw new ApiError('payload_too_large', `body must not hold more than ${MAX_BODY_VALUE_COUNT} values`);
        }
        if (typeof value !== 'object' || value === null) return;
        if (depth > MAX_BODY_DEPTH) {
            throw new ApiError('invalid_request', `body must not be nested deeper than ${MAX_BODY_DEPTH} levels`);
        }
        for (const child of Object.values(value)) visitValue(child, depth + 1);
    }
    visitValue(body, 1);
}

function describeIssues({ issues }: z.ZodError, httpPart = 'request'): string {
    return issues
        .slice(0, MAX_REPORTED_ISSUE_COUNT)
        .map(issue => `${[httpPart, ...issue.path].join('.')}: ${issue.message}`)
        .join('; ');
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({ schema, httpPart }) => {
    const compiledSchema = z.compile(schema);
    return input => {
        if (httpPart === 'body') assertBodyWithinLimits(input);
        const { success, data, error } = compiledSchema.safeParse(input);
        return success ? { value: data } : { error: new ApiError('invalid_request', describeIssues(error, httpPart)) };
    };
};

/** Parsing strips every field that the contract does not declare, so a query cannot leak an extra column. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
    const compiledSchema = z.compile(schema);
    return response => JSON.stringify(compiledSchema.parse(response));
};
