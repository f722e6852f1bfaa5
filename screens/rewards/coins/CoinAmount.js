import { useTranslation } from 'react-i18next';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { TEXT_VARIANTS } from '../../../constants/typography.js';
import { useFormatters } from '../../../hooks/useFormatters.js';

/** A square-holed coin in a 24 by 24 view box. */
export function CoinShape() {
  return (
    <>
      <Circle cx={12} cy={12} r={10.5} fill="#FFC53D" stroke="#D99A00" strokeWidth={1.8} />
      <Rect x={8.5} y={8.5} width={7} height={7} rx={1.4} fill="none" stroke="#A87400" strokeWidth={1.8} />
    </>
  );
}

export function CoinAmount({ amount, variant = 'body', color }) {
  const { t } = useTranslation('rewards');
  const amountText = useFormatters().formatNumber(amount);
  const iconSize = TEXT_VARIANTS[variant].fontSize + 3;
  return (
    <Row accessible aria-label={t('coins.amount', { count: amount })} gap={iconSize / 4}>
      <Svg width={iconSize} height={iconSize} viewBox="0 0 24 24">
        <CoinShape />
      </Svg>
      <Text variant={variant} weight="700" color={color} maxFontSizeMultiplier={1.3} isNumeric>
        {amountText}
      </Text>
    </Row>
  );
}
