import { groupBase32 } from '../domain/base32';
import type { LocalDate } from '../domain/dates';
import type { PageLayout } from '../domain/reports/pageLayout';
import { LIGHT_THEME } from '../theme';

/** One page that says nothing about the user or about what the backups hold. */
export function buildRecoveryKeyHtml(recoveryKey: string, printDate: LocalDate, { margins }: PageLayout): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Recovery key</title>
<style>
  @page { margin: ${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt; }
  body { margin: 0; border-top: 3pt solid ${LIGHT_THEME.brandFill}; font: 11pt/1.5 sans-serif; }
  h1 { margin: 14pt 0 0; font-size: 18pt; }
  .key { margin: 20pt 0; padding: 20pt 0; border: 1pt solid; font: bold 18pt monospace; text-align: center; }
</style>
<h1>Evenkeel recovery key</h1>
<div>Printed on ${printDate}</div>
<p class="key">${groupBase32(recoveryKey)}</p>
<p>You need this key to restore a backup. Nobody can look it up or reset it for you.</p>
<p>Keep this page somewhere private, away from your phone and your backup files. Anyone who has both the key and a
backup can read it.</p>
<p>To restore: install Evenkeel, choose “Restore from a backup”, pick the file whose name ends in “.evenkeel”, and
type this key. Capitals and hyphens don’t matter.</p>
</html>`;
}
