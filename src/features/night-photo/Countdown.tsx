import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { AppText } from '../../components/AppText';

/** Long enough for the shake of the press to die down. */
const DELAY_SECONDS = 3;

interface CountdownProps {
  /** While true, the countdown waits at its start. */
  isHeld: boolean;
  onFinish: () => void;
}

export function Countdown({ isHeld, onFinish }: CountdownProps): ReactElement {
  return isHeld ? <Digit seconds={DELAY_SECONDS} /> : <RunningCountdown onFinish={onFinish} />;
}

function RunningCountdown({ onFinish }: { onFinish: () => void }): ReactElement {
  const [seconds, setSeconds] = useState(DELAY_SECONDS);
  const advance = useEffectEvent(() => (seconds > 1 ? setSeconds(seconds - 1) : onFinish()));
  useEffect(() => {
    const timer = setTimeout(() => advance(), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);
  return <Digit seconds={seconds} />;
}

function Digit({ seconds }: { seconds: number }): ReactElement {
  return (
    <AppText
      variant="figure"
      role="timer"
      aria-live="polite"
      allowFontScaling={false}
      style={{ fontSize: 104, lineHeight: 124 }}
    >
      {seconds}
    </AppText>
  );
}
