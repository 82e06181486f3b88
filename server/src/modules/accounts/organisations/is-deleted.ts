import { sql } from 'kysely';
import { ApiError } from '../../../http/errors.ts';

/** A condition on `users`. A deleted organisation's users remain until its deletion job has reached them. */
export const isOrganisationDeleted = sql<boolean>`exists (
    select from organisations where organisations.id = users.org_id and organisations.deleted_at is not null
)`;

/** The code is `user_removed`, on which every released app erases its local data. */
export function createOrganisationDeletedError(): ApiError {
    return new ApiError('user_removed', 'the organisation has been deleted', { reason: 'organisation_deleted' });
}
