/** Phones draw their own focus indicators and scroll bars. */
export function DocumentStyle() {
    return null;
}
