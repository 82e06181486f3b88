import { expect, it } from 'vitest';
import { isFigureWithheld } from './small-team.ts';

/** `none` is the number of people without a team. */
function listShownTeamIds(personCounts: Record<string, number>) {
    const counts = Object.entries(personCounts).map(([id, personCount]) => ({
        teamId: id === 'none' ? null : id,
        personCount,
    }));
    return Object.keys(personCounts).filter(teamId => !isFigureWithheld(counts, teamId));
}

it.each([
    ['nobody is outside them', { a: 5, b: 9 }, ['a', 'b']],
    ['five people have no team', { a: 5, b: 9, none: 5 }, ['a', 'b']],
    ['the small teams have five people together', { a: 5, b: 2, c: 3 }, ['a']],
])('shows every team of five or more when %s', (_description, personCounts, expectedTeamIds) => {
    expect(listShownTeamIds(personCounts)).toEqual(expectedTeamIds);
});

it.each([
    ['one person has no team', { a: 9, b: 6, none: 1 }, ['a']],
    ['another team has four people', { a: 9, b: 6, c: 4 }, ['a']],
    ['it is the only large team', { a: 9, b: 2 }, []],
])('withholds the smallest large team when %s', (_description, personCounts, expectedTeamIds) => {
    expect(listShownTeamIds(personCounts)).toEqual(expectedTeamIds);
});

it('withholds the same one of two equal teams, whatever the order of the counts', () => {
    expect([listShownTeamIds({ a: 5, b: 5, c: 1 }), listShownTeamIds({ b: 5, a: 5, c: 1 })]).toEqual([['b'], ['b']]);
});
