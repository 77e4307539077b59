import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { AudioCapture } from './AudioCapture';
import { Touchscreen } from './Touchscreen';

export interface TestFile {
    name: string;
    buffer: Buffer;
}

/** Drives the app as a user does: by touch, through the names that a screen reader speaks. */
export class AppDriver {
    private constructor(
        readonly page: Page,
        readonly touch: Touchscreen,
        readonly audio: AudioCapture,
    ) {}

    static async attach(page: Page): Promise<AppDriver> {
        return new AppDriver(page, await Touchscreen.attach(page), await AudioCapture.attach(page));
    }

    async open(route = '/'): Promise<void> {
        await this.page.goto(route, { timeout: 100_000 });
        await this.waitForSounds();
    }

    /** The transport is marked busy while the scene's samples load. */
    async waitForSounds(): Promise<void> {
        const idleTransport = this.page.locator('[aria-label="Transport"][aria-busy="false"]');
        await idleTransport.first().waitFor({ state: 'attached', timeout: 60_000 });
    }

    getButton(name: string | RegExp): Locator {
        return this.page.getByRole('button', { name, exact: true }).last();
    }

    /** `padNumber` counts from 1, as on screen. */
    getPad(padNumber: number): Locator {
        return this.getButton(new RegExp(`^Pad ${padNumber}, `));
    }

    /** Taps the frontmost button, tab, choice or switch with this name. */
    async tap(name: string | RegExp): Promise<void> {
        const roles = ['button', 'tab', 'radio', 'switch', 'checkbox', 'link'] as const;
        const locators = roles.map((role) => this.page.getByRole(role, { name, exact: true }));
        await this.touch.tap(locators.reduce((union, locator) => union.or(locator)).last());
    }

    async tapInOrder(...names: (string | RegExp)[]): Promise<void> {
        for (const name of names) await this.tap(name);
    }

    async tapPads(...padNumbers: number[]): Promise<void> {
        await this.touch.tap(...padNumbers.map((padNumber) => this.getPad(padNumber)));
    }

    async expectPadState(padNumber: number, state: string): Promise<void> {
        await expect(this.getPad(padNumber)).toHaveAccessibleName(new RegExp(`, ${state}$`));
    }

    /** Taps a button that exports or shares, which in a browser downloads the file. */
    async downloadFile(buttonName: string | RegExp): Promise<TestFile> {
        const pendingDownload = this.page.waitForEvent('download', { timeout: 90_000 });
        await this.tap(buttonName);
        const download = await pendingDownload;
        return {
            name: download.suggestedFilename(),
            buffer: await readFile(await download.path()),
        };
    }

    /** Taps a button that opens the file picker and answers the picker. */
    async pickFiles(buttonName: string, ...files: TestFile[]): Promise<void> {
        const chooser = this.page.waitForEvent('filechooser');
        await this.tap(buttonName);
        const mimeType = 'application/octet-stream';
        await (await chooser).setFiles(files.map((file) => ({ ...file, mimeType })));
    }
}
