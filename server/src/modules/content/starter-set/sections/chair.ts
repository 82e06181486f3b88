import type { TemplateQuestion } from '../template-question.ts';

export const CHAIR_QUESTIONS: TemplateQuestion[] = [
    {
        text: 'What do you usually sit on to work?',
        drawing: 'seats',
        options: [
            {
                label: 'A steady chair that doesn’t adjust, such as a dining chair',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Chair doesn’t adjust',
                advice: 'Use a firm cushion to bring your elbows level with the desk, and a rolled towel behind your lower back. If you work here most days, ask for an adjustable chair.',
                guideNames: ['chair-setup'],
            },
            {
                label: 'A steady chair with adjustable height and back',
                riskColour: 'green',
                riskTitle: 'A stable, adjustable chair',
            },
            {
                label: 'A chair that wobbles, sinks or has a broken part',
                riskColour: 'red',
                severity: 4,
                riskTitle: 'Unstable or broken chair',
                advice: 'A faulty chair can give way without warning. Stop using it, switch to a steady one for now, and ask for a repair or a replacement.',
                guideNames: ['chair-setup'],
            },
            {
                label: 'A stool, a bench or soft furniture',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Seat not suited to desk work',
                advice: 'These are fine for a few minutes, but they can’t support you through a working day. Switch to an upright chair with a back, and ask for help if you don’t have one.',
                guideNames: ['chair-setup'],
            },
        ],
    },
    {
        text: 'While you type, what supports your lower back?',
        drawing: 'lowerBack',
        options: [
            {
                label: 'The backrest or a cushion',
                riskColour: 'green',
                riskTitle: 'Lower back supported',
            },
            {
                label: 'Nothing, as I sit forward on the seat',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Sitting away from the backrest',
                advice: 'Sit right back, then pull the chair in and bring the keyboard towards you. If you lean in to read, make the text larger.',
                guideNames: ['chair-setup', 'desk-setup-activity'],
            },
            {
                label: 'I sit back, but there is a gap or no backrest',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Lower back unsupported',
                advice: 'Move the backrest until its curve fits the small of your back, around belt height. If it doesn’t move, fill the gap with a small cushion or a rolled towel.',
                guideNames: ['chair-setup', 'desk-setup-activity'],
            },
        ],
    },
    {
        text: 'Sit right back in your seat. How are your legs and feet?',
        drawing: 'legsAndFeet',
        options: [
            {
                label: 'My feet dangle or rest on the chair’s base',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Feet unsupported',
                advice: 'Keep the seat at the height that suits your arms, and bring the floor up to your feet with a footrest. A sturdy box will do until you have one.',
                guideNames: ['chair-setup', 'desk-setup-activity'],
            },
            {
                label: 'The seat presses into the back of my knees',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Seat presses behind the knees',
                advice: 'Slide the seat back if it adjusts, or put a firm cushion behind you, until 2 to 3 cm are free behind your knees.',
                guideNames: ['chair-setup', 'desk-setup-activity'],
            },
            {
                label: 'Feet flat, with 2 to 3 cm free behind my knees',
                riskColour: 'green',
                riskTitle: 'Legs and feet supported',
            },
        ],
    },
    {
        text: 'In the past month, have you had aches, pain, tingling or numbness during or after work?',
        drawing: 'aches',
        options: [
            {
                label: 'Now and then, and it goes when I move or rest',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Occasional aches or tingling',
                advice: 'Note where you feel it and what you were doing, check your chair and screen, and take short breaks more often. If it keeps coming back over the next two weeks, tell your employer.',
                guideNames: [
                    'aches-and-adjustments',
                    'breaks-and-switching-off',
                    'desk-setup-activity',
                    'movement-break',
                ],
            },
            {
                label: 'On most days, or it carries on after work',
                riskColour: 'red',
                severity: 5,
                riskTitle: 'Persistent pain or tingling',
                advice: 'Please don’t work through it. Ask for help now so that a trained assessor can look at your setup, and speak to a doctor or physiotherapist. Sudden weakness or numbness needs emergency medical help.',
                guideNames: ['aches-and-adjustments'],
            },
            {
                label: 'Not that I have noticed',
                riskColour: 'green',
                riskTitle: 'No aches or tingling',
            },
        ],
    },
    {
        text: 'Do you need any adjustments to work comfortably, for example for a disability, an injury, pregnancy or your height?',
        drawing: 'adjustments',
        isOptional: true,
        options: [
            {
                label: 'I don’t need any, or I have what I need',
                riskColour: 'green',
                riskTitle: 'No adjustments outstanding',
            },
            {
                label: 'I have some, but they no longer suit me',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Adjustments need a review',
                advice: 'Needs change over time. Ask for help with this and say which tasks have become harder. You don’t have to give medical details here.',
                guideNames: ['aches-and-adjustments'],
            },
            {
                label: 'I need some, or I would like to talk it over',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Adjustments needed',
                advice: 'Ask for help with this and describe what is difficult. You don’t have to know the solution or give medical details here.',
                guideNames: ['aches-and-adjustments'],
            },
        ],
    },
];
