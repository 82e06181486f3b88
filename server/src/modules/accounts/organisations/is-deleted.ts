import { sql } from 'kysely';

/** A condition on `users`. A deleted organisation's users remain until its deletion job has reached them. */
export const isOrganisationDeleted = sql<boolean>`exists (
    select from organisations where organisations.id = users.org_id and organisations.deleted_at is not null
)`;
