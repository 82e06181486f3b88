import { TEXT_LIMITS } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { insertDiagrams } from './insert-diagrams.ts';

const STEP = 'Set the height by your arms.';
const DIAGRAM = '![](drawing:chairHeight)';
const TEMPLATE = `1. ${STEP}\n\n${DIAGRAM}\n\n2. Support your feet.`;

it('inserts a diagram after a step that was renumbered and extended', () => {
    expect(insertDiagrams(`1. Ask us.\n2. ${STEP} Take care.\n3. Done.`, TEMPLATE)).toBe(
        `1. Ask us.\n2. ${STEP} Take care.\n\n${DIAGRAM}\n\n3. Done.`
    );
});

it.each([
    ['a reworded step', '1. Stand at your desk.'],
    ['a guide that already has the diagram', `${DIAGRAM}\n\n1. ${STEP}`],
    ['a guide at the length limit', `1. ${STEP}`.padEnd(TEXT_LIMITS.markdown, '.')],
])('leaves %s unchanged', (_title, markdown) => {
    expect(insertDiagrams(markdown, TEMPLATE)).toBe(markdown);
});
