import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { FormField } from '../../components/FormField.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useCloseScreen } from '../../components/useCloseScreen.js';
import { CODE_INPUT_PROPS } from '../../constants/keyboard.js';
import { carrierSchema } from '../../domain/carrier/carrierSchema.js';
import { CARD_TYPES_BY_KIND } from '../../domain/carrier/carrierTypes.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { selectIsOnline } from '../../store/network.js';
import { LinkOverlays } from './LinkOverlays.js';
import { useLinkFlow } from './useLinkFlow.js';

const ID_INPUT_PROPS = {
  transitCard: { isMonospace: true, keyboardType: 'number-pad' },
  creditCard: { isMonospace: true, keyboardType: 'number-pad', autoComplete: 'cc-number' },
  telecom: { isMonospace: true, keyboardType: 'phone-pad', autoComplete: 'tel' },
  utility: { ...CODE_INPUT_PROPS, multiline: true, submitBehavior: 'blurAndSubmit' },
  ecommerce: { autoCapitalize: 'none', autoCorrect: false },
  crossBorderEmail: {
    autoCapitalize: 'none',
    autoCorrect: false,
    keyboardType: 'email-address',
    autoComplete: 'email',
  },
};

function ReadResultBanner({ externalId, nfcTagId }) {
  const { t } = useTranslation('carriers');
  if (!externalId) return nfcTagId ? <Banner message={t('form.tagUnknown')} /> : null;
  return (
    <Banner tone="green" icon="checkmark-circle-outline" message={t(nfcTagId ? 'form.tagRead' : 'form.billRead')} />
  );
}

function CardTypeSelector({ control, cardTypes }) {
  const { t } = useTranslation('carriers');
  const options = cardTypes.map((value) => ({ value, label: t(`cardTypes.${value}`) }));
  return (
    <Controller
      control={control}
      name="cardType"
      render={({ field }) => <SegmentedControl options={options} value={field.value} onChange={field.onChange} />}
    />
  );
}

/** @param initialValues The fields that a bill scan or an NFC tap has read. */
export function CarrierForm({ kind, initialValues, barcode, billId }) {
  const { t } = useTranslation('carriers');
  const isOnline = useSelector(selectIsOnline);
  const closeScreen = useCloseScreen();
  const flow = useLinkFlow(closeScreen);
  const cardTypes = CARD_TYPES_BY_KIND[kind] ?? [];
  const { control, reset, submit, isSubmitting } = useSchemaForm({
    schema: carrierSchema,
    defaultValues: {
      kind,
      label: '',
      externalId: '',
      cardType: kind === 'utility' ? '' : cardTypes[0],
      ...initialValues,
    },
    fieldsByErrorCode: { CARRIER_ALREADY_LINKED: 'externalId' },
    onSubmit: (carrier) => flow.startLink({ ...carrier, billId }),
  });
  const submitLabel = flow.failureReason ? t('common:retry') : t('form.submit');

  function resumeEditing() {
    flow.cancelLink();
    // Clears `isSubmitSuccessful`, which has turned off the discard guard.
    reset(undefined, { keepValues: true, keepDirty: true });
  }

  return (
    <Screen
      title={t(`methods.${kind}.title`)}
      footer={
        <Button
          label={flow.isConfirming ? t('form.confirming') : submitLabel}
          isLoading={isSubmitting || flow.isConfirming}
          isDisabled={!isOnline}
          onPress={submit}
        />
      }
    >
      <OfflineBanner message={t('offline')} />
      {flow.failureReason ? (
        <Banner tone="red" icon="alert-circle-outline" message={t(`failureDetails.${flow.failureReason}`)} />
      ) : (
        <ReadResultBanner {...initialValues} />
      )}
      {cardTypes.length > 1 && <CardTypeSelector control={control} cardTypes={cardTypes} />}
      {kind === 'utility' && (
        <FormField
          control={control}
          name="cardType"
          label={t('fields.cardType')}
          hint={t('fields.cardTypeHint')}
          {...CODE_INPUT_PROPS}
        />
      )}
      <FormField
        control={control}
        name="externalId"
        label={t(`fields.${kind}.label`)}
        hint={initialValues.externalId ? undefined : t(`fields.${kind}.hint`)}
        {...ID_INPUT_PROPS[kind]}
      />
      <FormField
        control={control}
        name="label"
        label={t('fields.label')}
        placeholder={t('fields.labelPlaceholder', { example: t(`fields.${kind}.example`) })}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Banner tone="neutral" icon="shield-checkmark-outline" message={t('form.explanation')} />
      <LinkOverlays flow={flow} barcode={barcode} onVerified={submit} onCancel={resumeEditing} />
      <DiscardGuard control={control} />
    </Screen>
  );
}
