// What surrounds the pet, in its 200 by 200 view box.
import { range } from 'es-toolkit';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { ItemShape } from '../shop/ItemArtwork.js';
import { getLineProps, PET_COLORS } from './palette.js';

const HEART_PATH = 'M0 9C-16-2-7-14 0-5 7-14 16-2 0 9z';
const HEART_TRANSFORMS = [
  'translate(34 66) rotate(-18) scale(1.2)',
  'translate(166 58) rotate(16)',
  'translate(150 30) scale(0.7)',
];
const CONFETTI_COLORS = ['#EF6A62', '#FFC53D', '#4C86F5', '#38B87D'];
const CONFETTI_COUNT = 16;

export function Backdrop() {
  const { tones } = useTheme();
  return (
    <>
      <Circle cx={100} cy={102} r={92} fill={tones.gold.tint} />
      <Ellipse cx={100} cy={146} rx={68} ry={14} fill={PET_COLORS.nestShade} />
    </>
  );
}

export function NestFront() {
  return (
    <>
      <Path
        d="M30 143c24 16 116 16 140 0 3 30-30 47-70 47s-73-17-70-47z"
        {...getLineProps(PET_COLORS.nest, 3)}
        fill={PET_COLORS.nest}
      />
      <Path d="M42 160q30 13 66 9M122 167q22-2 37-10M68 178q34 8 68-1" {...getLineProps(PET_COLORS.nestShade, 3)} />
      <Path d="M24 141q20 13 52 15M92 157q54 1 84-17" {...getLineProps(PET_COLORS.nestHighlight, 4)} />
    </>
  );
}

/** Sparkles for `happy`, a thought of food for `hungry`, and Zs for `asleep`. */
export function MoodSymbol({ mood }) {
  const { colors, tones } = useTheme();
  if (mood === 'happy') {
    return <Path d="M34 52l3 9 9 3-9 3-3 9-3-9-9-3 9-3zM164 52l2 6 6 2-6 2-2 6-2-6-6-2 6-2z" fill={colors.gold} />;
  }
  if (mood === 'asleep')
    return <Path d="M148 56h10l-10 12h10M164 30h15l-15 18h15" {...getLineProps(tones.blue.solid, 3.5)} />;
  if (mood !== 'hungry') return null;
  const bubbleProps = { fill: PET_COLORS.white, stroke: PET_COLORS.shellOutline, strokeWidth: 2 };
  return (
    <>
      <Circle cx={153} cy={66} r={4} {...bubbleProps} />
      <Circle cx={170} cy={36} r={24} {...bubbleProps} />
      <ItemShape artwork="millet" transform="translate(154 19) scale(0.5)" />
    </>
  );
}

export function Hearts() {
  return HEART_TRANSFORMS.map((transform) => (
    <Path key={transform} d={HEART_PATH} transform={transform} fill="#F2708F" />
  ));
}

export function Confetti() {
  return range(CONFETTI_COUNT).map((index) => (
    <Rect
      key={index}
      x={97}
      y={index % 2 === 0 ? 4 : 18}
      width={6}
      height={12}
      rx={3}
      fill={CONFETTI_COLORS[index % CONFETTI_COLORS.length]}
      transform={`rotate(${(index * 360) / CONFETTI_COUNT} 100 100)`}
    />
  ));
}
