import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { SheetBody } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import { UserText } from '@/components/text/UserText';
import { useServices } from '@/services/ServicesContext';

function PolicySection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-1 pt-1">
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function PrivacyPolicy() {
  const { t } = useTranslation();
  const { privacyContact, privacyPolicyUrl } = useServices().appShell;
  const sections = Object.values(t('privacyPolicy.sections', { returnObjects: true }));
  return (
    <SheetBody title={t('privacyPolicy.title')}>
      <Card className="p-4">
        <AppText>{t('privacyPolicy.summary')}</AppText>
      </Card>
      {sections.map(({ title, text }) => (
        <PolicySection key={title} title={title}>
          <AppText color="textMuted">{text}</AppText>
        </PolicySection>
      ))}
      {privacyContact ? (
        <PolicySection title={t('privacyPolicy.contactTitle')}>
          <UserText selectable color="textMuted" text={privacyContact} />
        </PolicySection>
      ) : null}
      {privacyPolicyUrl ? (
        <PolicySection title={t('privacyPolicy.urlTitle')}>
          <UserText selectable color="textMuted" text={privacyPolicyUrl} />
        </PolicySection>
      ) : null}
    </SheetBody>
  );
}
