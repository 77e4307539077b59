/** V8's format. `nodes` and `edges` are flat tables, and each node's edges are consecutive. */
interface HeapSnapshot {
    snapshot: { meta: { node_fields: string[]; node_types: [string[]]; edge_types: [string[]] } };
    nodes: number[];
    edges: number[];
    strings: string[];
}

export interface HeapNode {
    type: string;
    name: string;
    sizeBytes: number;
    /** The strong references. `name` is empty for an array index. */
    references: { name: string; target: HeapNode }[];
}

const EDGE_FIELD_COUNT = 3;
const INDEXED_EDGE_TYPES = ['element', 'hidden'];

/** Returns the nodes of a heap snapshot, the root first. */
export function parseHeapGraph(snapshotJson: string): HeapNode[] {
    const { snapshot, nodes, edges, strings }: HeapSnapshot = JSON.parse(snapshotJson);
    const { node_fields: fields, node_types: nodeTypes, edge_types: edgeTypes } = snapshot.meta;
    const readField = (nodeIndex: number, field: string) =>
        nodes[nodeIndex * fields.length + fields.indexOf(field)];
    const graph: HeapNode[] = Array.from({ length: nodes.length / fields.length }, (_, index) => ({
        type: nodeTypes[0][readField(index, 'type')],
        name: strings[readField(index, 'name')],
        sizeBytes: readField(index, 'self_size'),
        references: [],
    }));

    let offset = 0;
    graph.forEach((node, index) => {
        const endOffset = offset + readField(index, 'edge_count') * EDGE_FIELD_COUNT;
        for (; offset < endOffset; offset += EDGE_FIELD_COUNT) {
            const type = edgeTypes[0][edges[offset]];
            const name = INDEXED_EDGE_TYPES.includes(type) ? '' : strings[edges[offset + 1]];
            if (type === 'weak' || name.includes('pair in WeakMap')) continue;
            node.references.push({ name, target: graph[edges[offset + 2] / fields.length] });
        }
    });
    return graph;
}
