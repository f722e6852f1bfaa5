import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { FIXED_COLORS } from '../../constants/colors.js';
import { RADII } from '../../constants/layout.js';
import { ConfirmationForm } from './ConfirmationForm.js';
import { SimilarInvoiceChoice } from './SimilarInvoiceChoice.js';
import { UnreadablePhotoOptions } from './UnreadablePhotoOptions.js';

/**
 * Shows the first review of the queue. Closing the sheet skips that review.
 *
 * @param onConfirm Receives a confirmed draft, which may still resemble a stored invoice.
 * @param onSave Receives a draft that needs no further check.
 */
export function ReviewSheet({ reviewQueue: { reviews, updateReview, removeReview }, onConfirm, onSave }) {
  const { t } = useTranslation('scan');
  const [isDirty, setIsDirty] = useState(false);
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);
  if (reviews.length === 0) return null;

  const [review, ...laterReviews] = reviews;
  const { key, type, draft, photo, similarInvoice } = review;
  const title = t(`review.${type}.title`);

  function closeReview() {
    setIsDiscardDialogVisible(false);
    removeReview(review);
  }

  function submitDraft(onSubmit, finalDraft) {
    closeReview();
    onSubmit(finalDraft);
  }

  return (
    <>
      <BottomSheet
        isForm
        isVisible
        title={laterReviews.length > 0 ? t('review.titleWithQueue', { title, count: laterReviews.length }) : title}
        onClose={isDirty ? () => setIsDiscardDialogVisible(true) : closeReview}
      >
        {photo?.uri && (
          <Image source={{ uri: photo.uri }} alt={t('review.photo')} resizeMode="contain" style={styles.photo} />
        )}
        {type === 'uncertain' && (
          <ConfirmationForm
            key={key}
            draft={draft}
            onDirtyChange={setIsDirty}
            onSubmit={(confirmedDraft) => submitDraft(onConfirm, confirmedDraft)}
          />
        )}
        {type === 'similar' && (
          <SimilarInvoiceChoice
            draft={draft}
            similarInvoice={similarInvoice}
            onChoose={(number) => submitDraft(onSave, { ...draft, number })}
          />
        )}
        {type === 'unreadable' && (
          <UnreadablePhotoOptions
            key={key}
            photo={photo}
            onRecognized={(serverDraft) => updateReview(review, { type: 'uncertain', draft: serverDraft })}
            onClose={closeReview}
          />
        )}
      </BottomSheet>
      <ConfirmDialog
        isVisible={isDiscardDialogVisible}
        title={t('common:discard.title')}
        message={t('common:discard.message')}
        confirmLabel={t('common:discard.confirm')}
        cancelLabel={t('common:discard.cancel')}
        onConfirm={closeReview}
        onCancel={() => setIsDiscardDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: 200, borderRadius: RADII.group, backgroundColor: FIXED_COLORS.black },
});
