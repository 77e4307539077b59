import { DialogHost } from './DialogHost';
import { JobProgressHost } from './JobProgressHost';
import { NoticeHost } from './NoticeHost';

/** Mounted once, after the root navigator. */
export function OverlayHosts() {
    return (
        <>
            <JobProgressHost />
            <DialogHost />
            <NoticeHost />
        </>
    );
}
