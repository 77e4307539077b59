/** The recovery draft: the open scene's unsaved edits. */
import type { Scene } from '@/music/scene';
import { deleteDocument, readDocumentText, writeDocument } from '@/services/files/documents';
import { createSceneDocument, parseSceneDocument } from './sceneDocument';

const DRAFT_PATH = 'draft.json';

/** Resolves to null if there is no draft, and rejects if it is unreadable. */
export async function readDraft(): Promise<Scene | null> {
    const text = await readDocumentText(DRAFT_PATH);
    return text === null ? null : parseSceneDocument(text);
}

export async function writeDraft(scene: Scene): Promise<void> {
    await writeDocument(DRAFT_PATH, createSceneDocument(scene));
}

export function deleteDraft(): Promise<void> {
    return deleteDocument(DRAFT_PATH);
}
