import { simplifyCurve } from '@/utils/simplifyCurve';
import { expect, it } from '@jest/globals';

function createCurve(getY: (x: number) => number) {
    return Array.from({ length: 101 }, (_, x) => ({ x, y: getY(x) }));
}

it('keeps only the ends of a straight line', () => {
    const line = createCurve((x) => 3 * x);
    expect(simplifyCurve(line, 0.5)).toEqual([line[0], line[100]]);
});

it('keeps a corner', () => {
    const curve = createCurve((x) => Math.abs(x - 40));
    expect(simplifyCurve(curve, 0.5)).toEqual([curve[0], curve[40], curve[100]]);
});

it('stays within maxDeviation of every point of a sine', () => {
    const curve = createCurve((x) => 50 * Math.sin(x / 20));
    const keptPoints = simplifyCurve(curve, 0.5);

    for (const { x, y } of curve.slice(1)) {
        const endIndex = keptPoints.findIndex((point) => point.x >= x);
        const [start, end] = keptPoints.slice(endIndex - 1);
        const drawnY = start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
        expect(Math.abs(drawnY - y)).toBeLessThan(0.5);
    }
});
