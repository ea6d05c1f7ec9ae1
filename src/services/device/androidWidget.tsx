import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { WidgetContent } from '../widgets';

const WIDE_WIDTH_DP = 250;

// A widget is drawn outside the app, so it has no theme and no night palette.
const TEXT_STYLES = {
  overline: { fontFamily: 'Inter_700Bold', fontSize: 11, letterSpacing: 1.5, color: '#D9A84E' },
  title: { fontFamily: 'PlayfairDisplay_600SemiBold', fontSize: 24, color: '#F8F4EA' },
  line: { fontFamily: 'Inter_400Regular', fontSize: 12, color: '#C0C6D4' },
} satisfies Record<string, TextWidgetStyle>;

function drawMoon({
  phase,
  illuminatedFraction,
  isSouthernView,
}: NonNullable<WidgetContent['moon']>): string {
  const isWaning = phase.startsWith('waning') || phase === 'lastQuarter';
  const terminatorRadius = Math.abs(2 * illuminatedFraction - 1) * 40;
  const litSide = `M0-40A40 40 0 0 1 0 40A${terminatorRadius} 40 0 0 ${illuminatedFraction > 0.5 ? 1 : 0} 0-40`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-48 -48 96 96">
    <circle r="46" fill="none" stroke="#D9A84E" stroke-opacity="0.6"/><circle r="40" fill="#16244C"/>
    <path d="${litSide}" fill="#FFF6D6" transform="scale(${isWaning === isSouthernView ? 1 : -1} 1)"/>
  </svg>`;
}

function renderText(text: string, style: TextWidgetStyle, maxLines = 1): ReactElement {
  return <TextWidget key={text} text={text} style={style} maxLines={maxLines} truncate="END" />;
}

/** The library draws this tree to a bitmap; it takes only its own components, and no hooks. */
export function renderAndroidWidget(content: WidgetContent, widthDp: number): ReactElement {
  const { overline, title, summary, skyState, moon, meteors } = content;
  const isWide = widthDp >= WIDE_WIDTH_DP;
  const moonLine = moon && `${moon.name} · ${moon.percent}`;
  const details = [skyState, meteors?.text, isWide ? undefined : moonLine].filter(
    (line) => line !== undefined,
  );

  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={[title, summary, moonLine, skyState, meteors?.text]
        .filter(Boolean)
        .join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        padding: 14,
        borderRadius: 22,
        backgroundGradient: { from: '#071225', to: '#152A63', orientation: 'TOP_BOTTOM' },
      }}
    >
      <FlexWidget style={{ flex: 1, flexGap: 2 }}>
        {renderText(overline, TEXT_STYLES.overline)}
        {renderText(title, TEXT_STYLES.title)}
        {renderText(summary, TEXT_STYLES.line, 2)}
        {details.map((line) => renderText(line, TEXT_STYLES.line))}
      </FlexWidget>
      {isWide && moon && (
        <FlexWidget style={{ alignItems: 'center', marginLeft: 12, flexGap: 4 }}>
          <SvgWidget svg={drawMoon(moon)} style={{ width: 76, height: 76 }} />
          {renderText(moon.name, TEXT_STYLES.line)}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
