import type { Settings } from '../../settings';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export const openEngine = ({ databaseUrl, databasePool, dataDir }: Settings) =>
  databaseUrl ? openPostgres(databaseUrl, databasePool) : openEmbedded(dataDir);
