import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VisiblePass } from '../../astronomy/satellites/visiblePasses';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { useSite } from '../../state/siteStore';
import { formatTime } from '../../text/formatDateTime';
import { spacing } from '../../theme';

import { ElementAgeNote } from './ElementAgeNote';
import { LiveNote } from './LiveNote';
import { SkyPathDiagram } from './SkyPathDiagram';
import { describeMissingData } from './describeMissingData';
import { createPeakFigure } from './passFigures';
import { useDayFormatter } from './useDayFormatter';
import { useStationPasses } from './useSatellitePasses';

const PASS_COUNT = 3;

/** The station's next three passes as a section of another screen. It leads to the full list. */
export function PassStrip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const live = useStationPasses();
  const passes = live.data?.passes.slice(0, PASS_COUNT) ?? [];
  const openPasses = () => navigation.navigate('Passes');

  return (
    <Section title={t('live.passes.title')} accessory={<LiveNote live={live} />}>
      {passes.length > 0 ? (
        <View style={styles.strip} testID="pass-strip">
          {passes.map((pass) => (
            <PassPreview key={pass.startMs} pass={pass} onPress={openPasses} />
          ))}
        </View>
      ) : (
        <RowGroup>
          <Row
            icon="sparkles-outline"
            title={t('live.passes.station')}
            detail={describeMissingData(live.status, t) ?? t('live.passes.noneThisWeek')}
            onPress={openPasses}
            testID="pass-strip-empty"
          />
        </RowGroup>
      )}
      {live.data && <ElementAgeNote elements={live.data.elements} />}
    </Section>
  );
}

function PassPreview({ pass, onPress }: { pass: VisiblePass; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSite();
  const { formatDay } = useDayFormatter();
  const title = `${formatDay(pass.startMs, 'short')} ${formatTime(pass.startMs, timeZone)}`;
  return (
    <View style={styles.preview}>
      <Touchable
        accessibilityLabel={`${title}, ${t('live.passes.seeAll')}`}
        onPress={onPress}
        style={styles.button}
      >
        <SkyPathDiagram pass={pass} size={100} />
        <AppText variant="label" color="textPrimary" isCentered>
          {title}
        </AppText>
      </Touchable>
      <FigureValue
        figure={createPeakFigure(pass)}
        formatPhrase={(value) => t('live.passes.highShort', { value })}
        variant="caption"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-around' },
  preview: { width: '33%', alignItems: 'center', gap: spacing.xs },
  button: { alignItems: 'center' },
});
