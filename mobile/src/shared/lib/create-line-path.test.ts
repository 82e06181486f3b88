import { createLinePath } from './create-line-path';

const createPoints = (...yValues) => yValues.map((y, index) => (y === null ? null : { x: index * 3, y }));

it('keeps the slope through a point of a steady rise', () => {
    expect(createLinePath(createPoints(0, 3, 6))).toBe('M0,0h0C1,0 2,2 3,3C4,4 5,6 6,6');
});

it('does not overshoot a peak', () => {
    expect(createLinePath(createPoints(0, 9, 6))).toBe('M0,0h0C1,0 2,9 3,9C4,9 5,6 6,6');
});

it('leaves a gap at a null', () => {
    expect(createLinePath(createPoints(5, null, 1))).toBe('M0,5h0M6,1h0');
});
