interface Point {
    x: number;
    y: number;
}

/**
 * A worklet. Keeps only the ends of each run of `points` that stays within `maxDeviation` in y of
 * the direction in which it began. `points` holds two or more, in ascending order of x.
 */
export function simplifyCurve(points: Point[], maxDeviation: number): Point[] {
    'worklet';
    const keptPoints = [points[0]];
    let startIndex = 0;
    for (let index = 2; index < points.length; index++) {
        const start = points[startIndex];
        const second = points[startIndex + 1];
        const slope = (second.y - start.y) / (second.x - start.x);
        const expectedY = start.y + slope * (points[index].x - start.x);
        if (Math.abs(points[index].y - expectedY) <= maxDeviation) continue;
        startIndex = index - 1;
        keptPoints.push(points[startIndex]);
    }
    keptPoints.push(points[points.length - 1]);
    return keptPoints;
}
