import type { TemplateQuestion } from '../template-question.ts';

export const LIGHTING_QUESTIONS: TemplateQuestion[] = [
    {
        text: 'On a dull day or after dark, how is the light where you work?',
        drawing: 'evening',
        options: [
            {
                label: 'I can read papers easily, with a lamp if I need one',
                riskColour: 'green',
                riskTitle: 'Enough light to work by',
            },
            {
                label: 'Dim, and I have no desk lamp',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Not enough light',
                advice: 'Turn on the room light and add a desk lamp aimed at your papers, away from the screen and your eyes. Ask for a lamp if you don’t have one.',
                guideNames: ['light-and-eyes'],
            },
            {
                label: 'Harsh, or a light flickers',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Harsh or flickering light',
                advice: 'Replace a flickering bulb, and have the fitting checked if the new one flickers too. Soften a bare bulb with a shade, or use a lamp that lights the wall.',
                guideNames: ['light-and-eyes'],
            },
        ],
    },
    {
        text: 'Do you see reflections or glare on your screen?',
        drawing: 'glare',
        options: [
            {
                label: 'At certain times of day',
                riskColour: 'amber',
                severity: 1,
                riskTitle: 'Glare at times',
                advice: 'Note when it happens, and close the blind or turn the screen a little before then. Looking at the screen while it is off shows where the light comes from.',
                guideNames: ['light-and-eyes'],
            },
            {
                label: 'Rarely or never',
                riskColour: 'green',
                riskTitle: 'No glare on the screen',
            },
            {
                label: 'Often enough that I squint or shift in my seat',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Frequent glare',
                advice: 'Find the window or lamp that shows in the screen while it is off, then move or shade it. Try an anti-glare filter only if that doesn’t work.',
                guideNames: ['light-and-eyes'],
            },
        ],
    },
    {
        text: 'Where is the nearest window when you sit at your screen?',
        drawing: 'windows',
        options: [
            {
                label: 'In front of me or behind me, with nothing to shade it',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Screen in line with an unshaded window',
                advice: 'Turn the desk so that the window is at your side. If the room doesn’t allow it, fit a blind or curtain that you can adjust during the day.',
                guideNames: ['light-and-eyes'],
            },
            {
                label: 'To one side or out of view, or I can shade it with a blind',
                riskColour: 'green',
                riskTitle: 'Daylight under control',
            },
            {
                label: 'To one side, but the sun shines in and I can’t shade it',
                riskColour: 'amber',
                severity: 1,
                riskTitle: 'No way to shade the window',
                advice: 'A blind or a light curtain keeps direct sun off your desk without darkening the room. Tension rods and stick-on blinds need no drilling.',
                guideNames: ['light-and-eyes'],
            },
        ],
    },
];
