import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet.js';
import { Button } from '../../../components/Button.js';
import { Row } from '../../../components/Row.js';
import { SPACING } from '../../../constants/layout.js';
import { PetItemList } from './PetItemList.js';
import { createReaction } from './reactions.js';

/** Buys a food or a toy from a sheet, and passes the pet's reaction to `onReaction`. */
export function PetCareButtons({ isCompact, onReaction }) {
  const { t } = useTranslation('pet');
  const [openKind, setOpenKind] = useState(null);
  const closeSheet = () => setOpenKind(null);

  function handlePurchase({ pet }, item) {
    closeSheet();
    onReaction(createReaction(pet, item));
  }

  return (
    <Row gap={SPACING.sm}>
      <Button isCompact={isCompact} label={t('feed')} onPress={() => setOpenKind('petFood')} style={styles.button} />
      <Button
        isCompact={isCompact}
        variant="secondary"
        label={t('toys')}
        onPress={() => setOpenKind('petToy')}
        style={styles.button}
      />
      {openKind && (
        <BottomSheet isVisible title={t(`sheetTitles.${openKind}`)} onClose={closeSheet}>
          <PetItemList kind={openKind} onPurchased={handlePurchase} onClose={closeSheet} />
        </BottomSheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
