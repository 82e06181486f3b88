import { fireEvent, screen } from '@testing-library/react-native';
import { createAction } from '../../test/assessment-fixtures';
import { createEditorPage, createEditorQuestion, GUIDE } from '../../test/editor-fixtures';
import { createPage } from '../../test/fake-api';
import { createFakeRecordStore } from '../../test/fake-record-store';
import { createMembership, createTestId } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton, pressChoice } from '../../test/user-actions';
import { ActionsScreen } from '../compliance/ActionsScreen';
import { InfoPageEditorScreen } from './InfoPageEditorScreen';
import { OrganisationSettingsScreen } from './OrganisationSettingsScreen';
import { QuestionEditorScreen } from './QuestionEditorScreen';
import { QuestionOrderScreen } from './QuestionOrderScreen';
import { ScheduleEditorScreen } from './ScheduleEditorScreen';

describe('a question', () => {
    const QUESTION = createEditorQuestion(1);
    const [GREEN_OPTION, RED_OPTION] = QUESTION.options;
    const THIRD_OPTION = { ...GREEN_OPTION, id: createTestId(300), label: 'Sometimes' };

    async function renderEditor(options = QUESTION.options) {
        const store = createFakeRecordStore({ ...QUESTION, options });
        await renderScreen(QuestionEditorScreen, {
            role: 'admin',
            params: { questionId: QUESTION.id },
            responses: {
                listQuestions: () => createPage([store.getRecord()]),
                listTraining: createPage([GUIDE]),
                updateQuestion: store.updateRecord,
            },
        });
        await pressButton(/^No/);
        await fillField('Advice (optional)', 'My advice');
        return store;
    }

    test('merges an edited answer with the removal of another', async () => {
        const store = await renderEditor([GREEN_OPTION, RED_OPTION, THIRD_OPTION]);
        store.changeRecord({ options: [GREEN_OPTION, RED_OPTION] });

        await pressButton('Save');

        expect(store.getRecord().options).toEqual([GREEN_OPTION, { ...RED_OPTION, advice: 'My advice' }]);
    });

    test('names the answer and the field of a conflict', async () => {
        const store = await renderEditor();
        store.changeRecord({ options: [GREEN_OPTION, { ...RED_OPTION, advice: 'Their advice' }] });

        await pressButton('Save');

        expect(screen.getByRole('heading', { name: 'Answer 2 · Advice (optional)' })).toBeOnTheScreen();
    });

    test('shows the error when the merged answer is invalid', async () => {
        const store = await renderEditor([RED_OPTION, GREEN_OPTION]);
        await pressChoice('radio', 'Green');
        await pressButton('Add an answer');
        await fireEvent.changeText(screen.getAllByLabelText('Answer text')[1], 'Maybe');
        store.changeRecord({ options: [{ ...RED_OPTION, riskColour: 'amber' }, GREEN_OPTION] });
        await pressButton('Save');

        await pressChoice('radio', 'Saved version Amber');
        await pressButton('Save my choices');

        expect(screen.getByText('An amber or red answer needs a risk title.')).toBeOnTheScreen();
    });
});

describe('the question order', () => {
    const QUESTIONS = ['desk', 'desk', 'fire', 'chair'].map((section, index) =>
        createEditorQuestion(index + 1, { section })
    );
    const createIds = (...indexes) => indexes.map(createTestId);

    async function renderEditor() {
        const store = createFakeRecordStore({ ids: createIds(1, 2, 3, 4), version: 1 });
        function listQuestions() {
            const { ids, version } = store.getRecord();
            return {
                ...createPage(ids.map(id => QUESTIONS.find(question => question.id === id))),
                orderVersion: version,
            };
        }
        await renderScreen(QuestionOrderScreen, {
            role: 'admin',
            responses: { listQuestions, reorderQuestions: store.updateRecord },
        });
        await pressButton('Move down: Desk');
        return store;
    }

    test('merges a moved section with a move inside a section', async () => {
        const store = await renderEditor();
        store.changeRecord({ ids: createIds(2, 1, 3, 4) });

        await pressButton('Save order');

        expect(store.getRecord().ids).toEqual(createIds(3, 2, 1, 4));
    });

    test('offers both orders when both have moved sections', async () => {
        const store = await renderEditor();
        store.changeRecord({ ids: createIds(4, 1, 2, 3) });
        await pressButton('Save order');
        expect(screen.getByRole('radio', { name: /^Saved version 1. Chair\s2. Desk/ })).toBeOnTheScreen();

        await pressChoice('radio', /Your version/);
        await pressButton('Save my choices');

        expect(store.getRecord().ids).toEqual(createIds(3, 1, 2, 4));
    });
});

