import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { LoadingState, StateCard } from '../../components/StateCard';
import { useServices, useStorage } from '../../state/servicesContext';

import { importMoment, type ImportProblem } from './importMoment';
import { requestReminderPermission } from './useMomentReminders';

type InvitationProblem = ImportProblem | 'notSaved';

const PROBLEM_ICONS: Record<InvitationProblem, IconName> = {
  unreachable: 'cloud-offline-outline',
  expired: 'hourglass-outline',
  withdrawn: 'unlink-outline',
  unknown: 'help-outline',
  unsupported: 'download-outline',
  notSaved: 'alert-outline',
};

/** Imports the moment behind a link, then replaces itself with that moment's screen. */
export function MomentInvitation({ remoteId }: { remoteId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const storage = useStorage();
  const [problem, setProblem] = useState<InvitationProblem | null>(null);

  // Clearing the problem starts another attempt.
  useEffect(() => {
    if (problem) return undefined;
    let isCurrent = true;
    importMoment(storage, services, remoteId).then(
      (result) => {
        if (!isCurrent) return;
        if ('problem' in result) return setProblem(result.problem);
        navigation.dispatch(StackActions.replace('Moment', result));
        void requestReminderPermission(services.notifications);
      },
      () => setProblem('notSaved'),
    );
    return () => {
      isCurrent = false;
    };
  }, [navigation, services, storage, remoteId, problem]);

  const canRetry = problem === 'unreachable' || problem === 'notSaved';
  return (
    <Screen overline={t('moments.overline')}>
      {problem ? (
        <StateCard
          drawing={PROBLEM_ICONS[problem]}
          overline={t(`moments.invitation.${problem}.overline`)}
          message={t(`moments.invitation.${problem}.message`)}
          isError={canRetry}
          action={
            canRetry
              ? { label: t('common.tryAgain'), icon: 'refresh', onPress: () => setProblem(null) }
              : { label: t('common.close'), onPress: () => navigation.goBack() }
          }
          testID={`invitation-${problem}`}
        />
      ) : (
        <LoadingState message={t('moments.invitation.loading')} />
      )}
    </Screen>
  );
}
