import { createLinePath } from './create-line-path';

it('joins neighbouring points with a curve', () => {
    expect(
        createLinePath([
            { x: 0, y: 5 },
            { x: 10, y: 1 },
        ])
    ).toBe('M0,5h0C5,5 5,1 10,1');
});

it('leaves a gap at a null', () => {
    expect(createLinePath([{ x: 0, y: 5 }, null, { x: 20, y: 1 }])).toBe('M0,5h0M20,1h0');
});
