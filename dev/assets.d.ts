declare module '*.beatslate' {
    const assetModule: number;
    export default assetModule;
}
