import type { Route } from '../http/route';
import * as areas from './areas';

const parameters = ({ endpoint }: Route) => endpoint.path.split(':').length;

/** Every route. Fixed paths come first, so that `/items/:id` does not swallow `/items/categories`. */
export const routes: Route[] = Object.values(areas)
  .flat()
  .sort((a, b) => parameters(a) - parameters(b));
