import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { FIXED_COLORS } from '../constants/colors.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Icon } from './Icon.js';

const SIZE = 164;
const PAPER = { fill: FIXED_COLORS.white, stroke: '#C5D0E6', strokeWidth: 2, strokeLinejoin: 'round' };
const INK_COLOR = '#363E4D';
const FAINT_INK_COLOR = '#D6DAE2';

function Receipt({ accent }) {
  return (
    <G transform="rotate(-6 82 82)">
      <Path d="M52 14h58a8 8 0 0 1 8 8v120l-9-8-9 8-10-8-9 8-9-8-10 8-9-8-9 8V22a8 8 0 0 1 8-8z" {...PAPER} />
      <Rect x={59} y={31} width={44} height={7} rx={3.5} fill={accent} />
      <Path d="M59 51h44M59 64h28" stroke={FAINT_INK_COLOR} strokeWidth={5} strokeLinecap="round" />
      <Rect x={57} y={87} width={18} height={18} rx={4} fill="none" stroke={INK_COLOR} strokeWidth={4} />
      <Rect x={86} y={87} width={18} height={18} rx={4} fill="none" stroke={INK_COLOR} strokeWidth={4} />
    </G>
  );
}

function BarcodeCard({ accent }) {
  return (
    <>
      <Rect x={28} y={34} width={112} height={74} rx={12} fill={accent} transform="rotate(8 82 82)" />
      <G transform="rotate(-6 82 82)">
        <Rect x={20} y={46} width={118} height={78} rx={12} {...PAPER} />
        <Path d="M37 62v34M56 62v34M82 62v34M91 62v34M114 62v34" stroke={INK_COLOR} strokeWidth={5} />
        <Path
          d="M45 62v34M64 62v34M69 62v34M75 62v34M100 62v34M106 62v34M122 62v34"
          stroke={INK_COLOR}
          strokeWidth={2}
        />
        <Path d="M58 109h42" stroke={FAINT_INK_COLOR} strokeWidth={5} strokeLinecap="round" />
      </G>
    </>
  );
}

function Chart({ accent }) {
  return (
    <G transform="rotate(-6 82 82)">
      <Rect x={30} y={28} width={102} height={106} rx={12} {...PAPER} />
      <Path d="M47 46h30" stroke={INK_COLOR} strokeWidth={6} strokeLinecap="round" />
      <Rect x={44} y={88} width={19} height={32} rx={5} fill={FAINT_INK_COLOR} />
      <Rect x={71} y={62} width={19} height={58} rx={5} fill={accent} />
      <Rect x={98} y={76} width={19} height={44} rx={5} fill={FAINT_INK_COLOR} />
    </G>
  );
}

function Gift({ accent }) {
  return (
    <G transform="rotate(-6 82 82)">
      <Path
        d="M82 52C70 22 46 34 60 50zM82 52c12-30 36-18 22-2z"
        fill="none"
        stroke={accent}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Rect x={40} y={70} width={84} height={64} rx={10} {...PAPER} />
      <Rect x={33} y={52} width={98} height={26} rx={8} {...PAPER} />
      <Rect x={74} y={51} width={16} height={84} fill={accent} />
    </G>
  );
}

const SUBJECTS = { receipt: Receipt, card: BarcodeCard, chart: Chart, gift: Gift };

/** Draws a `receipt`, `card`, `chart` or `gift` with a coin, or with `icon` on a badge of `tone`. */
export function Illustration({ subject = 'receipt', icon, tone = 'accent' }) {
  const { colors, tones } = useTheme();
  const Subject = SUBJECTS[subject];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={SIZE} height={SIZE}>
        <Circle cx={82} cy={84} r={76} fill={colors.accentTint} />
        <Subject accent={colors.accent} />
        {!icon && (
          <>
            <Path d="M20 24l3 8 8 3-8 3-3 8-3-8-8-3 8-3z" fill={colors.gold} />
            <Circle cx={127} cy={120} r={21} fill={colors.gold} stroke="#D99A00" strokeWidth={3} />
            <Rect x={120} y={113} width={14} height={14} rx={3} fill="none" stroke="#A87400" strokeWidth={3} />
          </>
        )}
      </Svg>
      {icon && (
        <View style={[styles.badge, { backgroundColor: tones[tone].solid }]}>
          <Icon name={icon} size={26} color={tone === 'gold' ? 'onGold' : FIXED_COLORS.white} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: SIZE, height: SIZE, alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: 12,
    bottom: 18,
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: 16,
  },
});
