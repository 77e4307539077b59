/** A lower-case b made of five pads. The wordmark and every app image are drawn from it. */
export const LOGO_VIEW_BOX = '0 0 100 100';

function createPadPath(top: number): string {
    return `M24 ${top}h14a8 8 0 0 1 8 8v14a8 8 0 0 1-8 8h-14a8 8 0 0 1-8-8v-14a8 8 0 0 1 8-8z`;
}

/** SVG path data. */
export const LOGO_PATHS = {
    stem: [0, 35, 70].map(createPadPath).join(''),
    bowl:
        'M59 35a27 27 0 0 1 26.4 21.3a7.2 7.2 0 0 1-7.1 8.7H59a8 8 0 0 1-8-8V43a8 8 0 0 1 8-8z' +
        'M59 100a27 27 0 0 0 26.4-21.3a7.2 7.2 0 0 0-7.1-8.7H59a8 8 0 0 0-8 8v14a8 8 0 0 0 8 8z',
};
