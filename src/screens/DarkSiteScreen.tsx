import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getDarkSite } from '../catalog/darkSites';
import { DarkSiteDetail } from '../features/dark-sky';

export function DarkSiteScreen({ route }: StaticScreenProps<{ name: string }>): ReactElement {
  return <DarkSiteDetail darkSite={getDarkSite(route.params.name)} />;
}
