import type { TemplateQuestion } from '../template-question.ts';

export const DESK_QUESTIONS: TemplateQuestion[] = [
    {
        text: 'Where do you do most of your work?',
        options: [
            {
                label: 'On a sofa or a bed',
                riskColour: 'red',
                severity: 4,
                riskTitle: 'Working from a sofa or bed',
                advice: 'Soft furniture leaves your back, neck and wrists unsupported for hours. Move to a table and an upright chair, even if you have to clear them each evening. If you have no table to use, ask for help with this.',
                guideNames: ['desk-setup'],
            },
            {
                label: 'At a desk or table with room for my things',
                riskColour: 'green',
                riskTitle: 'A firm surface with room to work',
            },
            {
                label: 'At a small table, shelf or kitchen counter',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Cramped work surface',
                advice: 'You need room for the screen at arm’s length, with the keyboard and mouse in front of it. Move anything you don’t use daily. If it still doesn’t fit, ask about a compact or folding desk.',
                guideNames: ['desk-setup'],
            },
        ],
    },
    {
        text: 'What is the space under your work surface like?',
        options: [
            {
                label: 'Boxes, drawers or equipment take up some of it',
                riskColour: 'amber',
                severity: 1,
                riskTitle: 'Restricted legroom',
                advice: 'Anything under the desk makes you sit twisted or too far back. Clear enough space to pull your chair in and stretch both legs.',
                guideNames: ['desk-setup'],
            },
            {
                label: 'My knees touch, or I sit sideways',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'No room for your legs',
                advice: 'Sitting sideways twists your back all day. Use a table that your thighs fit under with room to move. If you don’t have one, ask for help with this.',
                guideNames: ['desk-setup'],
            },
            {
                label: 'I can pull in close and stretch my legs',
                riskColour: 'green',
                riskTitle: 'Room for your legs',
            },
        ],
    },
    {
        text: 'How do you type and point for most of the day?',
        options: [
            {
                label: 'Separate keyboard just below elbow height, mouse beside it',
                riskColour: 'green',
                riskTitle: 'Keyboard and mouse well placed',
            },
            {
                label: 'With the laptop’s own keyboard and trackpad',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'No separate keyboard and mouse',
                advice: 'On a laptop, either the screen is too low or the keys are too high. A separate keyboard and mouse let you set both. Ask for them if you work on the laptop for an hour or more at a time.',
                guideNames: ['desk-setup', 'screen-setup'],
            },
            {
                label: 'Separate keyboard and mouse, but I reach up or out to use them',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Reaching for the keyboard or mouse',
                advice: 'Raise your chair until the keys are just below your elbows, and bring the mouse right beside the keyboard. Your shoulders should be relaxed and your wrists straight.',
                guideNames: ['desk-setup'],
            },
        ],
    },
    {
        text: 'What is on the floor around your workspace?',
        options: [
            {
                label: 'A few bags, papers or a loose rug',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Clutter on the floor',
                advice: 'Give bags and papers a home off the floor, and fix the rug with a non-slip underlay or take it up. Check the route you walk with a hot drink first.',
                guideNames: ['room-comfort'],
            },
            {
                label: 'Nothing where people walk',
                riskColour: 'green',
                riskTitle: 'A clear floor',
            },
            {
                label: 'Cables that I step over',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Cables across a walkway',
                advice: 'Run cables along the wall and clip them in place, or move the desk nearer the socket. Don’t hide them under a rug, where they can wear and overheat unseen.',
                guideNames: ['room-comfort', 'electrical-checks'],
            },
        ],
    },
    {
        text: 'How is the air in the room while you work?',
        options: [
            {
                label: 'Often below 16 °C, or cold enough to stiffen my hands',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'The room is too cold',
                advice: 'Aim for at least 16 °C; most people sitting still need it warmer. Block draughts, wear layers or move to a warmer room. If heating the room is difficult, tell your employer so that you can look at other places to work.',
                guideNames: ['room-comfort'],
            },
            {
                label: 'Often stuffy or too hot',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Stuffy or overheated room',
                advice: 'Open a window for a few minutes each hour and keep vents clear. In hot weather, shade the window before the sun reaches it, use a fan and drink water regularly.',
                guideNames: ['room-comfort'],
            },
            {
                label: 'Comfortable, and I can let fresh air in',
                riskColour: 'green',
                riskTitle: 'Comfortable temperature and fresh air',
            },
        ],
    },
];
