import { withRouteId } from '@/components/layout';
import { EditTemplate } from '@/components/reviews/templates/TemplateEditor';

export default withRouteId(EditTemplate);
