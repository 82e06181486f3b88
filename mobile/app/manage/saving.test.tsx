import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { GUIDE } from '../../test/editor-fixtures';
import { createApiError, createPage } from '../../test/fake-api';
import { createFakeRecordStore } from '../../test/fake-record-store';
import { createTestId } from '../../test/fake-session';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { fillField, pressButton, pressChoice } from '../../test/user-actions';
import { TrainingEditorScreen } from './TrainingEditorScreen';

// Every editor saves through the same hook, which these tests reach through the guide editor.

async function renderEditor() {
    const store = createFakeRecordStore(GUIDE);
    const result = await renderScreen(TrainingEditorScreen, {
        role: 'admin',
        params: { trainingId: GUIDE.id },
        responses: {
            getTrainingItem: store.getRecord,
            updateTrainingItem: store.updateRecord,
            listQuestions: createPage([]),
        },
    });
    await fillField('Title', 'My title');
    return { ...result, store };
}

describe("after another administrator's save", () => {
    async function renderConflict() {
        const result = await renderEditor();
        await fillField('Minutes it takes (optional)', '9');
        result.store.changeRecord({ title: 'Their title', markdown: 'Their text' });
        await pressButton('Save');
        return result;
    }

    test('merges changes to different fields and closes', async () => {
        const { store, isScreenOpen } = await renderEditor();
        store.changeRecord({ markdown: 'Their text' });

        await pressButton('Save');

        expect(store.getRecord()).toMatchObject({ title: 'My title', markdown: 'Their text' });
        expect(isScreenOpen()).toBe(false);
    });

    test('offers both values of the field that both have changed, and no other', async () => {
        await renderConflict();

        expect(screen.getAllByRole('radio')).toEqual([
            screen.getByRole('radio', { name: 'Your version My title' }),
            screen.getByRole('radio', { name: 'Saved version Their title' }),
        ]);
        expect(screen.getByRole('button', { name: 'Save my choices' })).toBeDisabled();
    });

    test.each([
        [/Your version/, 'My title'],
        [/Saved version/, 'Their title'],
    ])('saves %s with all other changes', async (choice, title) => {
        const { store } = await renderConflict();

        await pressChoice('radio', choice);
        await pressButton('Save my choices');

        expect(store.getRecord()).toMatchObject({ title, markdown: 'Their text', durationMin: 9 });
    });

    test('asks again when the field changes during the choice', async () => {
        const { store } = await renderConflict();
        await pressChoice('radio', /Your version/);
        store.changeRecord({ title: 'Third title' });

        await pressButton('Save my choices');

        expect(screen.getByRole('radio', { name: /Third title/ })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Save my choices' })).toBeDisabled();
    });

    test('returns to the edits without a choice', async () => {
        await renderConflict();

        await pressButton('Back to editing');

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('My title');
    });

    test('overwrites nothing with a save after returning to the edits', async () => {
        const { store } = await renderConflict();
        await pressButton('Back to editing');

        await pressButton('Save');

        expect(store.getRecord().title).toBe('Their title');
    });

    test('stops retrying while the record keeps changing', async () => {
        const { api } = await renderEditor();
        api.setResponses({ updateTrainingItem: createApiError('edit_conflict') });

        await pressButton('Save');

        expect(screen.getByText(/changed again/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('My title');
    });
});

describe("after another administrator's deletion", () => {
    const NOT_FOUND = createApiError('not_found');

    test('saves the text as a new record', async () => {
        const { api, isScreenOpen } = await renderEditor();
        api.setResponses({
            getTrainingItem: NOT_FOUND,
            updateTrainingItem: NOT_FOUND,
            createTrainingItem: { ...GUIDE, id: createTestId(501) },
        });

        await pressButton('Save');
        await pressButton('Save as new');

        expect(api.getRequests('createTrainingItem')).toMatchObject([
            { body: { title: 'My title', markdown: GUIDE.markdown } },
        ]);
        expect(isScreenOpen()).toBe(false);
    });

    test('treats a second deletion as done', async () => {
        const { api, isScreenOpen } = await renderEditor();
        api.setResponses({ deleteTrainingItem: NOT_FOUND });

        await pressButton('Delete guide');

        expect(isScreenOpen()).toBe(false);
    });
});

describe('during a slow save', () => {
    async function renderSlowSave() {
        const result = await renderEditor();
        const sendResponse = result.store.delayNextResponse();
        await pressButton('Save');
        async function finishSave(error?) {
            await act(async () => sendResponse(error));
            await flushPendingUpdates();
        }
        return { ...result, finishSave };
    }

    test('keeps typed text, and says that it is not saved yet', async () => {
        const { finishSave } = await renderSlowSave();

        await fillField('Title', 'My longer title');
        await finishSave();

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('My longer title');
        expect(screen.getByText(/^Saved, except what you changed since/)).toBeOnTheScreen();
    });

    test('stores typed text with the next save', async () => {
        const { store, finishSave } = await renderSlowSave();
        await fillField('Title', 'My longer title');
        await finishSave();

        await pressButton('Save');

        expect(store.getRecord().title).toBe('My longer title');
    });

    test('guards an edit back to the original value', async () => {
        const { services, finishSave } = await renderSlowSave();
        await fillField('Title', GUIDE.title);
        await finishSave();

        await pressButton('Back');

        expect(services.dialog.confirm.mock.calls).toMatchObject([[{ title: 'Discard your changes?' }]]);
    });

    test('says that the save continues before the screen is left', async () => {
        const { services } = await renderSlowSave();

        await pressButton('Back');

        expect(services.dialog.confirm.mock.calls).toMatchObject([[{ title: 'Still saving' }]]);
    });

    test.each([
        [undefined, 'Training saved'],
        [new Error('timeout'), 'Your changes may not have been saved'],
        [createApiError('forbidden'), "Your changes weren't saved"],
    ])('reports the outcome %s after the screen was left', async (error, expectedMessage) => {
        const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
        const { finishSave } = await renderSlowSave();
        await pressButton('Back');

        await finishSave(error);

        expect(announceMessage).toHaveBeenLastCalledWith(expectedMessage);
    });
});

describe('after a lost response', () => {
    async function renderLostResponse() {
        const result = await renderEditor();
        result.store.loseNextResponse();
        await pressButton('Save');
        return result;
    }

    test('says that the save is unconfirmed', async () => {
        await renderLostResponse();

        expect(screen.getByText(/couldn't confirm the save/)).toBeOnTheScreen();
    });

    test('asks before the screen is left', async () => {
        const { services } = await renderLostResponse();

        await pressButton('Back');

        expect(services.dialog.confirm.mock.calls[0][0].message).toMatch(/may or may not have arrived/);
    });

    test('closes on a retry without a second change', async () => {
        const { store, isScreenOpen } = await renderLostResponse();

        await pressButton('Save');

        expect(store.getRecord().version).toBe(2);
        expect(isScreenOpen()).toBe(false);
    });

    test.each(['Another title', GUIDE.title])('saves the later edit "%s" without a conflict', async title => {
        const { store } = await renderLostResponse();

        await fillField('Title', title);
        await pressButton('Save');

        expect(store.getRecord().title).toBe(title);
    });
});
