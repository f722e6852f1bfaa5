import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { MinistryPage } from '../../components/MinistryPage.js';
import { redactCarrierId } from '../../domain/carrier/carrierTypes.js';
import { MOBILE_BARCODE_CARD_TYPE } from '../../domain/carrier/mobileBarcode.js';
import { VerifyCodeSheet } from '../barcode/VerifyCodeSheet.js';

/**
 * Renders the current step of a `useLinkFlow` result.
 *
 * @param onVerified Receives the carrier once the missing verification code is stored, to start its link again.
 * @param onCancel Called when the user declines to enter that code.
 */
export function LinkOverlays({ flow, barcode, onVerified, onCancel }) {
  const { t } = useTranslation('carriers');
  if (!flow.attempt) return null;

  const { carrier, link } = flow.attempt;
  if (!link) {
    return <VerifyCodeSheet isVisible code={barcode} onVerified={() => onVerified(carrier)} onClose={onCancel} />;
  }

  const { kind, cardType, externalId, label } = carrier;
  // A stored credit card has only its last digits, which the Ministry's page cannot use.
  const hasCompleteId = kind !== 'creditCard' || redactCarrierId(kind, externalId) !== externalId;
  return (
    <MinistryPage
      isVisible
      name="link"
      extraFields={{ cardCode: MOBILE_BARCODE_CARD_TYPE, cardNo: barcode, verifyCode: link.verifyCode }}
      details={compact([
        kind === 'utility' && { label: t('fields.cardType'), value: cardType },
        hasCompleteId && { label: t([`fields.${kind}.label`, `kinds.${kind}`]), value: externalId },
        { label: t('fields.label'), value: label },
      ])}
      onClose={() => flow.confirmLink(link.carrierId)}
    />
  );
}
