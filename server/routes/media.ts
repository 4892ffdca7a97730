import { mediaApi } from '@erp/core/api/media';
import { photoLimits } from '@erp/core/schemas/media';
import { shrinkPhoto } from '../adapters/photos';
import { findPhoto, setItemPhoto, storePhoto } from '../domains/media/photos';
import { publicRoute, route, steppedRoute } from '../http/route';
import { withUpload } from '../http/upload';

export const mediaRoutes = [
  steppedRoute(mediaApi.upload, async (caller, _input, exchange) => {
    const bytes = await withUpload(exchange, photoLimits, shrinkPhoto);
    return caller.step((ctx) => storePhoto(ctx, bytes));
  }),
  publicRoute(mediaApi.get, async (services, { params }, { response }) => {
    const { bytes } = await findPhoto(services, params.businessId, params.id);
    response
      .type(mediaApi.get.produces)
      .set('Cache-Control', 'private, max-age=31536000, immutable')
      .set('Cross-Origin-Resource-Policy', 'cross-origin')
      .send(bytes);
  }),
  route(mediaApi.setItemPhoto, (ctx, { params, body }) => setItemPhoto(ctx, params.id, body.url)),
];
