import type * as Phone from './nearest-server';

export const nearestServer: typeof Phone.nearestServer = () => location.origin;
