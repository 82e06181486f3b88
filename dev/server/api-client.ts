import { apiRoutes, type GrantableRole, type RouteDefinition, type RouteResponse, type User } from '@nookwell/contract';
import type { DevServer } from './dev-server.ts';
import { createRequest, type RequestParts } from './http-request.ts';

type CallApi = <Route extends RouteDefinition>(
    route: Route,
    request?: RequestParts<Route>
) => Promise<RouteResponse<Route>>;

export type Member = { email: string; token: string; user: User; callApi: CallApi };

/** Calls the JSON routes of a dev server over HTTP, and throws for an error status. */
function createApiCaller(server: DevServer, token: string | null): CallApi {
    return async (route, request) => {
        const { path, ...init } = createRequest(token, route, request);
        const response = await fetch(server.url + path, init);
        if (!response.ok) {
            throw new Error(`${route.method} ${path} returned ${response.status}: ${await response.text()}`);
        }
        return (response.status === 204 ? undefined : await response.json()) as never;
    };
}

/** Signs in with the code from the captured mail. */
export async function signIn(server: DevServer, email: string) {
    const callAnonymously = createApiCaller(server, null);
    await callAnonymously(apiRoutes.requestCode, { body: { email } });
    const code = String(server.mailer.getLatestSignInCode(email));
    const { token } = await callAnonymously(apiRoutes.verifyCode, { body: { email, code } });
    return { email, token, callApi: createApiCaller(server, token) };
}

/** Returns the owner. */
export async function createOrganisation(server: DevServer, email: string, displayName: string): Promise<Member> {
    const session = await signIn(server, email);
    const { user } = await session.callApi(apiRoutes.createOrganisation, {
        body: { name: 'Example Ltd', timezone: 'Europe/London', displayName },
    });
    return { ...session, user };
}

export async function addMember(
    server: DevServer,
    administrator: Member,
    { email, role, displayName }: { email: string; role: GrantableRole; displayName: string }
): Promise<Member> {
    const invite = await administrator.callApi(apiRoutes.createInvite, { body: { email, role } });
    const session = await signIn(server, email);
    const { user } = await session.callApi(apiRoutes.acceptInvite, { body: { inviteCode: invite.code, displayName } });
    return { ...session, user };
}
