import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';
import { createSupportRequest } from './wellbeing-requests.ts';

export const getRequest = (member, { id }) => member.callApi(apiRoutes.getSupportRequest, { params: { id } });

export const getRequestStatus = async (member, { id }) =>
    (await member.requestRoute(apiRoutes.getSupportRequest, { params: { id } })).status;

/** Returns the response, whatever its status. */
export function sendReply(member, { id }, fields = {}) {
    const body = { localId: randomUUID(), text: 'Text', ...fields };
    return member.requestRoute(apiRoutes.createSupportReply, { params: { id }, body });
}

/** Returns the response, whatever its status. */
export function chooseReaders(author, { id }, readers) {
    const body = { readerIds: readers.map(reader => reader.user.id) };
    return author.requestRoute(apiRoutes.setSupportReaders, { params: { id }, body });
}

/** Creates an organisation with one request that `reader` can read and `owner` cannot. */
export async function createComplaint(server, fields = {}) {
    const organisation = await server.createOrganisation();
    const reader = await organisation.addAdministrator({ displayName: 'Reader' });
    const author = await organisation.addEmployee({ displayName: 'Author' });
    const request = await createSupportRequest(author, { readerIds: [reader.user.id], ...fields });
    await server.waitForJobs();
    return { ...organisation, reader, author, request };
}
