import type { TemplateQuestion } from '../template-question.ts';

export const SCREEN_QUESTIONS: TemplateQuestion[] = [
    {
        text: 'Sit upright and look straight ahead. Where is your main screen?',
        drawing: 'screenPosition',
        options: [
            {
                label: 'It’s a laptop, flat on the desk or on my lap',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Laptop screen too low',
                advice: 'Looking down for hours strains your neck. Raise the laptop on a stand or a stable stack of books until the top of the screen is at eye level, and use a separate keyboard and mouse.',
                guideNames: ['screen-setup', 'desk-setup-activity'],
            },
            {
                label: 'An arm’s length away, with its top at eye level',
                riskColour: 'green',
                riskTitle: 'Screen at a good height and distance',
            },
            {
                label: 'I tilt or turn my head to see it',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Screen too high, too low or to one side',
                advice: 'Put the screen you use most directly in front of you, with its top at about eye level. With varifocals, a little lower is usually more comfortable.',
                guideNames: ['screen-setup', 'desk-setup-activity'],
            },
            {
                label: 'Much nearer or further than an arm’s length',
                riskColour: 'amber',
                severity: 1,
                riskTitle: 'Screen too near or too far',
                advice: 'Sit back and reach out: your fingertips should about touch the screen. If you can’t read it from there, make the text larger instead of leaning in.',
                guideNames: ['screen-setup', 'desk-setup-activity'],
            },
        ],
    },
    {
        text: 'How does text look on your screen?',
        drawing: 'screenText',
        options: [
            {
                label: 'Small, faint or blurred',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Text is hard to read',
                advice: 'Clean the screen, increase the text size, and match its brightness to the room. If text still looks blurred, ask for an eye test.',
                guideNames: ['screen-setup', 'light-and-eyes'],
            },
            {
                label: 'It flickers or jumps',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Screen flickers',
                advice: 'Check that the cable is firmly connected, and try another if you can. If the flicker continues, report it and use a different screen, as it can cause headaches and tired eyes.',
                guideNames: ['screen-setup'],
            },
            {
                label: 'Sharp and steady',
                riskColour: 'green',
                riskTitle: 'A clear, steady screen',
            },
        ],
    },
    {
        text: 'What can you adjust on your screen?',
        drawing: 'screenControls',
        isAddition: true,
        options: [
            {
                label: 'Its angle, brightness and contrast, as far as I need to',
                riskColour: 'green',
                riskTitle: 'A screen that adjusts',
            },
            {
                label: 'The picture, but it won’t tilt or swivel to where I need it',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Screen won’t tilt or swivel',
                advice: 'Turn the whole screen to face you for now, and don’t prop it on anything unsteady. Ask for a stand or an arm that tilts and swivels.',
                guideNames: ['screen-setup'],
            },
            {
                label: 'I don’t know how to change the brightness or contrast',
                riskColour: 'amber',
                severity: 1,
                riskTitle: 'Brightness and contrast not set',
                advice: 'Look for buttons on the edge or back of the screen, or open your computer’s display settings. Set it so that a white page is about as bright as paper beside it.',
                guideNames: ['screen-setup'],
            },
        ],
    },
    {
        text: 'How do you get on with the software you use for work?',
        drawing: 'software',
        options: [
            {
                label: 'It does the job and I know how to use it',
                riskColour: 'green',
                riskTitle: 'Software suits your work',
            },
            {
                label: 'It is often slow, or makes me repeat steps',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Software gets in your way',
                advice: 'Note the two or three tasks that cost you the most time or clicks, and send them to your manager or IT contact. Keyboard shortcuts can spare your mouse hand meanwhile.',
                guideNames: ['screen-setup'],
            },
            {
                label: 'I haven’t been shown how to use some of it',
                riskColour: 'amber',
                severity: 1,
                riskTitle: 'Software training needed',
                advice: 'Tell your manager which programs you are unsure of, and ask for training or half an hour with a colleague who knows them.',
                guideNames: ['screen-setup'],
            },
        ],
    },
    {
        text: 'On a usual day, how often do you get away from the screen?',
        drawing: 'breaks',
        options: [
            {
                label: 'Every two or three hours',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Long spells at the screen',
                advice: 'Aim for 5 to 10 minutes away each hour. Short, frequent breaks help more than one long one, and a call taken standing up counts.',
                guideNames: ['breaks-and-switching-off', 'movement-break'],
            },
            {
                label: 'For 5 to 10 minutes in most hours',
                riskColour: 'green',
                riskTitle: 'Regular screen breaks',
            },
            {
                label: 'Only at lunch, or not at all',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Very few breaks',
                advice: 'Start with one break in the morning and one in the afternoon, booked in your calendar, then build up to one each hour. If your workload leaves no room, raise it with your manager.',
                guideNames: ['breaks-and-switching-off', 'movement-break'],
            },
        ],
    },
    {
        text: 'Screen users can usually ask their employer to pay for an eye test. Which describes you?',
        drawing: 'eyeTest',
        options: [
            {
                label: 'I would like a test, as my eyes get tired or I get headaches',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Eye test needed',
                advice: 'Ask for help with this and choose an eye test. Tell the optician how far away your screen is. A sudden change in your sight needs medical help the same day.',
                guideNames: ['light-and-eyes'],
            },
            {
                label: 'I didn’t know, or I don’t know how to ask',
                riskColour: 'amber',
                severity: 1,
                riskTitle: 'Unsure how to get an eye test',
                advice: 'You can ask from this app: choose to get help with this risk, and pick an eye test. Check how your employer pays before you book.',
                guideNames: ['light-and-eyes'],
            },
            {
                label: 'I know how to ask when I need one',
                riskColour: 'green',
                riskTitle: 'You know how to get an eye test',
            },
        ],
    },
];
