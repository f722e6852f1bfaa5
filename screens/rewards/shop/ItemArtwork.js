// Each drawing fills a 64 by 64 view box, in colours that work on light and dark tints.
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

function Millet() {
  return (
    <>
      <Path d="M24 13q-3-3 0-7M32 11q-3-3 0-7M40 13q-3-3 0-7" stroke="#D8B98A" strokeWidth={2} {...ROUND_STROKE} />
      <Path d="M12 34c0-12 10-18 20-18s20 6 20 18z" fill="#FFD45C" />
      <Path d="M22 27l2-1M31 22h2M39 26l2 1M30 29h2" stroke="#DE9F1E" strokeWidth={2.2} {...ROUND_STROKE} />
      <Rect x={23} y={52} width={18} height={7} rx={2.5} fill="#2F62C9" />
      <Path d="M9 32h46a2 2 0 0 1 2 2c0 12-10 21-25 21S7 46 7 34a2 2 0 0 1 2-2z" fill="#4C86F5" />
      <Path d="M16 42q4-5 8 0t8 0t8 0t8 0" stroke="#FFFFFF" strokeWidth={2.2} {...ROUND_STROKE} />
    </>
  );
}

function PineappleCake() {
  return (
    <>
      <Path
        d="M32 22l-13-9 8 1 5-10 5 10 8-1z"
        fill="#3FB27A"
        stroke="#3FB27A"
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Rect x={8} y={26} width={48} height={31} rx={10} fill="#D98E2F" />
      <Rect x={8} y={20} width={48} height={30} rx={10} fill="#F7C160" />
      <Path
        d="M17 33l11 11M23 26l18 18M36 26l11 11M47 33L36 44M41 26L23 44M28 26L17 37"
        stroke="#D98E2F"
        strokeWidth={1.8}
        {...ROUND_STROKE}
      />
    </>
  );
}

function BubbleTea() {
  return (
    <>
      <Path d="M34 18l4-13" stroke="#E25C9E" strokeWidth={5} {...ROUND_STROKE} />
      <Path d="M15 19h34l-4 37a5 5 0 0 1-5 4H24a5 5 0 0 1-5-4z" fill="#D9A56E" />
      <Path d="M15 19h34l-1 9q-8 4-16 0t-16 0z" fill="#F6DFC0" />
      <Rect x={12} y={15} width={40} height={6} rx={3} fill="#FFFFFF" stroke="#D8B98A" strokeWidth={1.5} />
      <Path
        d="M25 54h.1M32 55h.1M39 54h.1M28 48h.1M36 48h.1M23 43h.1M41 42h.1"
        stroke="#4A2C1A"
        strokeWidth={5.5}
        {...ROUND_STROKE}
      />
    </>
  );
}

function Ball() {
  return (
    <G transform="rotate(24 32 32)">
      <Circle cx={32} cy={32} r={25} fill="#EF6A62" />
      <Path d="M32 7a25 25 0 0 1 0 50z" fill="#4C86F5" />
      <Ellipse cx={32} cy={32} rx={15} ry={25} fill="#FFF8EA" />
      <Ellipse cx={32} cy={32} rx={6} ry={25} fill="#FFC53D" />
    </G>
  );
}

function SpinningTop() {
  return (
    <>
      <Path d="M12 54q15 10 34 1" stroke="#D8B98A" strokeWidth={2} {...ROUND_STROKE} />
      <G transform="rotate(12 32 32)">
        <Path d="M32 7v46" stroke="#9A6230" strokeWidth={5} {...ROUND_STROKE} />
        <Path d="M9 26c0-8 11-12 23-12s23 4 23 12c0 10-14 21-23 26C23 47 9 36 9 26z" fill="#F0BE7C" />
        <Path d="M9 25q23 10 46 0 0 4-2 8-21 9-42 0-2-4-2-8z" fill="#E5534B" />
        <Path d="M16 39q16 5 32 0l-4 4q-12 3-24 0z" fill="#1FA3B1" />
      </G>
    </>
  );
}

