import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DarkArea, DarkSiteCourse } from '../../astronomy/darkSky';
import { FigureValue } from '../../components/FigureValue';
import { useLanguage } from '../../i18n';
import { describeAzimuth } from '../../text/describeDirection';

import { createCourseFigure } from './darkSkyFigures';

/** "124 km to the north-west", with its mark. */
export function CourseFigure({
  destination,
}: {
  destination: DarkArea | DarkSiteCourse;
}): ReactElement {
  const { t } = useTranslation();
  const direction = describeAzimuth(destination.bearingDeg, useLanguage());
  return (
    <FigureValue
      figure={createCourseFigure(destination)}
      formatPhrase={(value) => t('darkSky.course', { value, direction })}
      showsProvenanceWord
      testID="dark-sky-course"
    />
  );
}
