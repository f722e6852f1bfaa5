import { View } from 'react-native';
import { IconTile } from './IconTile.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/** The first row of a card: an icon tile, a title with its subtitle, and an optional `trailing` element. */
export function CardHeading({ icon, tone, title, titleVariant = 'body', subtitle, trailing }) {
  return (
    <Row>
      <IconTile icon={icon} tone={tone} />
      <View style={{ flex: 1 }}>
        <Text variant={titleVariant} weight="700">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Row>
  );
}
