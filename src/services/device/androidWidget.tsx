// The library draws these trees to a bitmap. It takes only its own components, and no hooks.
import { compact, takeRight } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
  type WidgetInfo,
} from 'react-native-android-widget';

import { WIDGET_PICTURES } from '../../../assets/widgets/pictures';
import type {
  NightWidgetContent,
  PictureLayer,
  WidgetChart,
  WidgetContent,
  WidgetPictureName,
} from '../widgets';

/** The names are also in config/widgetTexts.json. */
export const SKY_WIDGET_NAMES = ['Tonight', 'Moon'];
export const NIGHT_WIDGET_NAME = 'SavedNight';

// Lengths are in dp.
/** A launcher can report a smaller size, even 0, but a picture needs a positive one. */
const MIN_SIDE = 130;
const MIN_WIDE_WIDTH = 270;
const PADDING = 14;
/** Of an overline, a title and two lines of summary. */
const HEADING_HEIGHT = 76;
const DETAIL_HEIGHT = 17;
/** Of a label and a caption under a picture. */
const CAPTION_HEIGHT = 42;
/** The diameter of the circle in the picture `ring`, as a fraction of that picture's width. */
const RING_DIAMETER_FRACTION = 0.86;

// A widget is drawn outside the app, so it has no theme and no night palette.
const TEXT_STYLES = {
  overline: { fontFamily: 'Inter_600SemiBold', fontSize: 11, letterSpacing: 1.4, color: '#D9A84E' },
  title: { fontFamily: 'PlayfairDisplay_600SemiBold', fontSize: 24, color: '#F8F4EA' },
  longTitle: { fontFamily: 'PlayfairDisplay_600SemiBold', fontSize: 17, color: '#F8F4EA' },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, color: '#F8F4EA' },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, color: '#C0C6D4' },
} satisfies Record<string, TextWidgetStyle>;
/** The mean advance of a character of a title. */
const TITLE_CHARACTER_WIDTH = 12.5;
const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;
const CARD_STYLE = {
  ...FILL_PARENT,
  padding: PADDING,
  borderRadius: 22,
  backgroundGradient: { from: '#060E24', to: '#12245A', orientation: 'TOP_BOTTOM' },
} as const;

/** The room inside a widget's padding. */
interface ContentSize {
  width: number;
  height: number;
}

function computeContentSize({ width, height }: Pick<WidgetInfo, 'width' | 'height'>): ContentSize {
  return {
    width: Math.max(width, MIN_SIDE) - 2 * PADDING,
    height: Math.max(height, MIN_SIDE) - 2 * PADDING,
  };
}

/** The bitmap has a fixed size, so its text does not follow the system's text size. */
function renderText(text: string, style: TextWidgetStyle, maxLines = 1): ReactElement {
  return (
    <TextWidget
      text={text}
      style={style}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
    />
  );
}

function renderImage(name: WidgetPictureName, size: number, rotation = 0): ReactElement {
  return (
    <ImageWidget
      key={name}
      image={WIDGET_PICTURES[name]}
      imageWidth={size}
      imageHeight={size}
      style={{ width: size, height: size, rotation }}
    />
  );
}

function renderPicture(layers: PictureLayer[], size: number): ReactElement {
  return (
    <OverlapWidget>
      {layers.map(({ name, rotationDeg }) => renderImage(name, size, rotationDeg))}
    </OverlapWidget>
  );
}

