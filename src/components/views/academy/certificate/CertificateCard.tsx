import { useTranslation } from 'react-i18next';

import trophy from '@iconify-icons/fluent-emoji-flat/trophy';

import type { Certificate } from '@/src/api/courses';
import { Badge } from '@/src/components/atoms/Badge';
import { Gradient } from '@/src/components/atoms/Gradient';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { Illustration } from '@/src/components/blocks/Illustration';
import { isolateLeftToRight } from '@/src/helpers/text';
import { formatDate } from '@/src/locale/format';
import { createStyles, radii, spacing } from '@/src/theme';

function Statement({ label, value }: { label: string; value: string }) {
  return (
    <Column grow>
      <Text variant="bodyStrong" align="center">
        {value}
      </Text>
      <Text variant="caption" color="secondaryText" align="center">
        {label}
      </Text>
    </Column>
  );
}

export function CertificateCard({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column style={styles.card}>
      <Column style={styles.header}>
        <Gradient from="heroStart" to="heroEnd" />
        <Text variant="heading" color="onDark" align="center">
          {t('certificate.heading')}
        </Text>
        <Text variant="caption" color="onDark" align="center">
          {t('certificate.issuer')}
        </Text>
      </Column>
      <Column gap="md" style={styles.body}>
        <Illustration emoji={trophy} />
        <Column align="center" gap="xxs">
          <Text color="secondaryText" align="center">
            {t('certificate.awardedTo')}
          </Text>
          <Text variant="title" color="brand" align="center">
            {certificate.learnerName}
          </Text>
          <Text color="secondaryText" align="center">
            {t('certificate.forCourse')}
          </Text>
          <Text variant="subheading" align="center">
            {certificate.courseTitle}
          </Text>
          <Badge
            tone="accent"
            label={t(`academy.level.${certificate.level}`)}
          />
        </Column>
        <Row gap="sm" align="flex-start" style={styles.statements}>
          <Statement
            label={t('certificate.teacher')}
            value={certificate.teacherName}
          />
          <Statement
            label={t('certificate.issuedOn')}
            value={formatDate(certificate.createdAt, 'd MMMM yyyy')}
          />
        </Row>
        <Text selectable variant="caption" color="secondaryText" align="center">
          {t('certificate.serial', {
            serial: isolateLeftToRight(certificate.serial),
          })}
        </Text>
      </Column>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.heroStart,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
  header: {
    zIndex: 0,
    padding: spacing.md,
    borderBottomWidth: spacing.xxs,
    borderBottomColor: colors.primaryStart,
    backgroundColor: colors.heroStart,
  },
  body: { padding: spacing.md },
  statements: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
