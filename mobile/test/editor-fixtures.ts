import { fireEvent, screen } from '@testing-library/react-native';
import { createTestId } from './fake-session';
import { flushPendingUpdates } from './render-screen';

const orgId = createTestId(9000);

export const GUIDE = {
    id: createTestId(500),
    orgId,
    type: 'guide',
    title: 'Fire safety',
    videoUrl: null,
    markdown: 'Test the alarm.',
    durationMin: 3,
    completedAt: null,
    version: 1,
};

/** A question with a green option, and a red option that links to `GUIDE`. */
export function createEditorQuestion(index, overrides = {}) {
    const greenOption = {
        id: createTestId(index * 10 + 100),
        label: 'Yes',
        riskColour: 'green',
        severity: 1,
        riskTitle: null,
        advice: null,
        trainingIds: [],
    };
    const redOption = {
        id: createTestId(index * 10 + 101),
        label: 'No',
        riskColour: 'red',
        severity: 5,
        riskTitle: 'No smoke alarm',
        advice: 'Fit one today.',
        trainingIds: [GUIDE.id],
    };
    return {
        id: createTestId(index),
        orgId,
        section: 'fire',
        text: `Question ${index}`,
        order: index,
        required: true,
        retired: false,
        isConfidential: false,
        version: 1,
        createdAt: '2026-01-05T09:00:00.000Z',
        options: [greenOption, redOption],
        ...overrides,
    };
}

export function createEditorPage(index, overrides = {}) {
    return {
        id: createTestId(index),
        orgId,
        title: `Page ${index}`,
        markdown: 'Text',
        position: index,
        version: 1,
        ...overrides,
    };
}

export async function pressChoice(role, name) {
    await fireEvent.press(screen.getByRole(role, { name }));
    await flushPendingUpdates();
}
