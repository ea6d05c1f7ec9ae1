// The `widget` directive stores a function as text, which the widget extension runs alone. A layout
// can therefore use no outer variable except the views and modifiers. Its props are empty until the
// app has been opened.
import {
  AccessoryWidgetBackground,
  Circle,
  Gauge,
  HStack,
  Image,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  rotationEffect,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type {
  NightWidgetContent,
  PictureLayer,
  WidgetContent,
  WidgetPictureName,
} from '../widgets';

interface LayoutProps extends Partial<WidgetContent> {
  showsMoonOnly?: boolean;
  /** Ends with a slash. */
  pictureDirectoryUri?: string;
}

/** The Tonight widget in each of its families, and the Moon widget. */
export function SkyLayout(props: LayoutProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { overline = '', wideOverline = '', title = 'Starthread', summary = '' } = props;
  const { picture = [], skyState, moon, meteors, pictureDirectoryUri = '' } = props;
  const fillWidget = frame({ maxWidth: Infinity, maxHeight: Infinity });

  function renderImage(name: WidgetPictureName, size: number, rotationDeg = 0): ReactElement {
    return (
      <Image
        key={name}
        uiImage={`${pictureDirectoryUri}${name}.png`}
        modifiers={[
          resizable(),
          // A tinted Home Screen would otherwise draw each picture as a plain white shape.
          widgetAccentedRenderingMode('fullColor'),
          frame({ width: size, height: size }),
          rotationEffect(rotationDeg),
        ]}
      />
    );
  }

  function renderPicture(layers: PictureLayer[], size: number): ReactElement {
    return (
      <ZStack>{layers.map(({ name, rotationDeg }) => renderImage(name, size, rotationDeg))}</ZStack>
    );
  }

  function renderText(
    text: string,
    typeface: Parameters<typeof font>[0],
    color: string,
    lineCount = 1,
  ): ReactElement {
    const modifiers = [
      font(typeface),
      foregroundStyle(color),
      lineLimit(lineCount),
      minimumScaleFactor(0.7),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderCaption(text: string, lineCount = 1): ReactElement {
    return renderText(text, { size: 12 }, '#C0C6D4', lineCount);
  }

  function renderDetail(icon: WidgetPictureName, text: string): ReactElement {
    return (
      <HStack spacing={6}>
        {renderImage(icon, 14)}
        {renderCaption(text)}
      </HStack>
    );
  }

  function renderHeading(overlineText: string): ReactElement {
    const overlineModifiers = [
      font({ size: 11, weight: 'semibold' }),
      kerning(1.4),
      foregroundStyle('#D9A84E'),
      lineLimit(1),
    ];
    return (
      <VStack alignment="leading" spacing={0}>
        <Text modifiers={overlineModifiers}>{overlineText}</Text>
        {renderText(title, { size: 24, weight: 'semibold', design: 'serif' }, '#F8F4EA')}
        {renderCaption(summary, 2)}
      </VStack>
    );
  }

  function renderOnHomeScreen(content: ReactElement): ReactElement {
    const gradient = {
      type: 'linearGradient' as const,
      colors: ['#060E24', '#12245A'],
      startPoint: { x: 0.5, y: 0 },
      endPoint: { x: 0.5, y: 1 },
    };
    // iOS 16 has neither content margins nor a container background, and its widgets are white.
    const modifiers = environment.widgetContentMargins
      ? [fillWidget, containerBackground(gradient, 'widget')]
      : [padding({ all: 16 }), fillWidget, background(gradient)];
    return <ZStack modifiers={modifiers}>{content}</ZStack>;
  }

  const lockScreenModifiers = [containerBackground('clear', 'widget')];
  switch (environment.widgetFamily) {
    case 'accessoryInline':
      return <Text modifiers={lockScreenModifiers}>{`${title} · ${summary}`}</Text>;

    case 'accessoryCircular':
      return (
        <ZStack modifiers={lockScreenModifiers}>
          <AccessoryWidgetBackground />
          <VStack spacing={1}>
            {moon ? renderPicture(moon.picture, 30) : renderImage('logo', 30)}
            {moon && renderText(moon.percent, { size: 12, weight: 'semibold' }, 'white')}
          </VStack>
        </ZStack>
      );

    case 'accessoryRectangular':
      return (
        <VStack alignment="leading" spacing={1} modifiers={lockScreenModifiers}>
          <HStack spacing={5}>
            {renderImage('logo', 17)}
            {renderText(title, { size: 15, weight: 'semibold' }, 'white')}
            <Spacer minLength={0} />
          </HStack>
          {renderText(summary, { size: 14 }, 'white', 2)}
        </VStack>
      );

    case 'systemMedium':
      return renderOnHomeScreen(
        <HStack spacing={0}>
          <VStack alignment="leading" spacing={3}>
            {renderHeading(wideOverline)}
            <Spacer minLength={0} />
            {skyState && renderDetail('cloudIcon', skyState)}
            {meteors && renderDetail('meteorIcon', meteors.text)}
          </VStack>
          <Spacer minLength={8} />
          <VStack spacing={2}>
            <ZStack>
              {renderImage('ring', 104)}
              {renderPicture(moon ? moon.picture : picture, 80)}
            </ZStack>
            {moon && renderCaption(moon.name)}
          </VStack>
        </HStack>,
      );

    default:
      if (props.showsMoonOnly && moon) {
        return renderOnHomeScreen(
          <VStack spacing={0}>
            {renderPicture(moon.picture, 80)}
            <Spacer minLength={0} />
            {renderText(moon.name, { size: 15, weight: 'semibold' }, '#F8F4EA')}
            {renderCaption(skyState ?? moon.percent)}
          </VStack>,
        );
      }
      return renderOnHomeScreen(
        <ZStack alignment="topTrailing">
          {renderPicture(picture, 56)}
          <HStack spacing={0}>
            <VStack alignment="leading" spacing={0}>
              {renderImage('logo', 22)}
              <Spacer minLength={0} />
              {renderHeading(overline)}
            </VStack>
            <Spacer minLength={0} />
          </HStack>
        </ZStack>,
      );
  }
}

export function MeteorsLayout({ meteors }: LayoutProps): ReactElement {
  'widget';
  return (
    <ZStack modifiers={[containerBackground('clear', 'widget')]}>
      <Gauge value={meteors ? meteors.chance : 0} modifiers={[gaugeStyle('circularCapacity')]} />
      <VStack spacing={0}>
        <Image systemName="sparkles" size={12} />
        <Text modifiers={[font({ size: 13, weight: 'semibold' })]}>
          {meteors ? meteors.percent : '–'}
        </Text>
      </VStack>
    </ZStack>
  );
}

interface NightLayoutProps extends Partial<Omit<NightWidgetContent, 'chart'>> {
  chartUri?: string;
}

export function NightLayout(props: NightLayoutProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { title = 'Starthread', caption = '', url = 'starthread://', chartUri } = props;
  const chartFrame = frame({ width: 82, height: 82 });
  const singleLine = [lineLimit(1), minimumScaleFactor(0.7)];
  const fillWidget = frame({ maxWidth: Infinity, maxHeight: Infinity });
  // The background is that of SkyLayout, with which this function can share no code.
  const gradient = {
    type: 'linearGradient' as const,
    colors: ['#060E24', '#12245A'],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  };
  const modifiers = environment.widgetContentMargins
    ? [fillWidget, containerBackground(gradient, 'widget')]
    : [padding({ all: 16 }), fillWidget, background(gradient)];

  return (
    <VStack spacing={0} modifiers={[...modifiers, widgetURL(url)]}>
      {chartUri ? (
        <ZStack>
          <Circle modifiers={[foregroundStyle('#D9A84E'), frame({ width: 84, height: 84 })]} />
          <Image
            uiImage={chartUri}
            modifiers={[
              resizable(),
              widgetAccentedRenderingMode('fullColor'),
              chartFrame,
              clipShape('circle'),
            ]}
          />
        </ZStack>
      ) : (
        <Image systemName="sparkles" size={40} color="#D9A84E" modifiers={[chartFrame]} />
      )}
      <Spacer minLength={0} />
      <Text
        modifiers={[
          font({ size: 15, weight: 'semibold' }),
          foregroundStyle('#F8F4EA'),
          ...singleLine,
        ]}
      >
        {title}
      </Text>
      <Text modifiers={[font({ size: 12 }), foregroundStyle('#C0C6D4'), ...singleLine]}>
        {caption}
      </Text>
    </VStack>
  );
}
