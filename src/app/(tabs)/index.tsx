import { PadPanel } from '@/components/pads/PadPanel';
import { Rack } from '@/components/rack/Rack';

export default function PadsRoute() {
    return <Rack pads={<PadPanel />} />;
}
