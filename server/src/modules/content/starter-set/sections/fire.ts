import type { TemplateQuestion } from '../template-question.ts';

export const FIRE_QUESTIONS: TemplateQuestion[] = [
    {
        text: 'What smoke alarms does your home have?',
        drawing: 'smokeAlarm',
        options: [
            {
                label: 'One on each floor, not tested in the past month',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Smoke alarms not tested',
                advice: 'Hold the test button on each alarm until it sounds, and set a reminder to do it at least monthly. Replace the battery or the alarm at once if it stays silent.',
                guideNames: ['fire-and-first-aid'],
            },
            {
                label: 'None, or none that work',
                riskColour: 'red',
                severity: 5,
                riskTitle: 'No working smoke alarm',
                advice: 'Fit an alarm on each floor today if you can: battery models need no wiring. If you rent, tell your landlord at once. Your local fire service may fit them for free.',
                guideNames: ['fire-and-first-aid'],
            },
            {
                label: 'One on each floor, tested at least monthly',
                riskColour: 'green',
                riskTitle: 'Smoke alarms fitted and tested',
            },
            {
                label: 'At least one works, but a floor has none',
                riskColour: 'red',
                severity: 4,
                riskTitle: 'A floor has no smoke alarm',
                advice: 'A fire on that floor could block your way out before you hear anything. Fit an alarm on the hall or landing ceiling, and check that you can hear it from your desk.',
                guideNames: ['fire-and-first-aid'],
            },
        ],
    },
    {
        text: 'If a fire started while you were working, how would you get out?',
        drawing: 'exit',
        options: [
            {
                label: 'By a clear route that I have planned',
                riskColour: 'green',
                riskTitle: 'A clear way out and a plan',
            },
            {
                label: 'The way is clear, but I haven’t made a plan',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'No escape plan',
                advice: 'Walk your route once, pick a second one in case it is blocked, and agree with everyone at home where you would meet outside.',
                guideNames: ['fire-and-first-aid'],
            },
            {
                label: 'I would have to move things or look for a key',
                riskColour: 'red',
                severity: 4,
                riskTitle: 'Way out is blocked or locked',
                advice: 'In smoke you may not be able to see at all. Clear the hall, stairs and doorways today, and keep door and window keys where everyone at home can find them at once.',
                guideNames: ['fire-and-first-aid'],
            },
        ],
    },
    {
        text: 'Do you use a portable heater, an open fire or candles where you work?',
        drawing: 'heatSources',
        options: [
            {
                label: 'Yes, within a metre of curtains, clothes, paper or furniture',
                riskColour: 'red',
                severity: 4,
                riskTitle: 'Heat source close to things that burn',
                advice: 'Switch it off or put it out until it stands at least a metre from anything that can burn. Never dry clothes on a heater.',
                guideNames: ['fire-and-first-aid'],
            },
            {
                label: 'No, or only well clear of fabric and while I am there',
                riskColour: 'green',
                riskTitle: 'No heat source near fabric',
            },
            {
                label: 'Yes, well clear of things, but sometimes left unattended',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Heat source left unattended',
                advice: 'Switch heaters off and put candles out whenever you leave the room, even for a short break. Put a guard in front of an open fire.',
                guideNames: ['fire-and-first-aid'],
            },
        ],
    },
    {
        text: 'If you were hurt while working alone, what would you have to hand?',
        drawing: 'injury',
        options: [
            {
                label: 'A phone, but no first aid supplies',
                riskColour: 'amber',
                severity: 1,
                riskTitle: 'No first aid supplies',
                advice: 'Keep plasters, sterile dressings and a bandage somewhere easy to reach. Ask your employer whether they provide a small kit.',
                guideNames: ['fire-and-first-aid'],
            },
            {
                label: 'I’m not sure, or I might not be able to reach anyone',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'No reliable way to get help',
                advice: 'Keep a charged phone with you, save your manager’s number, and agree who will try to contact you if you go quiet during the day.',
                guideNames: ['fire-and-first-aid'],
            },
            {
                label: 'First aid supplies, a phone and someone to call',
                riskColour: 'green',
                riskTitle: 'Ready for a minor accident',
            },
        ],
    },
];
