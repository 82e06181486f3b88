import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { addQuestion } from '../../../test/assessment-fixtures.ts';
import { startTestServer } from '../../../test/test-server.ts';

const server = await startTestServer();
const { owner } = await server.createOrganisation();

describe("a question's drawing", () => {
    function updateDrawing(question, drawing) {
        return owner.requestRoute(apiRoutes.updateQuestion, {
            params: { id: question.id },
            body: { ...question, drawing },
        });
    }

    it.each([
        ['stays when an update omits it', undefined, 'glare'],
        ['is cleared by null', null, null],
    ])('%s', async (_title, drawing, expectedDrawing) => {
        const { body: question } = await updateDrawing(await addQuestion(owner, 'Own'), 'glare');

        expect((await updateDrawing(question, drawing)).body.drawing).toBe(expectedDrawing);
    });

    it('must be one that the app has', async () => {
        expect((await updateDrawing(await addQuestion(owner, 'Own'), 'constructor')).status).toBe(400);
    });
});

describe('an update of a guide', () => {
    const GUIDE = { type: 'guide', title: 'Move', markdown: 'Gently.' };
    const COVER_AND_ACTIVITY = { cover: 'stretch', activity: 'movementBreak' };

    async function createAndUpdateGuide(body) {
        const { id, version } = await owner.callApi(apiRoutes.createTrainingItem, {
            body: { ...GUIDE, ...COVER_AND_ACTIVITY },
        });
        return owner.callApi(apiRoutes.updateTrainingItem, { params: { id }, body: { ...body, version } });
    }

    it('keeps the cover and the activity that it omits', async () => {
        const { id } = await createAndUpdateGuide(GUIDE);

        const { items } = await owner.callApi(apiRoutes.listTraining);
        expect(items.find(item => item.id === id)).toMatchObject(COVER_AND_ACTIVITY);
    });

    it('clears the activity when the type becomes video', async () => {
        const video = await createAndUpdateGuide({
            type: 'video',
            title: 'Move',
            videoUrl: 'https://example.com/a.mp4',
        });

        expect(video).toMatchObject({ cover: 'stretch', activity: null });
    });
});
