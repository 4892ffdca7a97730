import { sqlState } from '../db/errors';
import { OperatorError } from '../operator-error';

const INSUFFICIENT_PRIVILEGE = '42501';

type SystemError = NodeJS.ErrnoException & { port?: number };

/** Plain words for a fault in the server's surroundings. A fault in its own code gets none. */
export function explain(error: unknown): string | undefined {
  if (error instanceof OperatorError) return error.message;
  if (sqlState(error) === INSUFFICIENT_PRIVILEGE) {
    return 'The user in DATABASE_URL must own the database and its tables, or be a superuser.';
  }
  const { code, syscall, port, path, message } = error as SystemError;
  if (code?.startsWith('ERR_PARSE_ARGS')) return `${message.split('. ')[0]}. See --help.`;
  if (code === 'EADDRINUSE')
    return `Port ${port} is already in use. Stop what is using it, or set PORT to another.`;
  if (syscall === 'listen' && code === 'EACCES')
    return `This user may not listen on port ${port}. Set PORT to one above 1023.`;
  if (syscall === 'listen' || syscall === 'getaddrinfo')
    return 'HOST must be an address of this machine, such as 127.0.0.1 or 0.0.0.0.';
  if (syscall && path) return `${path} cannot be used (${message.split(',')[0]}).`;
}
