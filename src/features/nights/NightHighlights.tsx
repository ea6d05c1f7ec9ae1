import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createIlluminationFigure,
  createPositionFigure,
} from '../../astronomy/figures/positionFigures';
import { AppText } from '../../components/AppText';
import { DividedColumns } from '../../components/DividedColumns';
import { FigureValue } from '../../components/FigureValue';
import { useLanguage } from '../../i18n';
import type { SavedNight } from '../../storage/schema/savedNights';
import { ObjectPicture } from '../pictures';

import type { NightSky } from './nightSky';

export function NightHighlights({
  night,
  sky,
}: {
  night: SavedNight;
  sky: NightSky;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const highlights = [
    {
      objectId: 'moon',
      name: t(`nights.phases.${sky.moon.phase}`),
      figure: createIlluminationFigure('moon', sky.moon.illuminatedFraction),
      formatPhrase: (value: string) => t('nights.night.lit', { value }),
    },
    ...[sky.planet, sky.star]
      .filter((positionedObject) => positionedObject !== undefined)
      .map(({ object, position }) => ({
        objectId: object.id,
        name: object.name[language],
        figure: createPositionFigure(object.id, position),
        formatPhrase: (value: string) => t('nights.night.high', { value }),
      })),
  ];

  return (
    <DividedColumns>
      {highlights.map(({ objectId, name, figure, formatPhrase }) => (
        <Fragment key={objectId}>
          <ObjectPicture objectId={objectId} size={48} timeMs={night.timeMs} observer={night} />
          <AppText variant="label" color="textPrimary" isCentered>
            {name}
          </AppText>
          <FigureValue
            figure={{ ...figure, pictureTimeMs: night.timeMs }}
            variant="caption"
            formatPhrase={formatPhrase}
          />
        </Fragment>
      ))}
    </DividedColumns>
  );
}
