/** A Babel plugin. Metro implements import(), and Jest's CommonJS runtime does not. */
module.exports = ({ template }) => ({
    visitor: {
        Import({ parentPath }) {
            const [specifier] = parentPath.node.arguments;
            parentPath.replaceWith(template.expression.ast`Promise.resolve(require(${specifier}))`);
        },
    },
});
