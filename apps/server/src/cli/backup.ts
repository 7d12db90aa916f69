import { resolve } from 'node:path';
import { formatNumber } from '@coaching/core/text/numbers';
import { formatDateTime } from '@coaching/core/time/format';
import { restore } from '../backup/restore';
import { readSettings } from '../settings';
import { runTask } from './tasks';

export async function runBackup(dir: string): Promise<void> {
  const { rows, files } = await runTask('backUp', resolve(dir));
  console.log(`Záloha je v ${dir}. Počet záznamov: ${formatNumber(rows)}, súborov: ${formatNumber(files)}.`);
}

export async function runRestore(dir: string): Promise<void> {
  const { createdAt } = await restore(readSettings(process.env), resolve(dir));
  console.log(`Obnovené zo zálohy, ktorá vznikla ${formatDateTime(createdAt)}.`);
}
