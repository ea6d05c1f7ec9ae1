import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useSkyStore } from '../../state/skyStore';

interface DetailsButtonProps {
  targetId: string;
  variant: 'secondary' | 'text';
}

/** Ends the guidance and opens the target's sheet. */
export function DetailsButton({ targetId, variant }: DetailsButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant={variant}
      label={t('guide.details')}
      onPress={() => useSkyStore.setState({ guideTargetId: null, selectedObjectId: targetId })}
      testID="guide-details"
    />
  );
}
