/**
 * Saved scenes, one document each. An index of summaries spares lists from reading them all. The
 * index may be incomplete but is never wrong: a scene leaves it before that scene is overwritten,
 * and the next start puts it back.
 */
import { listSceneHashes, type Scene } from '@/music/scene';
import { storeBundledAudio } from '@/services/audio-files/audioFiles';
import { suspendAudioCollection } from '@/services/audio-files/garbageCollection';
import {
    deleteDocument,
    listDocumentNames,
    readDocument,
    readDocumentText,
    writeDocument,
} from '@/services/files/documents';
import { createTaskQueue } from '@/utils/taskQueue';
import type { JobOptions } from '@engine/EngineHost';
import { z } from 'zod';
import { createSceneDocument, parseSceneDocument } from './sceneDocument';
import { type SceneSummary, sceneSummarySchema, summarizeScene } from './sceneSummary';

export const SCENE_DIRECTORY = 'scenes';
const INDEX_PATH = 'scene-index.json';

export interface SceneListing {
    summaries: SceneSummary[];
    /** Scenes that are damaged or come from a newer version. */
    unreadableIds: string[];
}

export interface SceneRepository {
    listScenes(): Promise<SceneListing>;
    /** Resolves to null if there is no such scene, and rejects if it is unreadable. */
    readScene(id: string): Promise<Scene | null>;
    /** Also stores the factory sounds that the scene uses. */
    writeScene(scene: Scene, options?: JobOptions): Promise<void>;
    deleteScene(id: string): Promise<void>;
}

/** Null marks an unreadable scene. */
type SummariesById = Map<string, SceneSummary | null>;

function getScenePath(id: string): string {
    return `${SCENE_DIRECTORY}/${id}.json`;
}

async function readScene(id: string): Promise<Scene | null> {
    const text = await readDocumentText(getScenePath(id));
    return text === null ? null : parseSceneDocument(text);
}

function listSummaries(summariesById: SummariesById): SceneSummary[] {
    return [...summariesById.values()].filter((summary) => summary !== null);
}

async function loadSummaries(): Promise<SummariesById> {
    const index = await readDocument(INDEX_PATH, z.array(sceneSummarySchema)).catch(() => null);
    const indexedById = new Map(index?.map((summary) => [summary.id, summary]));
    const fileNames = await listDocumentNames(SCENE_DIRECTORY);
    const summariesById: SummariesById = new Map();

    for (const id of fileNames.flatMap((name) => /^(.+)\.json$/.exec(name)?.[1] ?? [])) {
        const indexedSummary = indexedById.get(id);
        if (indexedSummary) {
            summariesById.set(id, indexedSummary);
            continue;
        }
        try {
            const scene = await readScene(id);
            if (scene) summariesById.set(id, summarizeScene(scene));
        } catch {
            summariesById.set(id, null);
        }
    }

    const summaries = listSummaries(summariesById);
    if (summaries.some(({ id }) => !indexedById.has(id))) {
        // Scenes must be listed on a full disk too, so that the user can delete some.
        await Promise.allSettled([writeDocument(INDEX_PATH, summaries)]);
    }
    return summariesById;
}

export function createSceneRepository(): SceneRepository {
    const enqueueTask = createTaskQueue();
    let unindexedIds = new Set<string>();
    let loadedSummaries: SummariesById | null = null;

    function runWithSummaries<T>(task: (summariesById: SummariesById) => Promise<T>): Promise<T> {
        return enqueueTask(async () => {
            loadedSummaries ??= await loadSummaries();
            return task(loadedSummaries);
        });
    }

    async function removeFromIndex(summariesById: SummariesById, id: string): Promise<void> {
        if (unindexedIds.has(id)) return;
        const excludedIds = new Set([...unindexedIds, id]);
        const index = listSummaries(summariesById).filter((entry) => !excludedIds.has(entry.id));
        await writeDocument(INDEX_PATH, index);
        unindexedIds = excludedIds;
    }

    async function replaceScene(summariesById: SummariesById, scene: Scene): Promise<void> {
        const document = createSceneDocument(scene);
        await removeFromIndex(summariesById, scene.id);
        try {
            await writeDocument(getScenePath(scene.id), document);
        } catch (error) {
            // Either version may be stored now, so the next call reads which.
            loadedSummaries = null;
            unindexedIds = new Set();
            throw error;
        }
        summariesById.set(scene.id, summarizeScene(scene));
    }

    return {
        readScene,

        listScenes: () =>
            runWithSummaries(async (summariesById) => ({
                summaries: listSummaries(summariesById),
                unreadableIds: [...summariesById.keys()].filter((id) => !summariesById.get(id)),
            })),

        writeScene: (scene, options) =>
            suspendAudioCollection(async () => {
                // The audio goes first, so that a kill leaves no scene without its files.
                await storeBundledAudio(listSceneHashes(scene), options);
                await runWithSummaries((summariesById) => replaceScene(summariesById, scene));
            }),

        deleteScene: (id) =>
            runWithSummaries(async (summariesById) => {
                await deleteDocument(getScenePath(id));
                summariesById.delete(id);
            }),
    };
}
