// Outlining moves a worklet's inner callbacks out of it, where a phone's UI thread cannot call them.
const reactCompiler = { environment: { enableFunctionOutlining: false } };

module.exports = {
    presets: [['babel-preset-expo', { native: { 'react-compiler': reactCompiler } }]],
};
