import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { getLineProps, PET_COLORS } from './palette.js';

const { ink, blush, beak, red, redShade, white } = PET_COLORS;
const INK_LINE = getLineProps(ink, 3);
const CLOSED_EYE_PATHS = {
  delighted: 'M-25 2q6-10 12 0M13 2q6-10 12 0',
  asleep: 'M-25 0q6 7 12 0M13 0q6 7 12 0',
};
const CLOSED_MOUTH_PATHS = { content: 'M-6 9q6 7 12 0', hungry: 'M-6 14q6-6 12 0', asleep: 'M-2 12q2 2 4 0' };

function Eyes({ expression }) {
  if (CLOSED_EYE_PATHS[expression]) return <Path d={CLOSED_EYE_PATHS[expression]} {...INK_LINE} />;
  return [-19, 19].map((x) => (
    <G key={x}>
      <Ellipse cx={x} rx={5} ry={5.8} fill={ink} />
      <Circle cx={x + 1.6} cy={-2.2} r={1.8} fill={white} />
    </G>
  ));
}

function Mouth({ expression }) {
  if (CLOSED_MOUTH_PATHS[expression]) return <Path d={CLOSED_MOUTH_PATHS[expression]} {...INK_LINE} />;
  return <Path d="M-7 8h14c0 12-14 12-14 0z" {...getLineProps(ink, 2.5)} fill={red} />;
}

function Beak({ expression }) {
  const beakProps = { ...getLineProps(beak, 3), fill: beak };
  if (CLOSED_MOUTH_PATHS[expression]) return <Path d="M-7 7l7-4 7 4-7 6z" {...beakProps} />;
  return (
    <>
      <Path d="M-6 7q6 19 12 0z" {...beakProps} fill={redShade} />
      <Path d="M-8 6l8-4 8 4-8 2z" {...beakProps} />
    </>
  );
}

/** `expression` is a mood or `delighted`. `y` is the height of the eyes in the pet's view box. */
export function PetFace({ expression, y, hasBeak }) {
  return (
    <G transform={`translate(100 ${y})`}>
      <Ellipse cx={-32} cy={11} rx={7.5} ry={4.8} fill={blush} />
      <Ellipse cx={32} cy={11} rx={7.5} ry={4.8} fill={blush} />
      <Eyes expression={expression} />
      {expression === 'hungry' && <Path d="M-26-9l10-4M26-9l-10-4" {...getLineProps(ink, 2.4)} />}
      {hasBeak ? <Beak expression={expression} /> : <Mouth expression={expression} />}
    </G>
  );
}
