import { apiRoutes, groupQuestionsBySection, LANGUAGES } from '@nookwell/contract';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { addQuestion } from '../../../../test/assessment-fixtures.ts';
import { startUpgradedServer } from '../../../../test/released/start-upgraded-server.ts';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();
const releasedServer = await startUpgradedServer('1.1.0');

async function importWholeSet(language) {
    const { owner } = await server.createOrganisation();
    await owner.callApi(apiRoutes.updateMe, { body: { language } });
    await owner.callApi(apiRoutes.importStarterSet);
    return owner;
}

/** Imports the set and removes what release 1.1.0 did not have. The owner then reads English. */
async function importEarlierSet(language = 'en') {
    const owner = await importWholeSet(language);
    const { orgId } = owner.user;
    const { items } = await owner.callApi(apiRoutes.listTraining);
    for (const { id } of items.filter(({ cover }) => ['mouse', 'noise', 'workstation', 'stretch'].includes(cover))) {
        await owner.callApi(apiRoutes.deleteTrainingItem, { params: { id } });
    }
    const statements = [
        sql`delete from questions
            where org_id = ${orgId} and drawing in ('keyboard', 'mouse', 'forearms', 'noise', 'screenControls')`,
        sql`update questions set drawing = null, "order" = ranks.index
            from (select id, rank() over (order by "order") - 1 as index from questions where org_id = ${orgId}) as ranks
            where questions.id = ranks.id`,
        sql`update training_items set cover = null, markdown = regexp_replace(markdown, ${'\\n\\n!\\[\\]\\S+'}, '', 'g')
            where org_id = ${orgId}`,
        sql`update organisations set has_starter_set_additions = true where id = ${orgId}`,
    ];
    for (const statement of statements) await statement.execute(server.database);
    await owner.callApi(apiRoutes.updateMe, { body: { language: 'en' } });
    return owner;
}

async function listQuestions(owner) {
    return (await owner.callApi(apiRoutes.listQuestions)).items;
}

async function listGuides(owner) {
    const { items } = await owner.callApi(apiRoutes.listTraining);
    return Promise.all(items.map(({ id }) => owner.callApi(apiRoutes.getTrainingItem, { params: { id } })));
}

/** What employees see, without ids or the order of the questions. */
async function describeContent(owner) {
    const guides = await listGuides(owner);
    const getTitle = id => guides.find(guide => guide.id === id).title;
    const questions = (await listQuestions(owner)).map(({ text, section, drawing, isConfidential, options }) => ({
        text,
        section,
        drawing,
        isConfidential,
        links: options.map(option => option.trainingIds.map(getTitle)),
    }));
    return {
        guides: guides.map(({ title, markdown, cover, activity }) => ({ title, markdown, cover, activity })),
        questions: questions.sort((first, second) => first.text.localeCompare(second.text)),
    };
}

async function editQuestion(owner, question, changes) {
    await owner.callApi(apiRoutes.updateQuestion, { params: { id: question.id }, body: { ...question, ...changes } });
}

describe('an organisation of release 1.1.0', () => {
    it('is offered nothing if it never imported the set', async () => {
        const { organisation } = await releasedServer.createClient('owner').callApi(apiRoutes.getMe);

        expect(organisation.hasStarterSetAdditions).toBe(false);
    });

    it('gets the content of a new import by accepting the additions', async () => {
        const owner = releasedServer.createClient('starterSetOwner');
        expect((await owner.callApi(apiRoutes.getMe)).organisation.hasStarterSetAdditions).toBe(true);

        expect(await owner.callApi(apiRoutes.importStarterSet)).toEqual({ questionCount: 5, trainingCount: 4 });

        expect(await describeContent(owner)).toEqual(await describeContent(await importWholeSet('de')));
    });
});

describe('the additions', () => {
    it.each(LANGUAGES)('are in the language of the earlier import: %s', async language => {
        const owner = await importEarlierSet(language);

        await owner.callApi(apiRoutes.importStarterSet);

        expect(await describeContent(owner)).toEqual(await describeContent(await importWholeSet(language)));
    });

    it('are added once when requests are simultaneous', async () => {
        const owner = await importEarlierSet();

        const responses = await Promise.all([1, 2].map(() => owner.requestRoute(apiRoutes.importStarterSet)));

        expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
        expect(await listQuestions(owner)).toHaveLength(38);
    });

    it('give a reworded question its drawing and keep its words and option ids', async () => {
        const owner = await importEarlierSet();
        const [question] = await listQuestions(owner);
        await editQuestion(owner, question, { text: 'Where is your workplace?' });

        await owner.callApi(apiRoutes.importStarterSet);

        expect((await listQuestions(owner))[0]).toMatchObject({
            text: 'Where is your workplace?',
            drawing: 'workLocation',
            options: question.options,
        });
    });

    it('keep a drawing that an editor chose', async () => {
        const owner = await importEarlierSet();
        await editQuestion(owner, (await listQuestions(owner))[0], { drawing: 'seats' });

        await owner.callApi(apiRoutes.importStarterSet);

        expect((await listQuestions(owner))[0].drawing).toBe('seats');
    });

    it("leave the organisation's own question unchanged", async () => {
        const owner = await importEarlierSet();
        const { id, version } = await addQuestion(owner, 'Own');

        await owner.callApi(apiRoutes.importStarterSet);

        expect((await listQuestions(owner)).find(question => question.id === id)).toMatchObject({
            version,
            drawing: null,
        });
    });

    it('keep the title and text of an edited guide', async () => {
        const owner = await importEarlierSet();
        const guide = (await listGuides(owner)).find(({ title }) => title === 'When work gets too much');
        const body = { ...guide, title: 'Pressure', markdown: `Call us first.\n\n${guide.markdown}` };
        await owner.callApi(apiRoutes.updateTrainingItem, { params: { id: guide.id }, body });

        await owner.callApi(apiRoutes.importStarterSet);

        const { title, cover, markdown } = await owner.callApi(apiRoutes.getTrainingItem, { params: { id: guide.id } });
        expect({ title, cover }).toEqual({ title: 'Pressure', cover: 'workload' });
        expect(markdown.split('\n\n![](drawing:conversation)')).toHaveLength(2);
        expect(markdown.replace('\n\n![](drawing:conversation)', '')).toBe(body.markdown);
    });

    it('restore no retired question', async () => {
        const owner = await importEarlierSet();
        const [{ id, text }] = await listQuestions(owner);
        await owner.callApi(apiRoutes.setQuestionRetired, { params: { id }, body: { retired: true } });

        await owner.callApi(apiRoutes.importStarterSet);

        expect((await listQuestions(owner)).map(question => question.text)).not.toContain(text);
    });

    it('neither restore nor link a deleted guide', async () => {
        const owner = await importEarlierSet();
        const { id, title } = (await listGuides(owner)).find(guide => guide.title === 'Get your screen right');
        await owner.callApi(apiRoutes.deleteTrainingItem, { params: { id } });

        await owner.callApi(apiRoutes.importStarterSet);

        expect((await listGuides(owner)).map(guide => guide.title)).not.toContain(title);
        expect(JSON.stringify(await listQuestions(owner))).not.toContain(id);
    });

    it('join a renamed section', async () => {
        const owner = await importEarlierSet();
        for (const question of (await listQuestions(owner)).filter(({ section }) => section === 'desk')) {
            await editQuestion(owner, question, { section: 'Workspace' });
        }

        await owner.callApi(apiRoutes.importStarterSet);

        const groups = groupQuestionsBySection(await listQuestions(owner));
        expect(groups.find(({ section }) => section === 'Workspace').questions).toHaveLength(9);
    });
});
