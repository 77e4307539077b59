/** Runs the steps named on the command line, or all of them. A failure does not stop the rest. */
export async function runSteps(steps: Record<string, () => Promise<void> | void>): Promise<void> {
    const requestedNames = process.argv.slice(2);
    for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(steps)) {
        const startTime = performance.now();
        try {
            if (!(name in steps)) throw new Error(`The steps are ${Object.keys(steps).join(', ')}`);
            await steps[name]();
            console.log(`PASS ${name} (${Math.round((performance.now() - startTime) / 1000)} s)`);
        } catch (error) {
            console.error(`FAIL ${name}\n${error instanceof Error ? error.message : error}`);
            process.exitCode = 1;
        }
    }
}
