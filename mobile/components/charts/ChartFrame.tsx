import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { chartColors, colors, fonts, radius, sizes } from '@/constants/tokens';
import { directionOf, useCurrentLanguage } from '@/i18n';
import { Column, Inline, Text } from '../ui';
import { axisTicks, shortNumber } from './scale';

export interface Series {
  name: string;
  /** One for each label; null leaves a point out. They become floats only to be drawn. */
  values: readonly (string | number | null)[];
  color?: string;
  dashed?: boolean;
}

export interface ChartProps {
  /** What the chart shows, for screen readers. */
  label: string;
  labels: readonly string[];
  series: readonly Series[];
  /** A value that the axis reaches at least, such as the top of a rating scale. */
  max?: number;
  height?: number;
}

interface Plot {
  series: (Series & { color: string; points: { x: number; y: number }[] })[];
  /** The width that each label has. */
  step: number;
  zeroY: number;
}

const AXIS_WIDTH = 36;
const MARGIN = 8;
const LABEL_WIDTH = 56;

/** The axes and legend around a plot, which runs in the direction of the language. */
export function ChartFrame({
  label,
  labels,
  max = 0,
  height = sizes.chart,
  children,
  ...props
}: ChartProps & { children: (plot: Plot) => ReactNode }) {
  const language = useCurrentLanguage();
  const [width, setWidth] = useState(0);
  const { ticks, low, high } = axisTicks([
    max,
    ...props.series.flatMap(({ values }) => values.map(Number)),
  ]);
  const step = (width - AXIS_WIDTH) / Math.max(1, labels.length);
  const labelEvery = Math.ceil(LABEL_WIDTH / step / 1.25);

  const fromStart = (index: number) => AXIS_WIDTH + step * (index + 0.5);
  const xOf = (distance: number) => (directionOf(language) === 'rtl' ? width - distance : distance);
  const yOf = (value: number) => MARGIN + ((high - value) / (high - low)) * (height - 2 * MARGIN);
  const series = props.series.map((one, place) => ({
    ...one,
    color: one.color ?? chartColors[place % chartColors.length] ?? colors.brand,
    points: one.values.flatMap((value, index) =>
      value === null ? [] : { x: xOf(fromStart(index)), y: yOf(Number(value)) },
    ),
  }));

  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={{ height: height + 18 }}>
        {width > AXIS_WIDTH && (
          <>
            <Svg width={width} height={height}>
              {ticks.map((tick) => (
                <G key={tick}>
                  <Line
                    x1={xOf(AXIS_WIDTH)}
                    x2={xOf(width)}
                    y1={yOf(tick)}
                    y2={yOf(tick)}
                    stroke={tick === 0 ? colors.inputBorder : colors.border}
                  />
                  <SvgText
                    x={xOf(AXIS_WIDTH / 2 - 2)}
                    y={yOf(tick) + 4}
                    textAnchor="middle"
                    fontSize={11}
                    fontFamily={fonts[language].regular}
                    fill={colors.muted}
                  >
                    {`\u200e${shortNumber(tick)}`}
                  </SvgText>
                </G>
              ))}
              {children({ series, step, zeroY: yOf(0) })}
            </Svg>
            {labels.map(
              (text, index) =>
                index % labelEvery === 0 && (
                  <View
                    key={index}
                    style={[styles.label, { start: fromStart(index) - LABEL_WIDTH / 2 }]}
                  >
                    <Text
                      variant="caption"
                      maxFontSizeMultiplier={1}
                      tone="muted"
                      align="center"
                      numberOfLines={1}
                      allowFontScaling={false}
                    >
                      {text}
                    </Text>
                  </View>
                ),
            )}
          </>
        )}
      </View>
      {series.length > 1 && (
        <Inline wrap gap="md">
          {series.map(({ name, color }) => (
            <Inline key={name} gap="xs">
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="caption" tone="muted">
                {name}
              </Text>
            </Inline>
          ))}
        </Inline>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
  swatch: { width: 10, height: 10, borderRadius: radius.round },
});
