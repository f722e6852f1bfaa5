// The pet is drawn in a 200 by 200 view box, and rests on the point (100, 170).
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { CoinShape } from '../coins/CoinAmount.js';
import { getLineProps, PET_COLORS } from './palette.js';
import { PetFace } from './PetFace.js';

const SHELL = { ...getLineProps(PET_COLORS.shellOutline, 3), fill: PET_COLORS.shell };
const FEATHERS = { ...getLineProps(PET_COLORS.featherOutline, 3), fill: PET_COLORS.feather };
const EGG_SCALES = { plain: 0.8, spotted: 0.9, cracked: 1 };
const SPOT_COLORS = { blue: '#CFE0FF', yellow: '#FFE29A', pink: '#FFD6DF' };

function Egg({ form, expression }) {
  return (
    <G transform={`translate(100 146) scale(${EGG_SCALES[form]}) translate(-100 -146)`}>
      <Path d="M100 26C69 26 46 78 46 116c0 32 23 54 54 54s54-22 54-54c0-38-23-90-54-90z" {...SHELL} />
      <Path d="M140 66c16 50-2 92-62 98 40 14 74-10 74-48 0-16-4-34-12-50z" fill={PET_COLORS.shellShade} />
      {form !== 'plain' && (
        <>
          <Circle cx={120} cy={62} r={9} fill={SPOT_COLORS.blue} />
          <Circle cx={90} cy={48} r={6} fill={SPOT_COLORS.yellow} />
          <Circle cx={135} cy={87} r={4.5} fill={SPOT_COLORS.pink} />
        </>
      )}
      {form === 'cracked' && <Path d="M54 78l15 9 10-13 13 13 9-8M79 74l-2-8" {...getLineProps('#C99A3F', 3)} />}
      <PetFace expression={expression} y={114} />
    </G>
  );
}

export function ShellCap({ transform }) {
  return (
    <G transform={transform}>
      <Path d="M54 76C62 48 79 26 100 26s38 22 46 50l-15 9-15-11-16 12-16-12-15 11z" {...SHELL} />
      <Circle cx={118} cy={57} r={8} fill={SPOT_COLORS.blue} />
      <Circle cx={90} cy={48} r={6} fill={SPOT_COLORS.yellow} />
    </G>
  );
}

function PeekingEgg({ expression }) {
  return (
    <>
      <Ellipse cx={100} cy={108} rx={48} ry={50} {...FEATHERS} />
      <PetFace expression={expression} y={102} hasBeak />
      <Path d="M46 114l18 16 17-9 19 13 19-13 17 9 18-16c0 34-23 56-54 56s-54-22-54-56z" {...SHELL} />
      <Circle cx={126} cy={141} r={4.5} fill={SPOT_COLORS.pink} />
      <ShellCap transform="translate(0 -4) rotate(-7 100 80)" />
    </>
  );
}

function Scarf({ hasPendant }) {
  return (
    <>
      <Path d="M124 130l6 21 15-6-9-19z" {...getLineProps(PET_COLORS.redShade, 3)} fill={PET_COLORS.redShade} />
      <Path d="M47 114q53 22 106 0l1 10q-54 22-108 0z" {...getLineProps(PET_COLORS.red, 3)} fill={PET_COLORS.red} />
      {hasPendant && (
        <G transform="translate(87 126) scale(1.1)">
          <CoinShape />
        </G>
      )}
    </>
  );
}

function Headwear({ form }) {
  if (form === 'hatchling') return <ShellCap transform="translate(52 -2) rotate(12) scale(0.66 0.58)" />;
  if (form !== 'crown') return null;
  return (
    <G transform="rotate(8 100 100)">
      <Path d="M79 55l-5-27 15 11 11-18 11 18 15-11-5 27q-21 5-42 0z" {...getLineProps('#C98500', 3)} fill="#FFB81F" />
      <Circle cx={100} cy={46} r={4.5} fill={PET_COLORS.red} />
    </G>
  );
}

function Chick({ form, expression }) {
  const wingAngle = ['happy', 'delighted'].includes(expression) ? 125 : 25;
  return (
    <>
      {['scarf', 'pendant'].includes(form) && (
        <Path d="M96 54C80 44 88 32 98 44c0-20 20-16 8 2 14-6 16 6 0 9z" {...FEATHERS} />
      )}
      <Ellipse
        cx={43}
        cy={120}
        rx={10}
        ry={19}
        transform={`rotate(${wingAngle} 43 120)`}
        {...FEATHERS}
        fill={PET_COLORS.featherShade}
      />
      <Ellipse
        cx={157}
        cy={120}
        rx={10}
        ry={19}
        transform={`rotate(${-wingAngle} 157 120)`}
        {...FEATHERS}
        fill={PET_COLORS.featherShade}
      />
      <Path d="M100 50c-34 0-55 30-55 66 0 34 23 54 55 54s55-20 55-54c0-36-21-66-55-66z" {...FEATHERS} />
      <Ellipse cx={100} cy={146} rx={32} ry={22} fill={PET_COLORS.belly} />
      <PetFace expression={expression} y={96} hasBeak />
      {form !== 'hatchling' && <Scarf hasPendant={form !== 'scarf'} />}
      <Headwear form={form} />
    </>
  );
}

/** `form` is the ID of one of `PET_FORMS`. */
export function PetBody({ form, expression }) {
  if (form in EGG_SCALES) return <Egg form={form} expression={expression} />;
  return form === 'peeking' ? <PeekingEgg expression={expression} /> : <Chick form={form} expression={expression} />;
}
