import { type HeapNode, parseHeapGraph } from './heapGraph';

export interface HeapSummary {
    /** HTML elements, attached or retained. */
    elementCount: number;
    listenerCount: number;
    /** Bytecode, machine code and hidden classes, which V8 makes as functions are first used. */
    codeBytes: number;
    /** Gesture Handler's web build keeps three map entries for every gesture that ever mounted. */
    gestureRelationBytes: number;
    /** Every other object, array, closure and string. */
    objectBytes: number;
    /** ArrayBuffer contents, wasm memories included. They lie outside the JavaScript heap. */
    bufferBytes: number;
}

const CODE_TYPES = ['code', 'object shape'];
/** These stand for memory outside the JavaScript heap. */
const EXTERNAL_TYPES = ['native', 'synthetic'];
const BUFFER_NODE_NAME = 'system / JSArrayBufferData';
const RELATION_MAP_NAMES = /^(waitFor|simultaneous|blocksHandlers)Relations$/;
/** Chromium keeps the element that was last long-pressed. */
const LONG_PRESS_NODE_NAME = 'blink::ContextMenuController';
/** react-native-web keeps the text input that last had the focus. */
const FOCUSED_INPUT_REFERENCE_NAME = '_currentlyFocusedNode';

function followReferences(nodes: HeapNode[], namePattern: RegExp): HeapNode[] {
    return nodes
        .flatMap(({ references }) => references.filter(({ name }) => namePattern.test(name)))
        .map(({ target }) => target);
}

/** The hash tables of the relation maps, and their values: arrays of numbers. */
function listRelationNodes(graph: HeapNode[]): HeapNode[] {
    const tables = followReferences(followReferences(graph, RELATION_MAP_NAMES), /^table$/);
    const arrays = followReferences(tables, /^\d*$/).filter(({ type }) => type === 'object');
    return [...new Set([...tables, ...arrays, ...followReferences(arrays, /^elements$/)])];
}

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
    const gestureRelationBytes = sumSizes(listRelationNodes(graph));
    return {
        elementCount: domNodes.filter(({ name }) => name.startsWith('<')).length,
        listenerCount: domNodes.filter(({ name }) => name === 'EventListener').length,
        codeBytes,
        gestureRelationBytes,
        objectBytes: totalBytes - codeBytes - gestureRelationBytes,
        bufferBytes: sumSizes(graph.filter(({ name }) => name === BUFFER_NODE_NAME)),
    };
}
