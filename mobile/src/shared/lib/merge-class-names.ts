import { TYPE_SCALE } from '@shared/constants/type-scale';
import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

// Unless the custom font sizes are declared, tailwind-merge classifies `text-body` as a colour.
const mergeTailwindClasses = extendTailwindMerge({
    extend: {
        theme: { borderRadius: ['card', 'input'] },
        classGroups: {
            'font-size': [{ text: Object.keys(TYPE_SCALE) }],
        },
    },
});

/** Joins conditional class names; of two that set the same property, the later one takes precedence. */
export function mergeClassNames(...classNames: ClassValue[]): string {
    return mergeTailwindClasses(clsx(classNames));
}
