import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Card } from '../../../components/Card.js';
import { IconTile } from '../../../components/IconTile.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { Text } from '../../../components/Text.js';
import { SPACING } from '../../../constants/layout.js';
import { getPetForm, PET_FORMS } from '../../../domain/rewards/pet.js';
import { PetBody } from './PetBody.js';

const PICTURE_SIZE = 56;

/** Every form that the pet has reached, and a locked tile for each of the others. */
export function PetAlbum({ pet }) {
  const { t } = useTranslation('pet');
  const reachedCount = PET_FORMS.findIndex(({ id }) => id === getPetForm(pet)) + 1;
  return (
    <>
      <SectionHeader title={t('album')} value={`${reachedCount} / ${PET_FORMS.length}`} />
      <Card style={styles.album}>
        {PET_FORMS.map(({ id }, index) => (
          <View key={id} accessible aria-disabled={index >= reachedCount} style={styles.cell}>
            <View style={styles.picture}>
              {index < reachedCount ? (
                <Svg width={PICTURE_SIZE} height={PICTURE_SIZE} viewBox="20 15 160 160">
                  <PetBody form={id} expression="content" />
                </Svg>
              ) : (
                <IconTile icon="help" tone="neutral" size={44} />
              )}
            </View>
            <Text variant="caption" align="center" color={index < reachedCount ? 'text' : 'secondary'}>
              {t(`forms.${id}`)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  album: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.sm },
  cell: { alignItems: 'center', gap: SPACING.xs, width: '25%', paddingVertical: SPACING.sm },
  picture: { justifyContent: 'center', height: PICTURE_SIZE },
});
