import { useTranslation } from 'react-i18next';

import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';

import { type Certificate, fetchCertificate } from '@/src/api/courses';
import { Button } from '@/src/components/atoms/Button';
import { ButtonRow } from '@/src/components/blocks/ButtonRow';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { Screen } from '@/src/components/blocks/Screen';
import { getDeviceAdapters } from '@/src/device/adapters';
import { useAction } from '@/src/hooks/useAction';
import { useQuery } from '@/src/hooks/useQuery';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { QueryScreen } from '../shared/QueryScreen';
import { CertificateCard } from './CertificateCard';
import { createCertificatePdf } from './certificatePdf';

export function CertificateScreen() {
  const { t } = useTranslation();
  const { certificateId } = useRouteParams<'Certificate'>();
  const query = useQuery(`academy/certificates/${certificateId}`, () =>
    fetchCertificate(certificateId),
  );
  const { documents } = getDeviceAdapters();
  const preview = useAction(async (certificate: Certificate) =>
    documents.previewPdf(await createCertificatePdf(certificate)),
  );
  const sharing = useAction(async (certificate: Certificate) =>
    documents.sharePdf(
      await createCertificatePdf(certificate),
      t('certificate.heading'),
    ),
  );

  return (
    <QueryScreen query={query} title={t('certificate.title')}>
      {(certificate) => (
        <Screen
          title={t('certificate.title')}
          footer={
            <>
              <ErrorNotice error={sharing.error ?? preview.error} />
              <ButtonRow>
                <Button
                  grow
                  icon={Share2}
                  label={t('certificate.share')}
                  isLoading={sharing.isPending}
                  onPress={() => sharing.run(certificate)}
                />
                <Button
                  grow
                  variant="outline"
                  icon={FileText}
                  label={t('certificate.viewPdf')}
                  isLoading={preview.isPending}
                  onPress={() => preview.run(certificate)}
                />
              </ButtonRow>
            </>
          }
        >
          <CertificateCard certificate={certificate} />
        </Screen>
      )}
    </QueryScreen>
  );
}
