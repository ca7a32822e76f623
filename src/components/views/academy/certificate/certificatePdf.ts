import type { Certificate } from '@/src/api/courses';
import { getDeviceAdapters } from '@/src/device/adapters';
import { registerLocalData } from '@/src/store/localData';
import { fontAssets, fontFamilies } from '@/src/theme';

import { PAGE_SIZE, buildCertificateHtml } from './certificateHtml';

/** Prints the certificate with the app's fonts embedded, and returns the file's URI. */
export async function createCertificatePdf(
  certificate: Certificate,
): Promise<string> {
  const { documents } = getDeviceAdapters();
  const [heading, regular] = await Promise.all([
    documents.readAsset(fontAssets[fontFamilies.heading]),
    documents.readAsset(fontAssets[fontFamilies.regular]),
  ]);
  return documents.createPdf({
    html: buildCertificateHtml(certificate, { heading, regular }),
    fileName: `Anamel-${certificate.serial}.pdf`,
    ...PAGE_SIZE,
  });
}

registerLocalData({ erase: () => getDeviceAdapters().documents.deletePdfs() });
