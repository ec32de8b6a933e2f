import type { ReactNode } from 'react';
import { Canvas, Circle, Line, RadialGradient, SweepGradient, vec } from '@shopify/react-native-skia';

export type DrawingProps = { size: number } & (
  | { kind: 'hues' }
  | { kind: 'clock'; minuteOfDay: number; ink: string; faint: string }
);

const HUES = ['#ff0000', '#ffff00', '#00ff00', '#00ffff', '#0000ff', '#ff00ff', '#ff0000'];
const HOURS = Array.from({ length: 12 }, (_, hour) => hour);

/** Hue runs clockwise from red at three o'clock; saturation runs outwards. */
function hueDisc(radius: number): ReactNode {
  const centre = vec(radius, radius);
  return (
    <>
      <Circle c={centre} r={radius}><SweepGradient c={centre} colors={HUES} /></Circle>
      <Circle c={centre} r={radius}><RadialGradient c={centre} r={radius} colors={['#ffffffff', '#ffffff00']} /></Circle>
    </>
  );
}

function clockFace(radius: number, minuteOfDay: number, ink: string, faint: string): ReactNode {
  const at = (turns: number, reach: number) => vec(radius * (1 + reach * Math.sin(turns * 2 * Math.PI)), radius * (1 - reach * Math.cos(turns * 2 * Math.PI)));
  const stroke = (turns: number, from: number, to: number, width: number, color: string): ReactNode =>
    <Line key={`${turns}:${to}`} p1={at(turns, from)} p2={at(turns, to)} color={color} strokeWidth={width} strokeCap="round" />;
  return (
    <>
      {HOURS.map(hour => stroke(hour / 12, hour % 3 === 0 ? 0.82 : 0.88, 0.96, 2.5, faint))}
      {stroke(minuteOfDay / 720, 0, 0.5, 5, ink)}
      {stroke(minuteOfDay / 60, 0, 0.76, 3.5, ink)}
    </>
  );
}

export function SkiaDrawing(props: DrawingProps): ReactNode {
  const { size } = props;
  return (
    <Canvas style={{ width: size, height: size, pointerEvents: 'none' }}>
      {props.kind === 'hues' ? hueDisc(size / 2) : clockFace(size / 2, props.minuteOfDay, props.ink, props.faint)}
    </Canvas>
  );
}