function renderChart(
  { horizonRadius, starPath, linePath }: WidgetChart,
  size: number,
): ReactElement {
  const extent = horizonRadius / RING_DIAMETER_FRACTION;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}">
    <circle r="${horizonRadius}" fill="#040B20"/>
    <path d="${linePath}" fill="none" stroke="#D9A84E" stroke-opacity="0.5" stroke-width="0.5"/>
    <path d="${starPath}" fill="#FFF6D6"/>
  </svg>`;
  return (
    <OverlapWidget>
      <SvgWidget svg={svg} style={{ width: size, height: size }} />
      {renderImage('ring', size)}
    </OverlapWidget>
  );
}

function renderHeading(
  overline: string,
  { title, summary }: WidgetContent,
  width: number,
): ReactElement {
  const isTitleLong = title.length * TITLE_CHARACTER_WIDTH > width;
  return (
    <FlexWidget style={{ width }}>
      {renderText(overline, TEXT_STYLES.overline)}
      {renderText(title, isTitleLong ? TEXT_STYLES.longTitle : TEXT_STYLES.title)}
      {renderText(summary, TEXT_STYLES.caption, 2)}
    </FlexWidget>
  );
}

function renderDetail(icon: WidgetPictureName, text: string): ReactElement {
  return (
    <FlexWidget key={icon} style={{ flexDirection: 'row', alignItems: 'center', flexGap: 6 }}>
      {renderImage(icon, 14)}
      {renderText(text, TEXT_STYLES.caption)}
    </FlexWidget>
  );
}

function renderNarrowLayout(content: WidgetContent, { width, height }: ContentSize): ReactElement {
  const pictureSize = Math.min(0.55 * width, height - HEADING_HEIGHT + 8);
  return (
    <OverlapWidget style={FILL_PARENT}>
      <FlexWidget style={{ width, flexDirection: 'row', justifyContent: 'space-between' }}>
        {renderImage('logo', 22)}
        {renderPicture(content.picture, pictureSize)}
      </FlexWidget>
      <FlexWidget style={{ ...FILL_PARENT, justifyContent: 'flex-end' }}>
        {renderHeading(content.overline, content, width)}
      </FlexWidget>
    </OverlapWidget>
  );
}

function renderWideLayout(content: WidgetContent, { width, height }: ContentSize): ReactElement {
  const { wideOverline, picture, skyState, moon, meteors, chart } = content;
  const pictureSize = Math.min(height, 0.4 * width);
  const textWidth = width - pictureSize;
  // A low widget drops the first details.
  const details = takeRight(
    compact([
      moon && renderDetail('moonIcon', `${moon.name} · ${moon.percent}`),
      skyState && renderDetail('cloudIcon', skyState),
      meteors && renderDetail('meteorIcon', meteors.text),
    ]),
    Math.floor((height - HEADING_HEIGHT) / DETAIL_HEIGHT),
  );
  return (
    <FlexWidget style={{ ...FILL_PARENT, flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget style={{ width: textWidth, height, justifyContent: 'space-between' }}>
        {renderHeading(wideOverline, content, textWidth)}
        <FlexWidget style={{ flexGap: 2 }}>{details}</FlexWidget>
      </FlexWidget>
      {chart ? renderChart(chart, pictureSize) : renderPicture(picture, pictureSize)}
    </FlexWidget>
  );
}

function renderCaptionedLayout(
  picture: ReactElement,
  label: string,
  caption: string,
): ReactElement {
  return (
    <FlexWidget style={{ ...FILL_PARENT, alignItems: 'center', justifyContent: 'center' }}>
      {picture}
      {renderText(label, { ...TEXT_STYLES.label, marginTop: 8 })}
      {renderText(caption, TEXT_STYLES.caption)}
    </FlexWidget>
  );
}

function renderMoonLayout(content: WidgetContent, size: ContentSize): ReactElement {
  const { moon, skyState } = content;
  if (!moon) return renderNarrowLayout(content, size);
  const pictureSize = Math.min(0.8 * size.width, size.height - CAPTION_HEIGHT);
  const picture = renderPicture(moon.picture, pictureSize);
  return renderCaptionedLayout(picture, moon.name, skyState ?? moon.percent);
}

export function renderAndroidWidget(
  content: WidgetContent,
  { widgetName, width, height }: Pick<WidgetInfo, 'widgetName' | 'width' | 'height'>,
): ReactElement {
  const { title, summary, skyState, moon, meteors } = content;
  const isMoonWidget = widgetName === 'Moon';
  const renderTonightLayout = width >= MIN_WIDE_WIDTH ? renderWideLayout : renderNarrowLayout;
  const size = computeContentSize({ width, height });
  const spokenLines =
    isMoonWidget && moon
      ? [moon.name, moon.percent, skyState]
      : [title, summary, moon?.name, skyState, meteors?.text];

  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={spokenLines.filter(Boolean).join('. ')}
      style={CARD_STYLE}
    >
      {(isMoonWidget ? renderMoonLayout : renderTonightLayout)(content, size)}
    </FlexWidget>
  );
}

export function renderNightWidget(
  { title, caption, url, chart }: NightWidgetContent,
  widgetInfo: Pick<WidgetInfo, 'width' | 'height'>,
): ReactElement {
  const { width, height } = computeContentSize(widgetInfo);
  const pictureSize = Math.min(width, height - CAPTION_HEIGHT);
  const picture = chart ? renderChart(chart, pictureSize) : renderImage('star', pictureSize);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={`${title}. ${caption}`}
      style={CARD_STYLE}
    >
      {renderCaptionedLayout(picture, title, caption)}
    </FlexWidget>
  );
}
