import { countCodePoints, DIAGRAM_URL_PREFIX, TEXT_LIMITS } from '@nookwell/contract';

/** A line that starts with this many of a template line's characters is still that step, whatever follows. */
const STEP_PREFIX_LENGTH = 20;

function getStepPrefix(line: string): string {
    return line.replace(/^(\d+\.|-) /, '').slice(0, STEP_PREFIX_LENGTH);
}

/**
 * Adds each diagram of `templateMarkdown` to `markdown`, after the step that it follows in the template, and changes
 * nothing else. A step that was removed or reworded gets none, because the diagram could contradict it.
 */
export function insertDiagrams(markdown: string, templateMarkdown: string): string {
    const lines = markdown.split('\n');
    const templateLines = templateMarkdown.split('\n').filter(Boolean);
    for (const [index, diagramLine] of templateLines.entries()) {
        if (!diagramLine.startsWith(`![](${DIAGRAM_URL_PREFIX}`) || markdown.includes(diagramLine)) continue;
        const stepPrefix = getStepPrefix(templateLines[index - 1]!);
        const stepIndex = lines.findIndex(line => getStepPrefix(line) === stepPrefix);
        if (stepIndex === -1) continue;
        const separator = lines[stepIndex + 1] ? [''] : [];
        lines.splice(stepIndex + 1, 0, '', diagramLine, ...separator);
    }
    const result = lines.join('\n');
    return countCodePoints(result) > TEXT_LIMITS.markdown ? markdown : result;
}
