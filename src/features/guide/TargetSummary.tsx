import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createPhotonFigure } from '../../astronomy/figures/brightnessFigures';
import type { ObjectPosition, SkyTarget } from '../../astronomy/objectPosition';
import type { Site } from '../../astronomy/observer';
import { getObjectFacts } from '../../catalog/facts/objectFacts';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FigureValue } from '../../components/FigureValue';
import { useLanguage } from '../../i18n';
import { spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

import { DetailsButton } from './DetailsButton';
import { StopButton } from './StopButton';
import { WhereToLook } from './WhereToLook';

interface SummaryProps {
  target: SkyTarget;
  position: ObjectPosition;
  timeMs: number;
  site: Site;
}

/** For a target that the user has found in the real sky. */
export function FoundSummary(props: SummaryProps): ReactElement {
  const { t } = useTranslation();
  const photonFigure = createPhotonFigure(props.target, props.position);
  return (
    <SummaryFrame {...props} overline={t('guide.found')} testID="guide-found">
      {photonFigure ? (
        <View style={styles.lines}>
          <FigureValue
            figure={photonFigure}
            variant="heading"
            color="accentHighlight"
            showsProvenanceWord
            testID="guide-photons"
          />
          <AppText variant="prose">{t('guide.photons')}</AppText>
        </View>
      ) : (
        <LeadFact {...props} />
      )}
      <DetailsButton targetId={props.target.id} variant="secondary" />
    </SummaryFrame>
  );
}

interface OnScreenSummaryProps extends SummaryProps {
  /** Absent if the target cannot, or must not, be looked at in the real sky. */
  onSighted?: () => void;
}

/** For a target that the view is centred on, while the phone may point anywhere. */
export function OnScreenSummary({ onSighted, ...props }: OnScreenSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { target, position } = props;
  return (
    <SummaryFrame {...props} overline={t('guide.onScreen')} testID="guide-on-screen">
      {onSighted ? (
        <View style={styles.lines}>
          <AppText variant="prose">{t('guide.findInRealSky')}</AppText>
          <WhereToLook target={target} position={position} variant="label" />
        </View>
      ) : (
        <LeadFact {...props} />
      )}
      <View style={styles.buttons}>
        {onSighted && (
          <View style={styles.fill}>
            <Button label={t('guide.sighted')} onPress={onSighted} testID="guide-sighted" />
          </View>
        )}
        <View style={styles.fill}>
          <DetailsButton targetId={target.id} variant="secondary" />
        </View>
      </View>
    </SummaryFrame>
  );
}

function LeadFact({ target, timeMs }: SummaryProps): ReactElement {
  const [fact] = getObjectFacts(target, timeMs);
  return <AppText variant="prose">{fact.text[useLanguage()]}</AppText>;
}

interface SummaryFrameProps extends SummaryProps {
  overline: string;
  testID: string;
  children: ReactNode;
}

function SummaryFrame({
  target,
  timeMs,
  site,
  overline,
  testID,
  children,
}: SummaryFrameProps): ReactElement {
  const language = useLanguage();
  return (
    <View style={styles.summary} testID={testID}>
      <View style={styles.header}>
        <ObjectPicture objectId={target.id} size={48} timeMs={timeMs} observer={site} />
        <View style={styles.fill}>
          <AppText variant="overline">{overline}</AppText>
          <AppText variant="subheading">{target.name[language]}</AppText>
        </View>
        <StopButton />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.xs + 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { alignItems: 'flex-start' },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
