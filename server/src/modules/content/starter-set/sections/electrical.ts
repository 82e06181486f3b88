import type { TemplateQuestion } from '../template-question.ts';

export const ELECTRICAL_QUESTIONS: TemplateQuestion[] = [
    {
        text: 'Look over the plugs, cables, chargers and sockets you use for work. What do you find?',
        drawing: 'cables',
        options: [
            {
                label: 'They all look intact',
                riskColour: 'green',
                riskTitle: 'Plugs and cables in good condition',
            },
            {
                label: 'A crack, a split, tape or bare wire',
                riskColour: 'red',
                severity: 5,
                riskTitle: 'Damaged plug or cable',
                advice: 'Stop using it now. Switch off at the socket and unplug it if you can do so without touching the damage. Don’t tape or repair it yourself: report it and ask for a replacement.',
                guideNames: ['electrical-checks'],
            },
            {
                label: 'I can’t check them at the moment',
                riskColour: 'amber',
                severity: 2,
                riskTitle: 'Plugs and cables not checked',
                advice: 'Set aside five minutes this week. Switch off, unplug, and look along each cable and at each plug for splits, cracks and brown marks.',
                guideNames: ['electrical-checks'],
            },
            {
                label: 'Scorch marks, buzzing or a burning smell',
                riskColour: 'red',
                severity: 5,
                riskTitle: 'Signs of electrical overheating',
                advice: 'Stop using it now, and switch off the power at the fuse box if you can do so safely. Report the equipment, and have a qualified electrician check the socket before anyone uses it. If there is smoke or flame, get out and call the emergency services.',
                guideNames: ['electrical-checks', 'fire-and-first-aid'],
            },
        ],
    },
    {
        text: 'How is your work equipment plugged in?',
        drawing: 'sockets',
        options: [
            {
                label: 'Through one extension lead plugged into another',
                riskColour: 'red',
                severity: 4,
                riskTitle: 'Extension leads chained together',
                advice: 'Chained leads can overload and start a fire. Unplug the second one today, and use a single lead that is long enough, plugged straight into the wall.',
                guideNames: ['electrical-checks'],
            },
            {
                label: 'Through a block adaptor, or a lead shared with a heater or kettle',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Socket may be overloaded',
                advice: 'Give heaters and kettles a wall socket of their own. Replace a block adaptor with one fused extension lead, and stay within the rating printed on it.',
                guideNames: ['electrical-checks'],
            },
            {
                label: 'Into the wall, or through a single extension lead',
                riskColour: 'green',
                riskTitle: 'Sockets not overloaded',
            },
        ],
    },
    {
        text: 'Where do your laptop and phone usually charge?',
        drawing: 'charging',
        options: [
            {
                label: 'On a bed, sofa, cushion or carpet',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Charging on soft furnishings',
                advice: 'Fabric traps heat and burns easily. Charge on a hard, clear surface with the charger uncovered, and unplug before you sleep or go out.',
                guideNames: ['electrical-checks', 'fire-and-first-aid'],
            },
            {
                label: 'On a desk, shelf or other hard surface',
                riskColour: 'green',
                riskTitle: 'Devices charge on a hard surface',
            },
            {
                label: 'In a bag or drawer, or under other things',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Charging while covered',
                advice: 'Batteries and chargers need air around them. Charge them in the open on a hard surface, and stop using any device whose battery swells or gets very hot.',
                guideNames: ['electrical-checks'],
            },
        ],
    },
    {
        text: 'If a drink, vase or watering can tipped over near your workspace, where would it spill?',
        drawing: 'liquids',
        options: [
            {
                label: 'Away from anything electrical',
                riskColour: 'green',
                riskTitle: 'Liquids kept clear of equipment',
            },
            {
                label: 'Onto my laptop or keyboard',
                riskColour: 'amber',
                severity: 1,
                riskTitle: 'Drinks beside your equipment',
                advice: 'Use a cup with a lid, or keep drinks on a separate surface. After a spill, switch off at the wall before you touch anything wet.',
                guideNames: ['electrical-checks'],
            },
            {
                label: 'Onto a socket or extension lead',
                riskColour: 'amber',
                severity: 3,
                riskTitle: 'Liquids near sockets',
                advice: 'Move the liquid or the lead so that a spill can’t reach it. If a socket or lead does get wet, switch off the power at the fuse box and don’t use it until it has been checked.',
                guideNames: ['electrical-checks'],
            },
        ],
    },
];
