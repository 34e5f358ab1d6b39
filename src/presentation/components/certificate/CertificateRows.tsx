import { useNavigation } from '@react-navigation/native';

import { completionDate } from '@/domain/certificates/page';
import type { Certificate } from '@/domain/certificates/record';
import { trackOf } from '@/domain/certificates/trackOf';

import { useCatalog } from '../../hooks/useCatalog';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { IconChip } from '../common/display/IconChip';
import { Row } from '../common/layout/Row';

/** Newest first. */
export function CertificateRows({ certificates }: { certificates: Certificate[] }) {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const testID = useFocusedTestID('certificate-row');
  return [...certificates]
    .sort((a, b) => (a.issuedAt < b.issuedAt ? 1 : -1))
    .map((certificate) => (
      <Row
        key={certificate.id}
        testID={testID}
        leading={<IconChip icon="award" tint="mark" />}
        title={certificate.trackTitle}
        // Isolated, or a Latin name would draw the day's number to its side.
        caption={`\u2068${certificate.name}\u2069 · ${completionDate(certificate)}`}
        onPress={() =>
          navigation.navigate('Certificate', {
            id: (catalog && trackOf(certificate, catalog)?.id) ?? certificate.trackId,
            certificateId: certificate.id,
          })
        }
      />
    ));
}
