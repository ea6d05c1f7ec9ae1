import type { ReactElement } from 'react';

import type { Figure } from '../../catalog/figure';
import { FigureValue } from '../../components/FigureValue';
import { Row } from '../../components/Row';

interface FigureRowProps {
  title: string;
  detail?: string;
  figure: Figure;
  testID?: string;
}

export function FigureRow({ figure, ...rowProps }: FigureRowProps): ReactElement {
  return <Row {...rowProps} trailing={<FigureValue figure={figure} />} />;
}
