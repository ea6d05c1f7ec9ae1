import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NightPlan } from '../../astronomy/tonight/tonightPlan';
import { LoadingState, StateCard } from '../../components/StateCard';
import { LiveNote, LiveOffCard, useCloudForecast, useStationPasses } from '../live';

/** Says why the sky state is unknown, and offers the way to know it. */
export function WeatherHelp(): ReactElement {
  const { t } = useTranslation();
  const forecast = useCloudForecast();
  if (forecast.status === 'off') return <LiveOffCard subject="weather" isCompact />;
  if (forecast.status === 'loading')
    return <LoadingState message={t('tonight.skyState.loading')} />;
  return (
    <StateCard
      drawing="cloud-offline-outline"
      overline={t('tonight.skyState.unknown')}
      message={t('tonight.skyState.unavailable')}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: forecast.retry }}
      testID="forecast-unavailable"
    />
  );
}

/** The credit and age of the live data that the plan shows. */
export function LiveCredits({ plan }: { plan: NightPlan }): ReactElement {
  const hasPass = [plan.bestSight, ...plan.otherSights, ...plan.laterSights].some(
    (sight) => sight.kind === 'station',
  );
  return (
    <>
      <LiveNote live={useCloudForecast()} />
      <LiveNote live={useStationPasses(hasPass)} />
    </>
  );
}
