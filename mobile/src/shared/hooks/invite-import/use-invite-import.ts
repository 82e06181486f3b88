import { apiRoutes, type ImportLayout, type ImportSelection, type InviteImportResult } from '@nookwell/contract';
import { callApi } from '@shared/api/http-client';
import { invalidateTeams } from '@shared/hooks/teams/use-team-mutations';
import { useMutation, useQuery } from '@tanstack/react-query';

/** A chosen file, or pasted text. */
export interface StaffList {
    name: string;
    bytes: Uint8Array;
}

/** A list, and the answers that have been given about it. A `teamColumn` of null is the answer "none". */
export interface ImportAnswers extends Omit<ImportSelection, 'teamColumn'> {
    list: StaffList;
    teamColumn?: number | null;
}

export type ImportQuestion = 'sheet' | 'address' | 'team';
export type ImportStep = { answers: ImportAnswers; layout: ImportLayout } & (
    { name: ImportQuestion } | { name: 'preview'; preview: InviteImportResult }
);

export interface ImportedPerson {
    email: string;
    team: string | null;
}

function fetchLayout({ list, sheet }: ImportAnswers): Promise<ImportLayout> {
    const request = { query: { sheet: sheet?.toString() }, body: list.bytes };
    return callApi(apiRoutes.listImportColumns, request);
}

function fetchPreview({ list, sheet, emailColumn, teamColumn }: ImportAnswers): Promise<InviteImportResult> {
    const query = {
        sheet: sheet?.toString(),
        emailColumn: emailColumn?.toString(),
        teamColumn: teamColumn?.toString(),
    };
    const request = { query: { ...query, dryRun: 'true' }, body: list.bytes };
    return callApi(apiRoutes.importInvites, request);
}

function findOpenQuestion({ sheets, columns }: ImportLayout, answers: ImportAnswers): ImportQuestion | undefined {
    const addressColumnCount = columns.filter(column => column.hasAddresses).length;
    if (sheets.length > 1 && answers.sheet === undefined) return 'sheet';
    if (addressColumnCount > 1 && answers.emailColumn === undefined) return 'address';
    const canHaveTeams = columns.length > addressColumnCount && answers.emailColumn !== 'all';
    return canHaveTeams && answers.teamColumn === undefined ? 'team' : undefined;
}

/** Returns the next question that `answers` leave open, or else the preview. */
export async function loadImportStep(answers: ImportAnswers, knownLayout?: ImportLayout): Promise<ImportStep> {
    const layout = knownLayout ?? (await fetchLayout(answers));
    const name = findOpenQuestion(layout, answers);
    return name
        ? { name, answers, layout }
        : { name: 'preview', answers, layout, preview: await fetchPreview(answers) };
}

/** Returns `initialPreview` until `refetch` is called. */
export function useImportPreview(answers: ImportAnswers, initialPreview: InviteImportResult) {
    return useQuery({
        queryKey: [apiRoutes.importInvites.path],
        queryFn: () => fetchPreview(answers),
        initialData: initialPreview,
        enabled: false,
        gcTime: 0,
    });
}

/** Uploads the ticked rows as a CSV file of their own, so that nothing is imported that the preview did not show. */
function uploadPeople(people: ImportedPerson[], dryRun?: 'true'): Promise<InviteImportResult> {
    const lines = people.map(({ email, team }) => `${email},"${(team ?? '').replaceAll('"', '""')}"`);
    const request = {
        query: { emailColumn: '0', teamColumn: '1', dryRun },
        body: new TextEncoder().encode(['email,team', ...lines].join('\n')),
    };
    return callApi(apiRoutes.importInvites, request);
}

async function importPeople({ invites, teamChanges }: Record<'invites' | 'teamChanges', ImportedPerson[]>) {
    // The row of a team change would invite a person who has been removed since the preview.
    const currentChanges = teamChanges.length > 0 ? (await uploadPeople(teamChanges, 'true')).teamChanges : [];
    const people = [...invites, ...currentChanges];
    if (people.length > 0) await uploadPeople(people);
}

export function useImportPeople() {
    return useMutation({
        mutationFn: importPeople,
        // A failed request may have been stored.
        onSettled: () => void invalidateTeams(),
    });
}
