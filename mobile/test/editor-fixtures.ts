import { GUIDE as UNVERSIONED_GUIDE } from './assessment-fixtures';
import { createTestId } from './fake-session';

const orgId = createTestId(9000);

export const GUIDE = { ...UNVERSIONED_GUIDE, version: 1 };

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
