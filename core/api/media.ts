import { z } from 'zod';
import { stockedItem } from '../schemas/items';
import { itemPhoto, uploadedPhoto } from '../schemas/media';
import { endpoint } from './endpoint';

export const mediaApi = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Store a photo, resized and without its metadata',
    access: ['items.manage'],
    upload: true,
    reply: uploadedPhoto,
  }),
  get: endpoint({
    method: 'GET',
    path: '/media/:businessId/:id',
    summary: 'A photo, for whoever has its address',
    access: 'public',
    reply: z.void(),
    produces: 'image/jpeg',
  }),
  setItemPhoto: endpoint({
    method: 'PUT',
    path: '/items/:id/photo',
    summary: 'Give an item an uploaded photo, or none',
    access: ['items.manage'],
    body: itemPhoto,
    reply: stockedItem,
  }),
};
