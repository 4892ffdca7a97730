import { withRouteId } from '@/components/layout';
import { CycleBoard } from '@/components/reviews/cycles/CycleBoard';

export default withRouteId(CycleBoard);
