import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DividedList } from '@/components/layout/DividedList';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { EmptyState } from '@/components/status/EmptyState';

import { Footnote } from './Footnote';
import { IMPORT_SOURCES } from './sources';

export function StartStep({ onChooseFile }: { onChooseFile: () => void }) {
  const { t } = useTranslation();
  return (
    <ScreenScrollWithFooter
      footer={
        <Button label={t('importing.chooseFile')} icon="folder-open" onPress={onChooseFile} />
      }
    >
      <EmptyState
        illustration="box"
        title={t('importing.start.title')}
        message={t('importing.start.message')}
      />
      <Card className="gap-4 p-4">
        <DividedList>
          {IMPORT_SOURCES.map(({ id, badge }) => (
            <FeatureRow
              key={id}
              {...badge}
              title={t(`importing.sources.${id}.name`)}
              description={t(`importing.sources.${id}.description`)}
            />
          ))}
        </DividedList>
      </Card>
      <Footnote icon="shield-checkmark-outline" text={t('importing.start.privacy')} />
    </ScreenScrollWithFooter>
  );
}
