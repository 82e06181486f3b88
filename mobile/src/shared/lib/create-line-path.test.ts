import { createLinePath } from './create-line-path';

const createPoints = (...yValues) => yValues.map((y, index) => (y === null ? null : [index * 3, y]));

it('keeps the slope through a point of a steady rise', () => {
    expect(createLinePath(createPoints(0, 3, 6))).toBe('M0,0C1,1,2,2,3,3C4,4,5,5,6,6');
});

it('does not overshoot a peak', () => {
    expect(createLinePath(createPoints(0, 9, 6))).toBe('M0,0C1,4.5,2,9,3,9C4,9,5,7.5,6,6');
});

it('leaves a gap at a null', () => {
    expect(createLinePath(createPoints(5, null, 1))).toBe('M0,5ZM6,1Z');
});
