import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '@/components/artwork/IconBadge';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { UserText } from '@/components/text/UserText';
import { createSingleLineExcerpt } from '@/domain/text';

import { Footnote } from './Footnote';
import type { ImportNotice } from './sources/importSource';

const MAX_QUOTATION_COUNT = 3;

function QuotationList({ quotations }: { quotations: string[] }) {
  const { t } = useTranslation();
  const hiddenCount = quotations.length - MAX_QUOTATION_COUNT;
  return (
    <View className="gap-1 rounded-field bg-surfaceMuted px-3 py-2">
      {quotations.slice(0, MAX_QUOTATION_COUNT).map((quotation) => (
        <UserText key={quotation} variant="caption" text={createSingleLineExcerpt(quotation)} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('importing.moreQuotations', { number: hiddenCount })}
        </AppText>
      )}
    </View>
  );
}

function Notice({ messageKey, severity, values, quotations }: ImportNotice) {
  const { t } = useTranslation();
  const message = t(`importing.notices.${messageKey}`, { replace: values });
  const quotationList = quotations && <QuotationList quotations={quotations} />;

  if (severity === 'note') {
    return (
      <View className="gap-2">
        <Footnote icon="information-circle-outline" text={message} />
        {quotationList}
      </View>
    );
  }
  return (
    <Card className="gap-3 p-4">
      <View role="alert" className="flex-row gap-3">
        <IconBadge icon="warning" tone="accent" size={32} />
        <AppText className="flex-1">{message}</AppText>
      </View>
      {quotationList}
    </Card>
  );
}

interface NoticeListProps {
  notices: ImportNotice[];
  severity: ImportNotice['severity'];
}

/** Shows those of `notices` that have `severity`. */
export function NoticeList({ notices, severity }: NoticeListProps) {
  return notices
    .filter((notice) => notice.severity === severity)
    .map((notice) => <Notice key={notice.messageKey} {...notice} />);
}
