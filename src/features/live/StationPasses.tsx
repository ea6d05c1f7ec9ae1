import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VisiblePass } from '../../astronomy/satellites/visiblePasses';
import { MINUTE_MS } from '../../astronomy/units';
import { Card } from '../../components/Card';
import { StateCard } from '../../components/StateCard';

import { ElementAgeNote } from './ElementAgeNote';
import { LiveContent } from './LiveContent';
import { LiveNote } from './LiveNote';
import { PassCard } from './PassCard';
import { PassRow } from './PassRow';
import { SkyPathDiagram } from './SkyPathDiagram';
import { useCloudForecast } from './liveHooks';
import { useStationPasses } from './useSatellitePasses';

/** New elements shift a pass by seconds, and passes are an orbit apart. */
const SAME_PASS_TOLERANCE_MS = 10 * MINUTE_MS;

/** The content of the passes screen. */
export function StationPasses(): ReactElement {
  const { t } = useTranslation();
  return (
    <LiveContent
      live={useStationPasses()}
      subject="station"
      renderData={(live) => (
        <>
          <LiveNote live={live} />
          <ElementAgeNote elements={live.data.elements} />
          {live.data.passes.length > 0 ? (
            <PassList passes={live.data.passes} />
          ) : (
            <StateCard
              drawing={<SkyPathDiagram size={130} />}
              overline={t('live.passes.emptyOverline')}
              message={t('live.passes.empty')}
              testID="passes-empty"
            />
          )}
        </>
      )}
    />
  );
}

/** The next pass is open. A tap opens another where it stands, so the list does not jump. */
function PassList({ passes }: { passes: VisiblePass[] }): ReactElement {
  const cloudForecast = useCloudForecast();
  const [openedTimesMs, setOpenedTimesMs] = useState<number[]>([]);
  const isOpened = ({ startMs }: VisiblePass) =>
    openedTimesMs.some((timeMs) => Math.abs(timeMs - startMs) < SAME_PASS_TOLERANCE_MS);

  return (
    <>
      {passes.map((pass, index) =>
        index === 0 || isOpened(pass) ? (
          <PassCard key={pass.startMs} pass={pass} cloudForecast={cloudForecast.data ?? null} />
        ) : (
          <Card key={pass.startMs} style={styles.row}>
            <PassRow
              pass={pass}
              onPress={() => setOpenedTimesMs([...openedTimesMs, pass.startMs])}
            />
          </Card>
        ),
      )}
      <LiveNote live={cloudForecast} />
    </>
  );
}

const styles = StyleSheet.create({ row: { padding: 0 } });
