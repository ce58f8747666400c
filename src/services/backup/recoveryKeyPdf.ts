import { getPageLayout } from '../../domain/reports/pageLayout';
import { getCurrentDate } from '../../platform/Clock';
import { TEMPORARY_DIRECTORY } from '../../platform/FileStore';
import { buildRecoveryKeyHtml } from '../../reports/buildRecoveryKeyHtml';
import { renderHtml } from '../reports/renderHtml';
import type { Services } from '../Services';

const PDF_PATH = `${TEMPORARY_DIRECTORY}/Recovery-key.pdf`;

/** Offers a printable page in the share sheet. Call `deleteRecoveryKeyPdf` afterwards. */
export async function shareRecoveryKeyPdf(services: Services, recoveryKey: string): Promise<void> {
  const { clock, deviceLocale, fileStore, pdfRenderer, shareSheet } = services;
  const layout = getPageLayout(deviceLocale.getPreferences().regionCode);
  const html = buildRecoveryKeyHtml(recoveryKey, getCurrentDate(clock), layout);
  await fileStore.writeFile(PDF_PATH, await renderHtml(pdfRenderer, html, layout, {}));
  await shareSheet.shareFile({ path: PDF_PATH, mime: 'application/pdf' });
}

/** Separate from sharing because on Android the recipient reads the file after the sheet has closed. */
export function deleteRecoveryKeyPdf({ fileStore }: Services): Promise<void> {
  return fileStore.deleteFile(PDF_PATH);
}
