import { type CSSProperties, type ReactElement, useState } from 'react';

import { defaultPalette } from '../src/theme/palettes';

import { ControlPanel } from './ControlPanel';

/** Shows this same page at phone size, where it renders the app alone, beside the controls. */
export function PhoneFrame(): ReactElement {
  const [phoneWindow, setPhoneWindow] = useState<Window | null>(null);
  return (
    <main style={pageStyle}>
      <iframe
        title="Starthread"
        src={window.location.href}
        onLoad={(event) => setPhoneWindow(event.currentTarget.contentWindow)}
        style={phoneStyle}
      />
      {phoneWindow && <ControlPanel store={phoneWindow.previewState} />}
    </main>
  );
}

const pageStyle: CSSProperties = {
  flex: 1,
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 48,
  background: defaultPalette.surface,
  color: defaultPalette.textBody,
  colorScheme: 'dark',
  accentColor: defaultPalette.accent,
  font: '14px system-ui, sans-serif',
};

const phoneStyle: CSSProperties = {
  width: 390,
  height: 'min(844px, 100vh - 64px)',
  border: '12px solid black',
  borderRadius: 36,
  outline: `1px solid ${defaultPalette.borderAccent}`,
};
