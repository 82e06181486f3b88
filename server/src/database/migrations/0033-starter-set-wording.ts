import { sql, type Kysely } from 'kysely';

// The starter set said that an assessment notifies nobody, which "May need support" has made false. Each pair is the
// released sentence and its replacement, so a copy in which an editor has reworded that sentence is unchanged.

const ADVICE_REPLACEMENTS = [
    [
        'This assessment sends no alert, so please use “I need support” on the Home screen, which does.',
        'An administrator may not see this answer for a while. To alert one now, use “I need support” on the Home screen.',
    ],
    [
        'Diese Beurteilung benachrichtigt niemanden. Bitte nutze deshalb „Ich brauche Hilfe“ auf der Startseite: Damit werden deine Admins benachrichtigt.',
        'Es kann dauern, bis ein Admin diese Antwort sieht. Mit „Ich brauche Hilfe“ auf der Startseite benachrichtigst du sofort jemanden.',
    ],
    [
        'Esta evaluación no envía ningún aviso, así que usa “Necesito apoyo” en la pantalla de Inicio, que sí lo envía.',
        'Puede pasar un tiempo hasta que un administrador vea esta respuesta. Para avisar ahora, usa “Necesito apoyo” en la pantalla de Inicio.',
    ],
];

const GUIDE_REPLACEMENTS = [
    [
        'Administrators can read your submitted assessment, but it sends them no alert.',
        'Administrators can read your submitted assessment. A red answer to a confidential question tells those who handle wellbeing that you may need support, but not straight away.',
    ],
    [
        'Admins können deine abgesendete Beurteilung lesen, werden darüber aber nicht benachrichtigt.',
        'Admins können deine abgesendete Beurteilung lesen. Eine rote Antwort auf eine vertrauliche Frage zeigt den Admins für Wohlbefinden, dass du vielleicht Hilfe brauchst, aber nicht sofort.',
    ],
    [
        'Los administradores pueden leer la evaluación que envíes, pero no reciben ningún aviso.',
        'Los administradores pueden leer la evaluación que envíes. Una respuesta roja a una pregunta confidencial indica a los de bienestar que quizá necesites apoyo, pero no de inmediato.',
    ],
];

export async function up(database: Kysely<unknown>): Promise<void> {
    for (const [oldText, newText] of ADVICE_REPLACEMENTS) {
        await sql`
            update questions set options = replace(options::text, ${oldText}, ${newText})::jsonb, version = version + 1
            where strpos(options::text, ${oldText}) > 0
        `.execute(database);
    }
    for (const [oldText, newText] of GUIDE_REPLACEMENTS) {
        await sql`
            update training_items set markdown = replace(markdown, ${oldText}, ${newText}), version = version + 1
            where strpos(markdown, ${oldText}) > 0
        `.execute(database);
    }
}
