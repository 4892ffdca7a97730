import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { version } from '../../package.json';
import { backUp } from '../backup/back-up';
import { datedFile } from '../backup/folder';
import { restore } from '../backup/restore';
import { OperatorError } from '../operator-error';
import { readSettings, settingsHelp, type Settings } from '../settings';
import { serve } from './serve';
import { verify } from './verify';

const HELP = `Cloud Retail ERP ${version}

Usage: cloud-retail-erp [command]

Commands:
  serve             Serve the API and the web app (the default)
  backup [PATH]     Write a backup to a file or folder (BACKUP_DIR); the server may be running
  restore FILE      Restore a backup of either kind of database; stop the server first
    --overwrite       Replace all that the database holds
  verify            Check that stock, books and numbering agree, in every business
  --help, --version

Settings, from the environment:
${settingsHelp}`;

async function backUpTo(settings: Settings, path?: string) {
  const namesFile =
    path && !path.endsWith('/') && !statSync(path, { throwIfNoEntry: false })?.isDirectory();
  const file = resolve(namesFile ? path : datedFile(path ?? settings.backupDir, new Date()));
  await backUp({ ...settings, file });
  console.log(`Backed up to ${file}`);
}

export async function runCommand(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      overwrite: { type: 'boolean' },
    },
  });
  const [command = 'serve', path, surplus] = positionals;
  if (values.help || command === 'help') return console.log(HELP);
  if (values.version) return console.log(version);

  const settings = readSettings(process.env);
  if (command === 'serve' && !path) return serve(settings);
  if (command === 'verify' && !path) return verify(settings);
  if (command === 'backup' && !surplus) return backUpTo(settings, path);
  if (command === 'restore' && !surplus) {
    if (!path) throw new OperatorError('Name the backup to restore: cloud-retail-erp restore FILE');
    await restore(settings, resolve(path), values.overwrite);
    return console.log(`Restored ${path}`);
  }
  throw new OperatorError(`"${positionals.join(' ')}" is not a command. See --help.`);
}
