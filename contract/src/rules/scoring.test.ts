import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateOverallLevel, calculateScore, findImprovements, sortWorkplaceItems } from './scoring.ts';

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

describe('findImprovements', () => {
    const previousAnswers = [{ questionId: 'glare', title: 'Glare', colour: 'amber', severity: 2 }];

    it('lists a risk whose answer has a less serious colour', () => {
        expect(findImprovements(previousAnswers, [{ questionId: 'glare', colour: 'green' }])).toEqual([
            { questionId: 'glare', title: 'Glare', previousColour: 'amber', colour: 'green' },
        ]);
    });

    it.each(['amber', 'red'])('omits an amber risk that is now %s', colour => {
        expect(findImprovements(previousAnswers, [{ questionId: 'glare', colour }])).toEqual([]);
    });

    it('omits a risk whose question was not answered again', () => {
        expect(findImprovements(previousAnswers, [])).toEqual([]);
    });
});
