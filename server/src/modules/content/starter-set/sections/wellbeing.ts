import type { TemplateQuestion } from '../template-question.ts';

export const WELLBEING_QUESTIONS: TemplateQuestion[] = [
    {
        text: 'Over the past month, how has your workload felt?',
        isOptional: true,
        options: [
            {
                label: 'Often more than fits in my hours',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Heavy workload',
                advice: 'List what you are working on and roughly how long each thing takes, then ask your manager what can wait, shrink or move to someone else.',
                guideNames: ['work-pressure'],
            },
            {
                label: 'Manageable in most weeks',
                riskColour: 'green',
                riskTitle: 'A manageable workload',
            },
            {
                label: 'So heavy that it affects my sleep or health',
                riskColour: 'red',
                severity: 5,
                riskTitle: 'Workload is affecting your health',
                advice: 'You don’t have to manage this alone. Talk to your manager, or use “I need support” to reach an administrator, and consider seeing a doctor. If you feel unsafe or unable to cope, call a crisis line or the emergency services now.',
                guideNames: ['work-pressure', 'getting-support'],
            },
        ],
    },
    {
        text: 'How much say do you have in how and when you do your work?',
        isOptional: true,
        options: [
            {
                label: 'Enough for me',
                riskColour: 'green',
                riskTitle: 'Enough say in your work',
            },
            {
                label: 'Some, but less than I need',
                riskColour: 'amber',
                severity: 1,
                riskTitle: 'Limited say in your work',
                advice: 'Pick one change that would help most, such as a morning without meetings, and suggest trying it for two weeks.',
                guideNames: ['work-pressure'],
            },
            {
                label: 'Very little, even over my breaks',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Little control over your day',
                advice: 'Having no say makes any workload harder. Tell your manager which limits affect you most, starting with breaks. If that feels difficult, use “I need support”.',
                guideNames: ['work-pressure'],
            },
        ],
    },
    {
        text: 'How connected do you feel to your manager and colleagues?',
        isOptional: true,
        options: [
            {
                label: 'We talk, but it is hard to get help when I need it',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Support is hard to get',
                advice: 'Ask for a short, regular one-to-one, and agree how to reach your manager or a colleague when something can’t wait.',
                guideNames: ['staying-connected'],
            },
            {
                label: 'I often feel isolated or left out',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Feeling isolated',
                advice: 'This is common when working from home, and worth saying out loud. Arrange a regular call with someone you get on with, and ask about days spent together in person.',
                guideNames: ['staying-connected', 'getting-support'],
            },
            {
                label: 'In touch, and I get help when I ask',
                riskColour: 'green',
                riskTitle: 'Connected and supported',
            },
        ],
    },
    {
        text: 'How are you treated by the people you work with?',
        isOptional: true,
        options: [
            {
                label: 'There is tension that isn’t getting resolved',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Strained working relationships',
                advice: 'Messages can read more harshly than they were meant. If you feel able to, suggest a call, or ask someone neutral to join one.',
                guideNames: ['staying-connected'],
            },
            {
                label: 'Fairly and with respect',
                riskColour: 'green',
                riskTitle: 'Respectful working relationships',
            },
            {
                label: 'I feel bullied, harassed or discriminated against',
                riskColour: 'red',
                severity: 5,
                riskTitle: 'Feeling bullied or harassed',
                advice: 'Nobody should have to put up with this. Keep dated notes and copies of messages, and talk to someone you trust, such as HR or a union representative. “I need support” shows who will read your request before you send it.',
                guideNames: ['getting-support'],
            },
        ],
    },
    {
        text: 'How clear are you about your role, and about changes that affect it?',
        isOptional: true,
        options: [
            {
                label: 'I’m unsure what is expected of me',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Unclear role',
                advice: 'Write down what you think your three main responsibilities are, and ask your manager to confirm or correct them.',
                guideNames: ['work-pressure'],
            },
            {
                label: 'Changes happen without warning or explanation',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Change without consultation',
                advice: 'Ask what is changing, why and when, and how you can have a say. Mention it if news tends to reach people in the office first.',
                guideNames: ['work-pressure'],
            },
            {
                label: 'I know what is expected and hear of changes in time',
                riskColour: 'green',
                riskTitle: 'A clear role and notice of change',
            },
        ],
    },
    {
        text: 'What usually happens at the end of your working day?',
        isOptional: true,
        options: [
            {
                label: 'I stop, and leave work until the next day',
                riskColour: 'green',
                riskTitle: 'Switching off after work',
            },
            {
                label: 'I keep checking messages or thinking about work',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Hard to switch off',
                advice: 'Finish by writing tomorrow’s first task, silence work notifications, and put the laptop out of sight. A short walk can mark the end of the day.',
                guideNames: ['breaks-and-switching-off'],
            },
            {
                label: 'I work on into my evenings or days off',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Regularly working long hours',
                advice: 'Note your real hours for a week and go through them with your manager. Agree a finishing time, and what counts as urgent after it.',
                guideNames: ['breaks-and-switching-off', 'work-pressure'],
            },
        ],
    },
    {
        text: 'If you were struggling, would you know where to turn?',
        isOptional: true,
        options: [
            {
                label: 'I’m not sure what help there is',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Unsure where to find help',
                advice: '“I need support” on the Home screen reaches your organisation’s administrators, and lists crisis lines. Your doctor is another good place to start.',
                guideNames: ['getting-support'],
            },
            {
                label: 'Yes, at work or outside it',
                riskColour: 'green',
                riskTitle: 'You know where to find help',
            },
            {
                label: 'I’m struggling now and would like help',
                riskColour: 'red',
                severity: 5,
                riskTitle: 'You would like support now',
                advice: 'Thank you for saying so. An administrator may not see this answer for a while. To alert one now, use “I need support” on the Home screen. If you are in danger or thinking of harming yourself, call the emergency services or a crisis line now.',
                guideNames: ['getting-support'],
            },
        ],
    },
];
