import { useConnection } from '@/services/connection';

export const useOnline = () => useConnection((connection) => connection.online);
