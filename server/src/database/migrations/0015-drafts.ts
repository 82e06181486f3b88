import { sql, type Kysely } from 'kysely';

const workstationSections = sql`('desk', 'chair', 'screen', 'lighting', 'electrical', 'fire')`;

export async function up(database: Kysely<unknown>): Promise<void> {
    await sql`
        alter table assessments add column draft_content jsonb;

        update assessments set answers = (
            select jsonb_agg(
                answer || jsonb_build_object('isConfidential', answer ->> 'section' not in ${workstationSections})
                order by index
            )
            from jsonb_array_elements(answers) with ordinality as elements (answer, index)
        )
        where answers <> '[]';

        -- Most items are not confidential, so the first default spares them a rewrite.
        alter table risk_items add column is_confidential boolean not null default false;
        alter table risk_items alter column is_confidential set default true;
        update risk_items set is_confidential = true where section not in ${workstationSections};
    `.execute(database);
}
