import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { BarcodeScanner } from '../../components/BarcodeScanner.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { Button } from '../../components/Button.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { FormField } from '../../components/FormField.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useCloseScreen } from '../../components/useCloseScreen.js';
import { DEFAULT_CARD_COLOR } from '../../constants/cardColors.js';
import { LATIN_KEYBOARD_TYPE } from '../../constants/keyboard.js';
import { cardFormSchema, getScannedCardFields, SYMBOLOGIES } from '../../domain/memberCards.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToast } from '../../hooks/useToast.js';
import { selectMemberCard } from '../../store/cards/selectors.js';
import { saveMemberCard } from '../../store/cards/thunks.js';
import { CardPreview } from './CardPreview.js';
import { CardsGate } from './CardsGate.js';
import { ColorField } from './ColorField.js';

const NEW_CARD = { storeName: '', cardNumber: '', symbology: 'code128', color: DEFAULT_CARD_COLOR };
const SCANNED_TYPES = [...SYMBOLOGIES, 'upc_a'];

function CardForm({ card = NEW_CARD }) {
  const { t } = useTranslation('cards');
  const dispatch = useDispatch();
  const { showMessage } = useToast();
  const closeScreen = useCloseScreen();
  const [isScanning, setIsScanning] = useState(false);
  const { control, getValues, setFocus, setValue, trigger, submit, isSubmitting } = useSchemaForm({
    schema: cardFormSchema,
    defaultValues: { ...card, exactNumber: card.cardNumber },
    fieldsByErrorCode: { CARD_DUPLICATE: 'cardNumber' },
    async onSubmit({ exactNumber, ...fields }) {
      await dispatch(saveMemberCard({ ...card, ...fields }));
      showMessage(t('form.saved'));
      closeScreen();
    },
  });
  const { field: symbologyField } = useController({ control, name: 'symbology' });

  function openScanner() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function fillFromBarcode(barcode) {
    const { symbology, cardNumber } = getScannedCardFields(barcode);
    setValue('symbology', symbology);
    setValue('exactNumber', cardNumber);
    setValue('cardNumber', cardNumber, { shouldDirty: true, shouldValidate: true });
    setIsScanning(false);
  }

  function changeSymbology(symbology) {
    symbologyField.onChange(symbology);
    if (getValues('cardNumber') !== '') trigger('cardNumber');
  }

  return (
    <Screen
      title={card.id ? t('form.editTitle') : t('add')}
      footer={<Button label={t('common:save')} isLoading={isSubmitting} onPress={submit} />}
    >
      <CardPreview control={control} />
      <FormField
        control={control}
        name="storeName"
        label={t('form.store')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('cardNumber')}
      />
      <FormField
        control={control}
        name="cardNumber"
        label={t('form.number')}
        hint={t('form.numberHint')}
        isMonospace
        autoCapitalize="none"
        keyboardType={symbologyField.value === 'ean13' ? 'number-pad' : LATIN_KEYBOARD_TYPE}
        trailing={<IconButton icon="scan-outline" color="accentText" label={t('form.scan')} onPress={openScanner} />}
      />
      <SectionHeader title={t('form.symbology')} />
      <SegmentedControl
        options={SYMBOLOGIES.map((value) => ({ value, label: t(`symbologies.${value}`) }))}
        value={symbologyField.value}
        onChange={changeSymbology}
      />
      <SectionHeader title={t('form.color')} />
      <ColorField control={control} name="color" />
      <BottomSheet isVisible={isScanning} title={t('form.scan')} onClose={() => setIsScanning(false)}>
        <BarcodeScanner barcodeTypes={SCANNED_TYPES} hint={t('form.scanHint')} onScan={fillFromBarcode} />
      </BottomSheet>
      <DiscardGuard control={control} />
    </Screen>
  );
}

/** Edits the card of the `id` parameter, or adds one. */
export function CardFormScreen() {
  const { id } = useLocalSearchParams();
  const card = useSelector((state) => selectMemberCard(state, id));
  return (
    <CardsGate>
      <CardForm card={card} />
    </CardsGate>
  );
}
