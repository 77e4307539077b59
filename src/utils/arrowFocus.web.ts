const KEY_DIRECTIONS: Record<string, { x: number; y: number } | undefined> = {
    ArrowLeft: { x: -1, y: 0 },
    ArrowRight: { x: 1, y: 0 },
    ArrowUp: { x: 0, y: -1 },
    ArrowDown: { x: 0, y: 1 },
};

const GROUP_SELECTOR = '[role="group"], [role="radiogroup"], [role="tablist"]';

/** The focusable controls that share `control`'s group and role, in document order. */
function listPeers(control: Element): HTMLElement[] {
    const selector = `[role="${control.getAttribute('role')}"][tabindex]`;
    const peers = control.closest(GROUP_SELECTOR)?.querySelectorAll<HTMLElement>(selector) ?? [];
    return [...peers].filter((peer) => peer.offsetParent !== null);
}

/** The nearest peer directly above (`direction` -1) or below (1) `control`. */
function findPeerInColumn(control: Element, peers: HTMLElement[], direction: number) {
    const origin = control.getBoundingClientRect();
    const centerX = origin.left + origin.width / 2;
    const candidates = peers.flatMap((peer) => {
        const { left, right, top } = peer.getBoundingClientRect();
        const distance = (top - origin.top) * direction;
        return distance > 0 && left <= centerX && centerX <= right ? { peer, distance } : [];
    });
    return candidates.sort((a, b) => a.distance - b.distance).at(0)?.peer;
}

/** Moves the focus within `control`'s group, and returns whether `key` was handled. */
export function moveFocusByArrowKey(control: HTMLElement, key: string): boolean {
    const direction = KEY_DIRECTIONS[key];
    if (!direction) return false;
    const peers = listPeers(control);
    const adjacentPeer = peers.at(
        (peers.indexOf(control) + direction.x + direction.y) % peers.length,
    );
    const target = findPeerInColumn(control, peers, direction.y) ?? adjacentPeer;
    target?.focus();
    return target !== undefined;
}