function Lantern() {
  return (
    <>
      <Path d="M32 5c12 0 22 5 22 15 0 9-7 22-10 32H20c-3-10-10-23-10-32C10 10 20 5 32 5z" fill="#EF6A4F" />
      <Path d="M32 5c7 1 11 6 11 15 0 9-4 22-5 32H26c-1-10-5-23-5-32 0-9 4-14 11-15z" fill="#FF9A5C" />
      <Path d="M32 17l2.5 6.5L41 26l-6.5 2.5L32 35l-2.5-6.5L23 26l6.5-2.5z" fill="#FFF3C4" />
      <Ellipse cx={32} cy={52} rx={12} ry={3.5} fill="#B5402C" />
      <Path d="M32 45c6 7 5 13 0 13s-6-6 0-13z" fill="#FFD45C" />
    </>
  );
}

function ChickEmblem({ x, y }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={10} fill="#FFD04A" />
      <Path d="M-4-1h.1M4-1h.1" stroke="#3A2A1A" strokeWidth={2.6} {...ROUND_STROKE} />
      <Path d="M-2.5 1.5h5L0 5z" fill="#F0862D" />
    </G>
  );
}

function Tote() {
  return (
    <>
      <Path d="M13 22h38l3 33a4 4 0 0 1-4 4H14a4 4 0 0 1-4-4z" fill="#FBF1DC" stroke="#D8B98A" strokeWidth={1.5} />
      <Path d="M23 26V15a9 9 0 0 1 18 0v11" stroke="#4C86F5" strokeWidth={3.5} {...ROUND_STROKE} />
      <ChickEmblem x={32} y={43} />
    </>
  );
}

function Mug() {
  return (
    <>
      <Path d="M23 13q-3-3 0-7M33 13q-3-3 0-7" stroke="#D8B98A" strokeWidth={2} {...ROUND_STROKE} />
      <Path d="M45 27h3a9 9 0 0 1 0 19h-3" stroke="#2F62C9" strokeWidth={5} {...ROUND_STROKE} />
      <Path d="M12 18h32a3 3 0 0 1 3 3v27a10 10 0 0 1-10 10H19A10 10 0 0 1 9 48V21a3 3 0 0 1 3-3z" fill="#4C86F5" />
      <ChickEmblem x={28} y={38} />
    </>
  );
}

function Gift() {
  return (
    <>
      <Path d="M32 20C26 3 12 11 21 19M32 20c6-17 20-9 11-1" stroke="#FFC53D" strokeWidth={4} {...ROUND_STROKE} />
      <Rect x={12} y={28} width={40} height={30} rx={5} fill="#D3433C" />
      <Rect x={8} y={19} width={48} height={13} rx={4} fill="#EF6A62" />
      <Rect x={28} y={19} width={8} height={39} fill="#FFC53D" />
    </>
  );
}

function Spreadsheet() {
  return (
    <>
      <Rect x={8} y={7} width={42} height={48} rx={6} fill="#FFFFFF" stroke="#A9D3BD" strokeWidth={1.5} />
      <Path d="M14 7h30a6 6 0 0 1 6 6v6H8v-6a6 6 0 0 1 6-6z" fill="#2BA56D" stroke="#2BA56D" strokeWidth={1.5} />
      <Path d="M8 31h42M8 43h42M22 20v35" stroke="#A9D3BD" strokeWidth={1.5} />
      <Circle cx={48} cy={48} r={12} fill="#4C86F5" />
      <Path d="M48 42v11M43 49l5 5 5-5" stroke="#FFFFFF" strokeWidth={2.5} {...ROUND_STROKE} />
    </>
  );
}

const DRAWINGS = {
  millet: Millet,
  pineappleCake: PineappleCake,
  bubbleTea: BubbleTea,
  ball: Ball,
  spinningTop: SpinningTop,
  lantern: Lantern,
  tote: Tote,
  mug: Mug,
  gift: Gift,
  spreadsheet: Spreadsheet,
};

/** For use inside an `Svg`. A catalog that is newer than the app can name an unknown `artwork`. */
export function ItemShape({ artwork, transform }) {
  const Drawing = DRAWINGS[artwork] ?? Gift;
  return (
    <G transform={transform}>
      <Drawing />
    </G>
  );
}

export function ItemArtwork({ artwork, size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <ItemShape artwork={artwork} />
    </Svg>
  );
}
