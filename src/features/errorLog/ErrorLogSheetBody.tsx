import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DividedList } from '@/components/layout/DividedList';
import { SheetBody } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/status/QueryContent';
import { AlertText } from '@/components/text/AlertText';
import { AppText } from '@/components/text/AppText';
import { getTimeOfDay } from '@/domain/moment';
import { useLocale } from '@/i18n/LocaleProvider';
import { getMomentAt } from '@/services/clock';
import type { ErrorRecord } from '@/services/errorLog';
import { useServices } from '@/services/ServicesContext';

import { formatErrorCause, formatErrorRecords } from './formatErrorRecords';

function ErrorRow({ record }: { record: ErrorRecord }) {
  const { clock } = useServices();
  const { formatDatePair, formatList, formatTime } = useLocale();
  const moment = getMomentAt(clock, record.timestamp);
  const [primaryDate] = formatDatePair(moment.day);
  return (
    <View accessible className="py-3">
      <AppText variant="label">{`${record.operation}: ${formatErrorCause(record)}`}</AppText>
      <AppText variant="caption" color="textSubtle">
        {formatList([primaryDate, formatTime(getTimeOfDay(moment))])}
      </AppText>
    </View>
  );
}

function ShareFooter({ records }: { records: ErrorRecord[] }) {
  const { t } = useTranslation();
  const { appShell, exportFiles } = useServices();
  const sharing = useMutation({
    async mutationFn() {
      const heading = `${appShell.version}, ${Platform.OS} ${Platform.Version}`;
      const writer = await exportFiles.createWriter('errors.txt');
      await writer.append(formatErrorRecords(records, heading));
      await exportFiles.share(await writer.commit(), 'text/plain');
    },
  });
  return (
    <>
      {sharing.isError && <AlertText>{t('errorLog.shareError')}</AlertText>}
      <Button
        label={t('errorLog.share')}
        icon="share-outline"
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </>
  );
}

export function ErrorLogSheetBody() {
  const { t } = useTranslation();
  const { errorLog } = useServices();
  const query = useQuery({ queryKey: ['errorLog'], queryFn: errorLog.listRecords, staleTime: 0 });
  return (
    <SheetBody
      title={t('errorLog.title')}
      footer={query.data?.length ? <ShareFooter records={query.data} /> : undefined}
    >
      <AppText color="textSubtle">{t('errorLog.introduction')}</AppText>
      <QueryContent query={query}>
        {(records) => (
          <Card className="px-4">
            {records.length === 0 ? (
              <AppText align="center" className="py-6">
                {t('errorLog.empty')}
              </AppText>
            ) : (
              <DividedList>
                {records.map((record, index) => (
                  <ErrorRow key={index} record={record} />
                ))}
              </DividedList>
            )}
          </Card>
        )}
      </QueryContent>
    </SheetBody>
  );
}
