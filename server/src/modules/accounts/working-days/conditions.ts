import { sql, type Expression, type SqlBool } from 'kysely';

/** For a query on `working_patterns`: true if the row applies to `date`, and makes it a day off. */
export function isDayOff(date: string | Expression<unknown>) {
    return sql<SqlBool>`(
        start_date <= ${date}::date and (end_date is null or end_date > ${date}::date)
        and (away_until >= ${date}::date or extract(isodow from ${date}::date)::smallint <> all (weekdays))
    )`;
}

/** For a query on `users`: true unless `date` is outside the working days that the user had then, or they were away. */
export function isWorkingOn(date: string | Expression<unknown>) {
    return sql<SqlBool>`not exists (
        select from working_patterns
        where working_patterns.org_id = users.org_id and working_patterns.user_id = users.id and ${isDayOff(date)}
    )`;
}

/** For a query on `users`: `isWorkingOn` for the user's date at `now`. Every reminder to an employee requires it. */
export function isWorkingAt(now: Date) {
    const timezone = sql`coalesce(
        case when employer.schedule_is_local_time then working_patterns.timezone end, employer.timezone
    )`;
    return sql<SqlBool>`not exists (
        select from working_patterns join organisations as employer on employer.id = working_patterns.org_id
        where working_patterns.user_id = users.id
            and ${isDayOff(sql`(${now.toISOString()}::timestamptz at time zone ${timezone})`)}
    )`;
}
