import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { IconName } from '@/components/artwork/Icon';
import { IconBadge } from '@/components/artwork/IconBadge';
import { Button } from '@/components/controls/Button';
import { Sheet, SheetBody } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { AppText } from '@/components/text/AppText';
import { getTimeOfDay } from '@/domain/moment';
import { useIsLocked } from '@/hooks/JournalContext';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/LocaleProvider';
import { getMomentAt } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/session/SessionProvider';
import type { FailedAttemptsNotice, UnlockNotice } from '@/session/unlockNotices';

import { useSetBiometricsOn } from './useBiometricUnlock';
import { useChangePasscode, useIdentityCheck } from './useIdentityCheck';

interface NoticeAction {
  label: string;
  run?: () => Promise<unknown>;
}

interface NoticeContent {
  icon: IconName;
  title: string;
  message: string;
  primaryAction: NoticeAction;
  secondaryAction: NoticeAction;
}

function useNoticeContent(notice: UnlockNotice): NoticeContent {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { passcodeGuard } = useSession();
  const { formatDatePair, formatTime } = useLocale();
  const today = useToday();
  const changePasscode = useChangePasscode();
  const confirmIdentity = useIdentityCheck();
  const setBiometricsOn = useSetBiometricsOn();

  function describeLastAttempt({ lastTimestamp }: FailedAttemptsNotice): string {
    if (lastTimestamp === undefined) return t('lock.failedAttempts.message');
    const moment = getMomentAt(clock, lastTimestamp);
    const [date] = formatDatePair(moment.day, { hasYear: false });
    const time = formatTime(getTimeOfDay(moment));
    const key = moment.day === today ? 'lastToday' : 'lastOnDate';
    return `${t(`lock.failedAttempts.${key}`, { date, time })} ${t('lock.failedAttempts.message')}`;
  }

  async function checkPasscode() {
    const title = t('lock.passcodeCheck.confirm');
    const isCorrect = await confirmIdentity({ title, requiresPasscode: true });
    if (isCorrect) showToast({ message: t('lock.passcodeCheck.passed') });
  }

  switch (notice.type) {
    case 'failedAttempts':
      return {
        icon: 'shield-checkmark',
        title: t('lock.failedAttempts.title', { count: notice.count }),
        message: describeLastAttempt(notice),
        primaryAction: { label: t('lock.failedAttempts.dismiss') },
        secondaryAction: { label: t('lock.changePasscode'), run: changePasscode },
      };
    case 'enrollmentChanged':
      return {
        icon: 'finger-print',
        title: t('lock.enrollmentChanged.title'),
        message: t('lock.enrollmentChanged.message'),
        primaryAction: {
          label: t('lock.enrollmentChanged.keepOff'),
          run: () => setBiometricsOn(false),
        },
        secondaryAction: {
          label: t('lock.enrollmentChanged.turnOn'),
          run: () => setBiometricsOn(true),
        },
      };
    case 'passcodeCheck':
      return {
        icon: 'keypad',
        title: t('lock.passcodeCheck.title'),
        message: t('lock.passcodeCheck.message'),
        primaryAction: { label: t('lock.passcodeCheck.confirm'), run: checkPasscode },
        secondaryAction: {
          label: t('lock.passcodeCheck.skip'),
          run: passcodeGuard.postponePasscodeCheck,
        },
      };
  }
}

function NoticeSheet({ notice, isOpen }: { notice: UnlockNotice; isOpen: boolean }) {
  const { reportError } = useServices();
  const { notices } = useSession();
  const { icon, title, message, primaryAction, secondaryAction } = useNoticeContent(notice);

  function runAction({ run }: NoticeAction) {
    notices.dismissNotice(notice);
    run?.().catch((error: unknown) => reportError(error, 'answerUnlockNotice'));
  }

  const footer = (
    <>
      <Button label={primaryAction.label} onPress={() => runAction(primaryAction)} />
      <Button
        label={secondaryAction.label}
        variant="secondary"
        onPress={() => runAction(secondaryAction)}
      />
    </>
  );

  return (
    <Sheet isOpen={isOpen} onClose={() => notices.dismissNotice(notice)}>
      <SheetBody key={notice.type} footer={footer}>
        <View className="items-center gap-2">
          <IconBadge icon={icon} size={52} />
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        </View>
      </SheetBody>
    </Sheet>
  );
}

/** Shows the notices of the last unlock, one at a time. */
export function UnlockNoticeSheet() {
  const [firstNotice] = useStore(useSession().notices.store);
  const isLocked = useIsLocked();
  // The last notice stays rendered during the exit animation.
  const [shownNotice, setShownNotice] = useState(firstNotice);
  if (firstNotice && firstNotice !== shownNotice) setShownNotice(firstNotice);

  if (!shownNotice || isLocked) return null;
  return <NoticeSheet notice={shownNotice} isOpen={firstNotice !== undefined} />;
}
