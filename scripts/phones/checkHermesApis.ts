import assert from 'node:assert/strict';
import path from 'node:path';
import ts from 'typescript';

const HOST_LIBRARIES = /\/lib\.(dom|webworker)|\/@types\/node\//;
const RECENT_LANGUAGE_LIBRARIES = /\/lib\.es(202[3-9]|next|20\d\d\.intl)/;

/** What Hermes, React Native, Expo or Metro provide from those libraries. */
const AVAILABLE_NAMES = new Set([
    ...['AbortController', 'console', 'fetch', 'performance', 'process', 'require', 'URL'],
    ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'queueMicrotask'],
    ...['requestAnimationFrame', 'cancelAnimationFrame', 'TextDecoder', 'TextEncoder'],
    ...['findLast', 'findLastIndex'],
]);

function isUnavailable(identifier: ts.Identifier, checker: ts.TypeChecker): boolean {
    if (AVAILABLE_NAMES.has(identifier.text)) return false;
    const declarations = checker.getSymbolAtLocation(identifier)?.declarations ?? [];
    const isDeclaredOnlyIn = (libraries: RegExp) =>
        declarations.length > 0 &&
        declarations.every((declaration) => libraries.test(declaration.getSourceFile().fileName));
    // A member of a host type is judged by the global that it came from.
    const isMember = declarations.some((node) => ts.isTypeElement(node) || ts.isClassElement(node));
    return (
        isDeclaredOnlyIn(RECENT_LANGUAGE_LIBRARIES) ||
        (!isMember && isDeclaredOnlyIn(HOST_LIBRARIES))
    );
}

/** Finds browser, Node and recent language APIs in the code that a phone bundle reaches. */
export function checkHermesApis(): void {
    const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
    const phoneConfig = { ...config, include: ['index.tsx', 'src/app'] };
    const { fileNames, options } = ts.parseJsonConfigFileContent(
        phoneConfig,
        ts.sys,
        process.cwd(),
    );
    const program = ts.createProgram(fileNames, options);
    const checker = program.getTypeChecker();
    const findings: string[] = [];

    function visitNode(node: ts.Node) {
        if (ts.isPartOfTypeNode(node)) return;
        if (ts.isIdentifier(node) && isUnavailable(node, checker)) {
            findings.push(`${path.relative('.', node.getSourceFile().fileName)}: ${node.text}`);
        }
        ts.forEachChild(node, visitNode);
    }

    program
        .getSourceFiles()
        .filter((sourceFile) => !sourceFile.fileName.includes('/node_modules/'))
        .forEach(visitNode);
    assert.deepEqual(findings, []);
}
