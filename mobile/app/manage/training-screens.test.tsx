import { apiRoutes } from '@nookwell/contract';
import { createApiQuery, queryClient } from '@shared/api/queries';
import { screen } from '@testing-library/react-native';
import { createEditorQuestion, GUIDE } from '../../test/editor-fixtures';
import { createPage } from '../../test/fake-api';
import { createTestId } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton, pressChoice } from '../../test/user-actions';
import { TrainingEditorScreen } from './TrainingEditorScreen';
import { TrainingListScreen } from './TrainingListScreen';

function renderEditor(params?, beforeRender?) {
    return renderScreen(TrainingEditorScreen, {
        role: 'admin',
        params,
        beforeRender,
        responses: {
            getTrainingItem: GUIDE,
            createTrainingItem: GUIDE,
            updateTrainingItem: GUIDE,
            deleteTrainingItem: undefined,
            listQuestions: createPage([createEditorQuestion(1)]),
        },
    });
}

async function renderVideoEditor(videoUrl) {
    const result = await renderEditor();
    await pressChoice('radio', 'Video');
    await fillField('Title', 'Chair set-up');
    await fillField('Video link', videoUrl);
    return result;
}

describe('TrainingListScreen', () => {
    test('opens the editor from the empty state', async () => {
        const { navigatedRoutes } = await renderScreen(TrainingListScreen, {
            role: 'admin',
            responses: { listTraining: createPage([]) },
        });
        await pressButton('Add training');

        expect(navigatedRoutes).toEqual([{ name: 'TrainingEditor' }]);
    });

    test('filters by title regardless of case and accents', async () => {
        const items = [GUIDE, { ...GUIDE, id: createTestId(501), title: 'Iluminación' }];
        await renderScreen(TrainingListScreen, { role: 'admin', responses: { listTraining: createPage(items) } });
        await fillField('Search training', 'ILUMINACION');

        expect(screen.getByText('Iluminación')).toBeOnTheScreen();
        expect(screen.queryByText('Fire safety')).toBeNull();
    });
});

describe('TrainingEditorScreen', () => {
    test('saves a video with a numeric duration', async () => {
        const { api } = await renderVideoEditor(' https://example.com/chair.mp4 ');
        await fillField('Minutes it takes (optional)', '4');
        await pressButton('Save');

        expect(api.getRequests('createTrainingItem')[0].body).toEqual({
            localId: expect.any(String),
            type: 'video',
            title: 'Chair set-up',
            videoUrl: 'https://example.com/chair.mp4',
            durationMin: 4,
            cover: null,
        });
    });

    test('rejects a video URL that is not https', async () => {
        const { api } = await renderVideoEditor('http://example.com/chair.mp4');
        await pressButton('Save');

        expect(screen.getByText('Enter a link that starts with https://')).toBeOnTheScreen();
        expect(api.getRequests('createTrainingItem')).toEqual([]);
    });

    test('shows a hint for a video URL that is a web page', async () => {
        await renderVideoEditor('https://example.com/watch?v=1');

        expect(screen.getByText('This looks like a web page')).toBeOnTheScreen();
    });

    test('shows no hint for a video URL that is a media file', async () => {
        await renderVideoEditor('https://example.com/chair.mp4');

        expect(screen.queryByText('This looks like a web page')).toBeNull();
    });

    test('rejects a fractional duration', async () => {
        const { api } = await renderEditor({ trainingId: GUIDE.id });
        await fillField('Minutes it takes (optional)', '2,5');
        await pressButton('Save');

        expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();
        expect(api.getRequests('updateTrainingItem')).toEqual([]);
    });

    test('keeps the guide text across a change of type', async () => {
        await renderEditor();
        await fillField('Guide text', GUIDE.markdown);
        await pressChoice('radio', 'Video');
        await pressChoice('radio', 'Guide');

        expect(screen.getByDisplayValue(GUIDE.markdown)).toBeOnTheScreen();
    });

    test("does not open on the reader's cached copy", async () => {
        const { queryKey } = createApiQuery(apiRoutes.getTrainingItem, { params: { id: GUIDE.id } });

        await renderEditor({ trainingId: GUIDE.id }, () =>
            queryClient.setQueryData(queryKey, { ...GUIDE, title: 'Outdated' })
        );

        expect(screen.getByLabelText('Title')).toHaveDisplayValue(GUIDE.title);
    });

    test('offers no change of type for a saved item', async () => {
        await renderEditor({ trainingId: GUIDE.id });

        expect(screen.queryByRole('radio', { name: 'Video' })).toBeNull();
        expect(screen.getByLabelText('Title')).toHaveDisplayValue(GUIDE.title);
    });

    test('previews the unsaved Markdown', async () => {
        await renderEditor();
        await fillField('Guide text', '## Every month');
        await pressChoice('radio', 'Preview');

        expect(screen.getByText('Every month')).toBeOnTheScreen();
    });

    test('states the number of linked questions before a deletion', async () => {
        const { services } = await renderEditor({ trainingId: GUIDE.id });
        await pressButton('Delete guide');

        expect(services.dialog.confirm.mock.calls[0][0].message).toMatch(/^1 question links to it/);
    });
});
