import type { Sample } from '@/music/sample';
import {
    joinOverviewPages,
    listOverviewPages,
    readPeaks,
    readPeakWithOverview,
    readTransients,
} from '@/services/audio/sampleAnalysis';
import type { PeakRange, Peaks } from '@engine/jobs/analysisJobs';
import {
    type QueryKey,
    queryOptions,
    skipToken,
    useQueries,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

/** Audio files are local and immutable. */
const FILE_QUERY_OPTIONS = { networkMode: 'always', staleTime: Infinity, retry: false } as const;
/** For the queries that a gesture creates by the dozen. */
const SHORT_CACHE_TIME_MS = 5000;

/** Keeps the last result on screen while the next loads, unless it is of another file. */
function keepPreviousDataOfFile(hash: string) {
    return <Data>(data: Data | undefined, query?: { queryKey: QueryKey }) =>
        query?.queryKey.includes(hash) ? data : undefined;
}

function combineOverviewQueries(queries: UseQueryResult<Peaks>[]) {
    const failedQueries = queries.filter(({ error }) => error);
    return {
        overview: joinOverviewPages(queries.map(({ data }) => data)),
        error: failedQueries.at(0)?.error,
        refetch: () => Promise.all(failedQueries.map((query) => query.refetch())),
    };
}

/** Coarse peaks that grow page by page until they cover the file. */
export function useOverview({ hash, frames }: Sample) {
    return useQueries({
        queries: listOverviewPages(frames).map((range) =>
            queryOptions({
                ...FILE_QUERY_OPTIONS,
                queryKey: ['overview', hash, range],
                queryFn: ({ signal }) => readPeaks(hash, range, { signal }),
            }),
        ),
        combine: combineOverviewQueries,
    });
}

/** The peaks of `range`, wherever the overview is too coarse for it. */
export function useDetailPeaks(
    hash: string,
    range: PeakRange,
    overview: Peaks | null,
): Peaks | null {
    const isNeeded =
        overview !== null &&
        range.framesPerBucket < overview.framesPerBucket &&
        range.startFrame < range.endFrame;
    const { data = null } = useQuery<Peaks>({
        ...FILE_QUERY_OPTIONS,
        gcTime: SHORT_CACHE_TIME_MS,
        queryKey: ['detail', hash, range],
        queryFn: isNeeded ? ({ signal }) => readPeaks(hash, range, { signal }) : skipToken,
        placeholderData: keepPreviousDataOfFile(hash),
    });
    return isNeeded ? data : null;
}

/** The file's linear peak between the handles; null until the overview is complete. */
export function useSourcePeak(sample: Sample, overview: Peaks | null): number | null {
    const { hash, frames, startFrame, endFrame } = sample;
    const { data = null } = useQuery<number>({
        ...FILE_QUERY_OPTIONS,
        gcTime: SHORT_CACHE_TIME_MS,
        queryKey: ['peak', hash, startFrame, endFrame],
        queryFn:
            overview?.endFrame === frames
                ? ({ signal }) =>
                      readPeakWithOverview(hash, { startFrame, endFrame }, overview, { signal })
                : skipToken,
        placeholderData: keepPreviousDataOfFile(hash),
    });
    return data;
}

export function useTransients(hash: string) {
    return useQuery({
        ...FILE_QUERY_OPTIONS,
        queryKey: ['transients', hash],
        queryFn: ({ signal }) => readTransients(hash, { signal }),
    });
}
