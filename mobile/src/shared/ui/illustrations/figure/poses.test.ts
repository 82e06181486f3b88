import { getJoints, REACHING_POSE, TYPING_POSE } from './poses';

const getDistance = (start, end) => Math.hypot(end[0] - start[0], end[1] - start[1]);

test('keeps the lengths of the arm when the wrist is out of reach', () => {
    const { shoulder, elbow, wrist } = getJoints({ ...REACHING_POSE, wristX: 300 });

    expect([getDistance(shoulder, elbow), getDistance(elbow, wrist)]).toEqual([expect.closeTo(28), expect.closeTo(25)]);
});

test('has a level forearm in the typing pose', () => {
    const { elbow, wrist } = getJoints(TYPING_POSE);

    expect(Math.abs(wrist[1] - elbow[1])).toBeLessThan(2);
});

test('has the knee no higher than the hip in the typing pose', () => {
    const { hip, knee } = getJoints(TYPING_POSE);

    expect(knee[1]).toBeGreaterThanOrEqual(hip[1]);
});
