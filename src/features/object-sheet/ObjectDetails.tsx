import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getNameInSentence } from '../../astronomy/figures/sentenceName';
import { Card } from '../../components/Card';
import { FigureGrid } from '../../components/FigureGrid';
import { Row, RowGroup } from '../../components/Row';
import { alignOnObject } from '../../state/skyStore';
import { spacing } from '../../theme';
import { LiveObjectDetails } from '../live';

import { EyeSafetyWarning, isUnsafeToLookAt, LightCard } from './LightCard';
import { ObjectFact } from './ObjectFact';
import { createObjectCells } from './objectCells';
import type { ObjectView } from './objectView';
import { createPositionCells } from './positionCells';

/** The middle column fits "1.44 billion km" on the narrowest phone. */
const COLUMN_WEIGHTS = [0.92, 1.8, 0.98];
/** In larger text a distance wraps anyway, and the times beside it need the room. */
const LARGE_TEXT_COLUMN_WEIGHTS = [1, 1.4, 1];

/** A fainter object is too easily mistaken for a neighbour. */
const MAX_ALIGNMENT_MAGNITUDE = 3;

function isAlignmentTarget({ target, position: { isUp, magnitude }, isNow }: ObjectView): boolean {
  const isCompact = target.kind === 'star' || target.kind === 'planet' || target.kind === 'moon';
  return isNow && isUp && isCompact && magnitude !== null && magnitude <= MAX_ALIGNMENT_MAGNITUDE;
}

/** The scrolling part of the sheet. */
export function ObjectDetails({ view }: { view: ObjectView }): ReactElement {
  const { target, language, t } = view;
  const columnWeights =
    useWindowDimensions().fontScale > 1 ? LARGE_TEXT_COLUMN_WEIGHTS : COLUMN_WEIGHTS;
  const isUnsafe = isUnsafeToLookAt(view);
  const leadsWithFact = ['constellation', 'asterism', 'shower', 'invisible'].includes(target.kind);
  const objectCells = createObjectCells(view);
  const positionCells = createPositionCells(view);
  const rows =
    objectCells.length + positionCells.length <= 2
      ? [[...objectCells, ...positionCells]]
      : [objectCells, positionCells];

  return (
    <>
      {isUnsafe && <EyeSafetyWarning view={view} />}
      {leadsWithFact && <ObjectFact view={view} isLead />}
      <LightCard view={view} />
      {rows.flat().length > 0 && (
        <Card style={styles.figures}>
          <FigureGrid rows={rows} columnWeights={columnWeights} />
        </Card>
      )}
      <LiveObjectDetails objectId={target.id} />
      {!leadsWithFact && <ObjectFact view={view} />}
      {!isUnsafe && isAlignmentTarget(view) && (
        <RowGroup>
          <Row
            icon="locate-outline"
            title={t('objectSheet.align')}
            detail={t('objectSheet.alignDetail', {
              name: getNameInSentence(target, language),
            })}
            onPress={() => alignOnObject(target.id)}
            testID="object-align"
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { paddingVertical: spacing.md },
});
