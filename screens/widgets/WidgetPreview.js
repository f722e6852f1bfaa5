import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { openRoute } from '../../components/navigation.js';
import { Touchable } from '../../components/Touchable.js';
import { RADII } from '../../constants/layout.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useToast } from '../../hooks/useToast.js';
import { CardBarcode, CardFrame, CardMessage } from '../cards/CardFace.js';

/** A widget as the home screen shows it, with a button that adds it where the phone allows that. */
export function WidgetPreview({ widgetName, content: { title, color, route, barcode, emptyMessage } }) {
  const { t } = useTranslation('widgets');
  const { widgets } = useServices();
  const { showError } = useToast();

  async function pinWidget() {
    const isSupported = await widgets.pinWidget(widgetName);
    if (!isSupported) showError({ code: 'WIDGET_PIN_UNSUPPORTED' });
  }

  return (
    <>
      <Touchable onPress={() => openRoute(route)} style={{ borderRadius: RADII.card }}>
        <CardFrame title={title} backgroundColor={color}>
          {barcode ? <CardBarcode {...barcode} /> : <CardMessage message={emptyMessage} />}
        </CardFrame>
      </Touchable>
      {widgets.pinWidget && (
        <Button
          variant="secondary"
          isCompact
          icon="add"
          label={t(`${widgetName}.pin`)}
          onPress={() => pinWidget().catch(showError)}
        />
      )}
    </>
  );
}
