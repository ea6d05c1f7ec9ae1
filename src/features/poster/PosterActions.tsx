import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { useServices } from '../../state/servicesContext';
import { spacing } from '../../theme';

import type { PosterAction } from './usePosterExport';

const ACTIONS = [
  { action: 'save', icon: 'download-outline', variant: 'secondary' },
  { action: 'share', icon: 'share-outline', variant: 'secondary' },
  { action: 'send', icon: 'paper-plane-outline', variant: 'primary' },
] as const;

interface PosterActionsProps {
  isDisabled: boolean;
  runningAction: PosterAction | null;
  problem: 'denied' | 'failed' | null;
  onRun: (action: PosterAction) => void;
}

export function PosterActions({
  isDisabled,
  runningAction,
  problem,
  onRun,
}: PosterActionsProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();

  return (
    <>
      {problem !== null && (
        <View testID={`poster-${problem}`}>
          <InlineError message={t(`poster.problems.${problem}`)} />
          {problem === 'denied' && (
            <Button
              label={t('common.openSettings')}
              icon="settings-outline"
              variant="text"
              onPress={() => void system.openSettings()}
            />
          )}
        </View>
      )}
      <View style={styles.buttons}>
        {ACTIONS.map(({ action, icon, variant }) => (
          <Button
            key={action}
            label={t(`poster.actions.${action}`)}
            icon={icon}
            variant={variant}
            isBusy={runningAction === action}
            isDisabled={isDisabled || (runningAction !== null && runningAction !== action)}
            onPress={() => onRun(action)}
            style={styles.button}
            testID={`poster-${action}`}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
