import { type HeapNode, parseHeapGraph } from './heapGraph';

export interface HeapSummary {
    /** HTML elements, attached or retained. */
    elementCount: number;
    listenerCount: number;
    /** Bytecode, machine code and hidden classes, which V8 makes as functions are first used. */
    codeBytes: number;
    /** Every other object, array, closure and string. */
    objectBytes: number;
    /** ArrayBuffer contents, wasm memories included. They lie outside the JavaScript heap. */
    bufferBytes: number;
}

const CODE_TYPES = ['code', 'object shape'];
/** These stand for memory outside the JavaScript heap. */
const EXTERNAL_TYPES = ['native', 'synthetic'];
const BUFFER_NODE_NAME = 'system / JSArrayBufferData';
/** Chromium keeps the element that was last long-pressed. */
const LONG_PRESS_NODE_NAME = 'blink::ContextMenuController';
/** react-native-web keeps the text input that last had the focus. */
const FOCUSED_INPUT_REFERENCE_NAME = '_currentlyFocusedNode';

/**
 * Skips the references that hold one unmounted screen at most. V8's code is among them, because a
 * hidden class keeps the getter of one layout event.
 */
function listRetainedNodes(root: HeapNode): HeapNode[] {
    const retainedNodes = new Set([root]);
    for (const { references } of retainedNodes) {
        for (const { name, target } of references) {
            const isBounded =
                CODE_TYPES.includes(target.type) ||
                target.name === LONG_PRESS_NODE_NAME ||
                name === FOCUSED_INPUT_REFERENCE_NAME;
            if (!isBounded) retainedNodes.add(target);
        }
    }
    return [...retainedNodes];
}

function sumSizes(nodes: HeapNode[]): number {
    return nodes.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

export function summarizeHeap(snapshotJson: string): HeapSummary {
    const graph = parseHeapGraph(snapshotJson);
    const domNodes = listRetainedNodes(graph[0]).filter(({ type }) => type === 'native');
    const totalBytes = sumSizes(graph.filter(({ type }) => !EXTERNAL_TYPES.includes(type)));
    const codeBytes = sumSizes(graph.filter(({ type }) => CODE_TYPES.includes(type)));
    return {
        elementCount: domNodes.filter(({ name }) => name.startsWith('<')).length,
        listenerCount: domNodes.filter(({ name }) => name === 'EventListener').length,
        codeBytes,
        objectBytes: totalBytes - codeBytes,
        bufferBytes: sumSizes(graph.filter(({ name }) => name === BUFFER_NODE_NAME)),
    };
}
