import { type ReactElement, useState } from 'react';

import { useBackButton } from '../../components/useBackButton';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';

import { PeekCard } from './PeekCard';
import { PlanSheet } from './PlanSheet';
import { useTonightPlan } from './useTonightPlan';

interface TonightCardProps {
  /** Reports the height that the closed card covers above the tab bar. */
  onPeekHeightChange: (height: number) => void;
}

/** Peeks above the tab bar, and pulls up into the whole plan, which is mounted only then. */
export function TonightCard({ onPeekHeightChange }: TonightCardProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const nowMs = useCurrentTime();
  const site = useSite();
  const plan = useTonightPlan(nowMs, site);
  const close = (): void => setIsOpen(false);
  useBackButton(useIsScreenVisible() && isOpen, close);

  return isOpen ? (
    <PlanSheet plan={plan} nowMs={nowMs} site={site} onClose={close} />
  ) : (
    <PeekCard
      plan={plan}
      nowMs={nowMs}
      site={site}
      onOpen={() => setIsOpen(true)}
      onHeightChange={onPeekHeightChange}
    />
  );
}
