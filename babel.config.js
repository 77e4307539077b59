// Outlining moves a worklet's inner callbacks out of it, where a phone's UI thread cannot call them.
const reactCompiler = { environment: { enableFunctionOutlining: false } };

// A browser calls a worklet directly, so it needs no copy of the worklet's source.
const webWorkletsPlugin = [
    'react-native-worklets/plugin',
    { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
];

module.exports = (api) => ({
    presets: [
        [
            'babel-preset-expo',
            {
                native: { 'react-compiler': reactCompiler },
                // The preset would add the worklets plugin without options.
                web: { reanimated: false, worklets: false },
            },
        ],
    ],
    plugins: api.caller((caller) => caller?.platform === 'web') ? [webWorkletsPlugin] : [],
});