test('merges the title of a page with its changed text', async () => {
    const store = createFakeRecordStore(createEditorPage(1));
    await renderScreen(InfoPageEditorScreen, {
        role: 'owner',
        params: { pageId: createTestId(1) },
        responses: { listInfoPages: () => createPage([store.getRecord()]), updateInfoPage: store.updateRecord },
    });
    await fillField('Title', 'My title');
    store.changeRecord({ markdown: 'Their text' });

    await pressButton('Save');

    expect(store.getRecord()).toMatchObject({ title: 'My title', markdown: 'Their text' });
});

describe('the organisation', () => {
    const { user, organisation } = createMembership({ role: 'admin' });
    const schedule = { ...organisation.checkInSchedule, enabled: true };

    /** The session has cached the organisation before `changes`. */
    async function renderEditor(Screen, changes, applyBody?) {
        const store = createFakeRecordStore({ ...organisation, version: 1 }, applyBody);
        await renderScreen(Screen, {
            role: 'admin',
            beforeRender: () => store.changeRecord(changes),
            responses: {
                getMe: () => ({ user, organisation: store.getRecord() }),
                updateOrganisation: store.updateRecord,
                updateSchedule: store.updateRecord,
            },
        });
        return store;
    }

    test('opens its settings on a fresh copy', async () => {
        await renderEditor(OrganisationSettingsScreen, { supportResponseHours: 'Weekdays' });

        expect(screen.getByLabelText('When requests are answered')).toHaveDisplayValue('Weekdays');
    });

    test('merges the time of its schedule with changed weekdays', async () => {
        const store = await renderEditor(ScheduleEditorScreen, { checkInSchedule: schedule }, checkInSchedule => ({
            checkInSchedule,
        }));
        await fillField('Time', '08:30');
        store.changeRecord({ checkInSchedule: { ...schedule, weekdays: [6] } });

        await pressButton('Save');

        expect(store.getRecord().checkInSchedule).toMatchObject({ time: '08:30', weekdays: [6] });
    });
});

describe('an action', () => {
    const ACTION = createAction({
        person: { id: createTestId(2), displayName: 'Employee 2' },
        assessmentId: createTestId(3),
        riskTitle: 'Risk 1',
        colour: 'red',
        dueDate: '2030-01-01',
        isOverdue: false,
        isPersonRemoved: false,
        scope: 'workstation',
        version: 1,
    });
    const COMPLETION = { status: 'completed', completionNote: 'Posted' };

    async function renderList() {
        const store = createFakeRecordStore(ACTION);
        await renderScreen(ActionsScreen, {
            role: 'admin',
            responses: {
                listActions: createPage([ACTION]),
                listAdministrators: createPage([]),
                getAction: store.getRecord,
                updateAction: store.updateRecord,
            },
        });
        return store;
    }

    test('opens on a fresh copy from an older list', async () => {
        (await renderList()).changeRecord(COMPLETION);

        await pressButton(/Risk 1/);

        expect(screen.getByLabelText(/What was done/)).toHaveDisplayValue('Posted');
    });

    test("keeps another administrator's completion when the due date is saved", async () => {
        const store = await renderList();
        await pressButton(/Risk 1/);
        await fillField('Due date', '2030-02-01');
        store.changeRecord(COMPLETION);

        await pressButton('Save');

        expect(store.getRecord()).toMatchObject({ dueDate: '2030-02-01', isCompleted: true, completionNote: 'Posted' });
    });

    test('cannot be reopened for a removed person', async () => {
        (await renderList()).changeRecord({ ...COMPLETION, isPersonRemoved: true });

        await pressButton(/Risk 1/);

        expect(screen.getByRole('switch', { name: 'Completed' })).toBeDisabled();
    });
});
