import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ListGroup, ListRow } from '@/components/ListGroup';
import { TitledScreen } from '@/components/Screen';
import { normalizeText } from '@/domain/text';
import { spacing } from '@/theme/metrics';

import licenseTexts from './licenseTexts.json';
import notices from './notices.json';

type Notice = {
  name: string;
  version: string;
  license: string;
  copyright?: string;
  sourceUrl?: string;
};
type License = keyof typeof licenseTexts;

export function NoticesScreen(): ReactNode {
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  const closeLicense = () => setOpenLicense(null);

  return (
    <TitledScreen title="Open-source notices">
      <AppText isMuted>
        Cat Meow Diary is built with the components below, under these licenses.
      </AppText>
      <ListGroup>
        {(Object.keys(licenseTexts) as License[]).map((license) => (
          <ListRow
            key={license}
            icon="document"
            title={license}
            onPress={() => setOpenLicense(license)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        {notices.map((notice) => (
          <NoticeRow key={notice.name} notice={notice} />
        ))}
      </ListGroup>
      {openLicense && (
        <Dialog
          title={openLicense}
          onClose={closeLicense}
          footer={<Button label="Done" isSmall onPress={closeLicense} />}
        >
          {licenseTexts[openLicense].split(/\n\s*\n/).map((paragraph, index) => (
            <AppText key={index} variant="caption">
              {normalizeText(paragraph)}
            </AppText>
          ))}
        </Dialog>
      )}
    </TitledScreen>
  );
}

function NoticeRow({
  notice: { name, version, license, copyright, sourceUrl },
}: {
  notice: Notice;
}) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="subheading">{name}</AppText>
      <AppText variant="caption" isMuted selectable>
        {[version ? `${version} · ${license}` : license, copyright, sourceUrl]
          .filter(Boolean)
          .join('\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
