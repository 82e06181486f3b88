import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        create table sessions (
            id uuid primary key default gen_random_uuid(),
            token_hash bytea not null unique,
            email text,
            user_id uuid references users on delete set null,
            push_token text,
            created_at timestamptz(3) not null,
            last_used_at timestamptz(3) not null
        );
        create index sessions_user_id on sessions (user_id);
        -- A push token can be longer than a B-tree entry.
        create index sessions_push_token on sessions using hash (push_token);
        create index sessions_without_user on sessions (email) where user_id is null;

        create table sign_in_codes (
            email text primary key,
            code_hash bytea not null,
            wrong_attempt_count integer not null,
            expires_at timestamptz(3) not null
        );

        create table rate_limit_events (
            id bigint generated always as identity primary key,
            key_hash bytea not null,
            event_count integer not null,
            expires_at timestamptz(3) not null
        );
        create index rate_limit_events_key on rate_limit_events (key_hash, expires_at) include (event_count);
    `.execute(database);
}
