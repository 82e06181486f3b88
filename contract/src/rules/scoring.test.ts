import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
    calculateOverallLevel,
    calculateScore,
    findImprovements,
    findRegressions,
    sortWorkplaceItems,
} from './scoring.ts';

const PROPERTY_OPTIONS = { seed: 20270110 };
const itemArbitrary = fc.record({
    colour: fc.constantFrom('red', 'amber', 'green'),
    severity: fc.integer({ min: 1, max: 5 }),
    title: fc.string(),
});
const itemsArbitrary = fc.array(itemArbitrary);

describe('calculateOverallLevel', () => {
    it.each([
        [['green', 'amber', 'red'], 'red'],
        [['green', 'amber'], 'amber'],
        [['green'], 'green'],
        [[], 'green'],
    ])('rates the colours %j as %s', (colours, expectedLevel) => {
        expect(calculateOverallLevel(colours.map(colour => ({ colour })))).toBe(expectedLevel);
    });

    it('is red for any list with a red item', () => {
        fc.assert(
            fc.property(itemsArbitrary, itemsArbitrary, (leadingItems, trailingItems) => {
                expect(calculateOverallLevel([...leadingItems, { colour: 'red' }, ...trailingItems])).toBe('red');
            }),
            PROPERTY_OPTIONS
        );
    });
});

describe('calculateScore', () => {
    it('sums the severity of red and amber items', () => {
        const items = [
            { colour: 'red', severity: 5 },
            { colour: 'amber', severity: 2 },
            { colour: 'green', severity: 1 },
        ];
        expect(calculateScore(items)).toBe(7);
    });

    it('is 0 exactly when the overall level is green', () => {
        fc.assert(
            fc.property(itemsArbitrary, items => {
                expect(calculateScore(items) === 0).toBe(calculateOverallLevel(items) === 'green');
            }),
            PROPERTY_OPTIONS
        );
    });
});

describe('sortWorkplaceItems', () => {
    it('orders by colour, then severity, then title', () => {
        const items = [
            { colour: 'green', severity: 5, title: 'Good light' },
            { colour: 'amber', severity: 5, title: 'Glare' },
            { colour: 'red', severity: 3, title: 'Blocked exit' },
            { colour: 'red', severity: 4, title: 'Damaged cable' },
            { colour: 'red', severity: 4, title: 'back pain' },
        ];
        const expectedTitles = ['back pain', 'Damaged cable', 'Blocked exit', 'Glare', 'Good light'];
        expect(sortWorkplaceItems(items).map(item => item.title)).toEqual(expectedTitles);
    });

    it('gives the same order for reversed input', () => {
        fc.assert(
            fc.property(itemsArbitrary, items => {
                expect(sortWorkplaceItems(items.toReversed())).toEqual(sortWorkplaceItems(items));
            }),
            PROPERTY_OPTIONS
        );
    });
});

function createAnswers(colour, severity, title = 'Glare') {
    return [{ questionId: 'glare', title, colour, severity }];
}

describe('findImprovements', () => {
    const previousAnswers = createAnswers('amber', 2);

    it('lists a risk whose answer has a less serious colour', () => {
        expect(findImprovements(previousAnswers, createAnswers('green', 3, 'No glare'))).toEqual([
            {
                questionId: 'glare',
                title: 'Glare',
                previousColour: 'amber',
                previousSeverity: 2,
                colour: 'green',
                severity: 3,
            },
        ]);
    });

    it('lists a risk whose answer has the same colour and a lower severity', () => {
        expect(findImprovements(previousAnswers, createAnswers('amber', 1))).toHaveLength(1);
    });

    it.each([
        ['amber', 2],
        ['red', 1],
    ])('omits an amber risk of severity 2 that is now %s with severity %i', (colour, severity) => {
        expect(findImprovements(previousAnswers, createAnswers(colour, severity))).toEqual([]);
    });

    it('omits a green answer of a lower severity', () => {
        expect(findImprovements(createAnswers('green', 3), createAnswers('green', 1))).toEqual([]);
    });

    it('omits a risk whose question was not answered again', () => {
        expect(findImprovements(previousAnswers, [])).toEqual([]);
    });
});

describe('findRegressions', () => {
    it('lists a risk whose answer has a more serious colour, under its new title', () => {
        expect(findRegressions(createAnswers('amber', 3), createAnswers('red', 2, 'Strong glare'))).toEqual([
            {
                questionId: 'glare',
                title: 'Strong glare',
                previousColour: 'amber',
                previousSeverity: 3,
                colour: 'red',
                severity: 2,
            },
        ]);
    });

    it('lists a risk whose answer has the same colour and a higher severity', () => {
        expect(findRegressions(createAnswers('red', 3), createAnswers('red', 4))).toHaveLength(1);
    });

    it('lists a risk whose question had no answer before', () => {
        expect(findRegressions([], createAnswers('amber', 2))).toMatchObject([{ previousColour: null }]);
    });

    it('omits a green answer to a question that had no answer before', () => {
        expect(findRegressions([], createAnswers('green', 1))).toEqual([]);
    });

    it('omits an unchanged risk', () => {
        expect(findRegressions(createAnswers('red', 4), createAnswers('red', 4))).toEqual([]);
    });
});
