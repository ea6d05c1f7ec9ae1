import {
  AccessoryWidgetBackground,
  Gauge,
  HStack,
  Image,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  gaugeStyle,
  kerning,
  lineLimit,
  minimumScaleFactor,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from '../widgets';

/**
 * The `widget` directive stores this function as text, which the widget extension runs alone: it
 * can use no outer variable. Its props are empty until the app has been opened.
 */
function TonightLayout(
  props: Partial<WidgetContent>,
  { widgetFamily }: WidgetEnvironment,
): ReactElement {
  'widget';
  const { overline = '', title = 'Starthread', summary = '', skyState, moon, meteors } = props;
  const moonSymbols = {
    new: 'moonphase.new.moon',
    waxingCrescent: 'moonphase.waxing.crescent',
    firstQuarter: 'moonphase.first.quarter',
    waxingGibbous: 'moonphase.waxing.gibbous',
    full: 'moonphase.full.moon',
    waningGibbous: 'moonphase.waning.gibbous',
    lastQuarter: 'moonphase.last.quarter',
    waningCrescent: 'moonphase.waning.crescent',
  } as const;
  const mirroredPhases = {
    new: 'new',
    waxingCrescent: 'waningCrescent',
    firstQuarter: 'lastQuarter',
    waxingGibbous: 'waningGibbous',
    full: 'full',
    waningGibbous: 'waxingGibbous',
    lastQuarter: 'firstQuarter',
    waningCrescent: 'waxingCrescent',
  } as const;
  const symbol = moon
    ? moonSymbols[moon.isSouthernView ? mirroredPhases[moon.phase] : moon.phase]
    : 'sparkles';
  const lockScreen = [containerBackground('clear', 'widget')];

  if (widgetFamily === 'accessoryInline')
    return <Text modifiers={lockScreen}>{`${title} · ${summary}`}</Text>;
  if (widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={lockScreen}>
        <AccessoryWidgetBackground />
        <VStack spacing={1}>
          <Image systemName={symbol} size={24} />
          <Text modifiers={[font({ size: 12, weight: 'semibold' })]}>
            {moon ? moon.percent : ''}
          </Text>
        </VStack>
      </ZStack>
    );
  }
  if (widgetFamily === 'accessoryRectangular') {
    return (
      <VStack alignment="leading" modifiers={lockScreen}>
        <Text modifiers={[font({ size: 15, weight: 'semibold' }), lineLimit(1)]}>{title}</Text>
        <Text modifiers={[font({ size: 13 }), lineLimit(2), minimumScaleFactor(0.85)]}>
          {summary}
        </Text>
      </VStack>
    );
  }

  const isMedium = widgetFamily === 'systemMedium';
  const line = [
    font({ size: 12 }),
    foregroundStyle('#C0C6D4'),
    lineLimit(2),
    minimumScaleFactor(0.9),
  ];
  const night = containerBackground(
    {
      type: 'linearGradient',
      colors: ['#071225', '#152A63'],
      startPoint: { x: 0.5, y: 0 },
      endPoint: { x: 0.5, y: 1 },
    },
    'widget',
  );
  return (
    <HStack modifiers={[night]}>
      <VStack alignment="leading" spacing={3}>
        <Text
          modifiers={[
            font({ size: 11, weight: 'bold' }),
            kerning(1.2),
            foregroundStyle('#D9A84E'),
            lineLimit(1),
          ]}
        >
          {overline}
        </Text>
        <Text
          modifiers={[
            font({ size: 24, weight: 'semibold', design: 'serif' }),
            foregroundStyle('#F8F4EA'),
            lineLimit(1),
            minimumScaleFactor(0.6),
          ]}
        >
          {title}
        </Text>
        <Text modifiers={line}>{summary}</Text>
        <Spacer />
        <Text modifiers={line}>{skyState ?? ''}</Text>
        <Text modifiers={line}>{isMedium && meteors ? meteors.text : ''}</Text>
      </VStack>
      <Spacer />
      {isMedium ? (
        <VStack spacing={6}>
          <Image systemName={symbol} size={72} color="#FFF6D6" />
          <Text modifiers={line}>{moon ? moon.name : ''}</Text>
        </VStack>
      ) : null}
    </HStack>
  );
}

function MeteorsLayout({ meteors }: Partial<WidgetContent>): ReactElement {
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

/** The names are also in config/widgetPlugins.json. */
export const iosWidgets = [
  createWidget('Tonight', TonightLayout),
  createWidget('Meteors', MeteorsLayout),
];
