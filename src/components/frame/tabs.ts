/** In swipe order. `icon` is a Feather name. */
export const TABS = [{ name: 'pads', href: '/', label: 'Pads', icon: 'grid' }] as const;

export type Tab = (typeof TABS)[number];
