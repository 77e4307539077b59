import type { ComponentType } from 'react';

export interface AdBannerProps {
    onUpgradePress: () => void;
}

/** Fills the demo's banner slot, which is 44 points high. */
export type AdBanner = ComponentType<AdBannerProps>;
