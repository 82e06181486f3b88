import type * as z from 'zod';
import type { RequiredScope } from '../rules/roles.ts';
import type { Role } from '../schemas/user.ts';

/** `verified` is a session with or without an organisation. Each role includes the ones before it. */
export type RequiredRole = 'anonymous' | 'verified' | Role;

export type RouteDefinition = {
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    path: string;
    summary: string;
    requiredRole: RequiredRole;
    /** For the `admin` role. A route that names none requires `all`. */
    requiredScope?: RequiredScope;
    params?: z.ZodType;
    query?: z.ZodType;
    body?: z.ZodType;
    /** The media type of a body that is bytes, not JSON. */
    bodyType?: string;
    /** Further media types that the server accepts in place of `bodyType`. */
    otherBodyTypes?: readonly string[];
    /** The success status. A 201 route that deduplicates answers a repeat with 200. */
    status: 200 | 201 | 204;
    response?: z.ZodType;
    /** The media type of a response that is a file. */
    fileType?: string;
};

export type RouteTable = Record<string, RouteDefinition>;

type RequestPart = 'params' | 'query' | 'body';

/** The request as a client writes it. */
export type RouteRequest<Route extends RouteDefinition> = {
    [Part in keyof Route & RequestPart]: z.input<Route[Part]>;
};

/** The request after validation. */
export type ParsedRouteRequest<Route extends RouteDefinition> = {
    [Part in keyof Route & RequestPart]: z.output<Route[Part]>;
};

export type RouteResponse<Route extends RouteDefinition> = Route extends { response: z.ZodType }
    ? z.output<Route['response']>
    : void;
