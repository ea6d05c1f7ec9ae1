import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroundCourse } from '../../astronomy/geodesy';
import { FigureValue } from '../../components/FigureValue';
import { useLanguage } from '../../i18n';
import { describeAzimuth } from '../../text/describeDirection';

import { createCourseFigure } from './darkSkyFigures';

interface CourseFigureProps {
  course: GroundCourse;
  destination: 'area' | 'site';
}

/** "124 km to the north-west", with its mark. */
export function CourseFigure({ course, destination }: CourseFigureProps): ReactElement {
  const { t } = useTranslation();
  const direction = describeAzimuth(course.bearingDeg, useLanguage());
  return (
    <FigureValue
      figure={createCourseFigure(course, destination)}
      formatPhrase={(value) => t('darkSky.course', { value, direction })}
      showsProvenanceWord
      testID="dark-sky-course"
    />
  );
}
