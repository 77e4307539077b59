/** In swipe order. `icon` is a Feather name. */
export const TABS = [
    { name: 'pads', href: '/', label: 'Pads', icon: 'grid' },
    { name: 'sequencer', href: '/sequencer', label: 'Sequencer', icon: 'bar-chart-2' },
    { name: 'editor', href: '/editor', label: 'Editor', icon: 'activity' },
    { name: 'effects', href: '/effects', label: 'Effects', icon: 'zap' },
    { name: 'mixer', href: '/mixer', label: 'Mixer', icon: 'sliders' },
] as const;

export type Tab = (typeof TABS)[number];
