/** Renders the icons and the splash image into assets/images from the logo's SVG paths. */
import { LOGO_PATHS, LOGO_VIEW_BOX } from '@/constants/logo';
import { THEME_COLORS } from '@/constants/theme';
import { chromium } from '@playwright/test';
import path from 'node:path';
import { getLaunchOptions } from '../e2e/support/chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const { ground, primary, accent } = THEME_COLORS.dark;

interface AppImage {
    name: string;
    /** In pixels. */
    size: number;
    /** The logo's height as a fraction of `size`. */
    logoScale: number;
    background?: string;
    cornerRadius?: number;
    bowlColor?: string;
}

const IMAGES: AppImage[] = [
    { name: 'icon', size: 1024, logoScale: 0.6, background: ground },
    // Android masks an adaptive icon to a circle of 61% of its width.
    { name: 'adaptive-icon', size: 1024, logoScale: 0.42 },
    { name: 'monochrome-icon', size: 1024, logoScale: 0.42, bowlColor: primary },
    { name: 'splash-icon', size: 1024, logoScale: 0.6 },
    { name: 'favicon', size: 96, logoScale: 0.72, background: ground, cornerRadius: 20 },
];

function createSvg({
    size,
    logoScale,
    background = 'none',
    cornerRadius = 0,
    bowlColor = accent,
}: AppImage): string {
    const logoSize = size * logoScale;
    const margin = (size - logoSize) / 2;
    return `<svg width="${size}" height="${size}" style="position: fixed; inset: 0">
        <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${background}"/>
        <svg x="${margin}" y="${margin}" width="${logoSize}" height="${logoSize}" viewBox="${LOGO_VIEW_BOX}">
            <path d="${LOGO_PATHS.stem}" fill="${primary}"/>
            <path d="${LOGO_PATHS.bowl}" fill="${bowlColor}"/>
        </svg>
    </svg>`;
}

async function drawAppImages(): Promise<void> {
    const browser = await chromium.launch(getLaunchOptions());
    try {
        const page = await browser.newPage();
        for (const image of IMAGES) {
            await page.setViewportSize({ width: image.size, height: image.size });
            await page.setContent(createSvg(image));
            await page.screenshot({
                path: path.join(OUTPUT_DIRECTORY, `${image.name}.png`),
                omitBackground: true,
            });
        }
    } finally {
        await browser.close();
    }
}

void drawAppImages();
